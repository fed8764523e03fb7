import { Injectable } from '@nestjs/common';
import {
  type Contact,
  type CreateContact,
  createContactSchema,
  type UpdateContact,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { createRecordId } from '../../../db/createRecordId';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { requireFound } from '../../../http/ProblemError';
import { parseInput } from '../../../http/validation';
import { SELECT_CONTACTS } from '../store/customerQueries';
import { CustomerStore } from '../store/CustomerStore';

async function readContact(
  transaction: Transaction,
  id: string,
): Promise<Contact> {
  const [contact] = await transaction.query<Contact>(
    `${SELECT_CONTACTS} WHERE id = $1`,
    [id],
  );
  return requireFound(contact);
}

@Injectable()
export class ContactsService {
  constructor(
    private readonly database: Database,
    private readonly store: CustomerStore,
  ) {}

  getContact(actor: UserActor, id: string): Promise<Contact> {
    return this.database.readAs(actor, transaction =>
      readContact(transaction, id),
    );
  }

  createContact(
    actor: UserActor,
    { id = createRecordId(actor), customerId, ...fields }: CreateContact,
  ): Promise<Contact> {
    return this.database.writeOnce(actor, {
      apply: transaction =>
        this.store.editCustomer(transaction, actor, customerId, {
          type: 'create_contact',
          id,
          fields,
        }),
      respond: transaction => readContact(transaction, id),
    });
  }

  updateContact(
    actor: UserActor,
    id: string,
    fields: UpdateContact,
  ): Promise<Contact> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const contact = await readContact(transaction, id);
        // Rejects an edit that leaves no name, e-mail or phone.
        parseInput(createContactSchema, { ...contact, ...fields });
        await this.store.editCustomer(transaction, actor, contact.customerId, {
          type: 'update_contact',
          id,
          fields,
        });
      },
      respond: transaction => readContact(transaction, id),
    });
  }

  deleteContact(actor: UserActor, id: string): Promise<void> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const { customerId } = await readContact(transaction, id);
        await this.store.editCustomer(transaction, actor, customerId, {
          type: 'delete_contact',
          id,
        });
      },
      respond: async () => undefined,
    });
  }
}
