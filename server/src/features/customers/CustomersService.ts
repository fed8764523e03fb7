import { Injectable } from '@nestjs/common';
import {
  applyCustomerEdit,
  createBlankCustomer,
  type CreateCustomer,
  type Customer,
  type CustomerQuery,
  type CustomerView,
  type Page,
  toSearchTerms,
  type UpdateCustomer,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { createRecordId } from '../../db/createRecordId';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { toPage } from '../../http/pagination';
import { ProblemError, requireFound } from '../../http/ProblemError';
import { JobEntity } from '../jobs/entities';
import { createCustomerCondition } from './createCustomerCondition';
import { CustomerEntity } from './entities';
import { redactCustomer } from './redaction';
import { decodeNameCursor } from './sortKeys';
import { readCustomer, listCustomersByIds } from './store/customerQueries';
import { CustomerStore } from './store/CustomerStore';

async function assertNotDeleted(
  transaction: Transaction,
  id: string,
): Promise<void> {
  const rows = await transaction.query(
    'SELECT id FROM deleted_customers WHERE id = $1',
    [id],
  );
  if (rows.length > 0) {
    throw new ProblemError('id_conflict', {
      detail: '`id` belongs to a deleted customer.',
    });
  }
}

@Injectable()
export class CustomersService {
  constructor(
    private readonly database: Database,
    private readonly store: CustomerStore,
  ) {}

  listCustomers(
    actor: UserActor,
    query: CustomerQuery,
  ): Promise<Page<CustomerView>> {
    const sortKey = decodeNameCursor(query.cursor);
    // A match on any other field would reveal what these roles may not read.
    const searchColumn = actor.role === 'admin' ? 'search_text' : 'folded_name';
    const patterns = toSearchTerms(query.q ?? '').map(
      term => `%${term.replace(/[\\%_]/g, '\\$&')}%`,
    );
    return this.database.readAs(actor, async transaction => {
      const rows = await transaction.query<{ id: string; foldedName: string }>(
        `SELECT id, folded_name FROM customers
         WHERE company_id = $1 AND (folded_name, id) > ($2, $3) AND ${searchColumn} LIKE ALL ($4)
           AND ($5::boolean IS NULL OR active = $5) AND ${createCustomerCondition('id', actor.role)}
         ORDER BY folded_name, id LIMIT $6`,
        [actor.companyId, ...sortKey, patterns, query.active, query.limit + 1],
      );
      const { items, nextCursor } = toPage(rows, query.limit, row => [
        row.foldedName,
        row.id,
      ]);
      const customers = await listCustomersByIds(
        transaction,
        items.map(item => item.id),
      );
      return {
        items: customers.map(customer => redactCustomer(customer, actor.role)),
        nextCursor,
      };
    });
  }

  getCustomer(actor: UserActor, id: string): Promise<CustomerView> {
    return this.database.readAs(actor, async transaction =>
      redactCustomer(await readCustomer(transaction, id), actor.role),
    );
  }

  createCustomer(
    actor: UserActor,
    { id = createRecordId(actor), ...fields }: CreateCustomer,
  ): Promise<Customer> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const context = await this.store.beginWrite(transaction, actor);
        if (await transaction.manager.existsBy(CustomerEntity, { id })) {
          return;
        }
        await assertNotDeleted(transaction, id);
        const blankCustomer = createBlankCustomer({
          id,
          companyId: actor.companyId,
          createdAt: new Date().toISOString(),
        });
        const after = applyCustomerEdit(blankCustomer, {
          type: 'update_customer',
          fields,
        });
        await this.store.saveCustomer(transaction, actor, context, {
          before: null,
          after,
        });
      },
      respond: transaction => readCustomer(transaction, id),
    });
  }

  updateCustomer(
    actor: UserActor,
    id: string,
    fields: UpdateCustomer,
  ): Promise<Customer> {
    return this.database.writeOnce(actor, {
      apply: transaction =>
        this.store.editCustomer(transaction, actor, id, {
          type: 'update_customer',
          fields,
        }),
      respond: transaction => readCustomer(transaction, id),
    });
  }

  deleteCustomer(actor: UserActor, id: string): Promise<void> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const { revision } = await this.store.beginWrite(transaction, actor);
        requireFound(
          await transaction.manager.findOneBy(CustomerEntity, { id }),
        );
        if (await transaction.manager.existsBy(JobEntity, { customerId: id })) {
          throw new ProblemError('customer_has_jobs');
        }
        await transaction.manager.delete(CustomerEntity, { id });
        await transaction.query(
          'INSERT INTO deleted_customers (id, company_id, revision) VALUES ($1, $2, $3)',
          [id, actor.companyId, revision],
        );
      },
      respond: async () => undefined,
    });
  }
}
