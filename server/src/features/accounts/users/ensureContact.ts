import { randomUUID } from 'node:crypto';
import type { User } from '@spruceline/contract';
import type { Transaction } from '../../../db/Transaction';
import { ContactEntity } from '../../customers/entities';

/** A customer's account belongs to the contact with its address; creates a missing one. */
export async function ensureContact(
  { manager }: Transaction,
  user: Pick<User, 'companyId' | 'customerId' | 'name' | 'email'>,
): Promise<void> {
  const { companyId, customerId, name, email } = user;
  if (customerId === null) {
    return;
  }
  const contacts = await manager.findBy(ContactEntity, { customerId });
  if (!contacts.some(contact => contact.email === email)) {
    await manager.insert(ContactEntity, {
      id: randomUUID(),
      companyId,
      customerId,
      name,
      email,
      isMain: contacts.length === 0,
    });
  }
}
