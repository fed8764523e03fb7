import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  applyCustomerEdit,
  type Customer,
  type CustomerEdit,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import type { Transaction } from '../../../db/Transaction';
import { ProblemError, requireFound } from '../../../http/ProblemError';
import { JobCascades } from '../../jobs/planning/JobCascades';
import { CustomerEntity } from '../entities';
import type { Cascade } from './consequences';
import { readCustomer } from './customerQueries';
import { diffCustomer } from './diffCustomer';
import {
  createWriteBatch,
  type WriteBatch,
  type WriteContext,
} from './writeBatch';

async function assertNumberIsFree(
  transaction: Transaction,
  companyId: string,
  number: string,
): Promise<void> {
  if (
    await transaction.manager.existsBy(CustomerEntity, { companyId, number })
  ) {
    throw new ProblemError('customer_number_taken', {
      errors: [
        { field: 'number', code: 'duplicate', detail: 'Must be unique' },
      ],
    });
  }
}

/** The only writer of customers, contacts, sites and areas. Keeps history and search current. */
@Injectable()
export class CustomerStore {
  constructor(private readonly jobCascades: JobCascades) {}

  /** Blocks the company's other customer writes until the transaction ends. Call before reading. */
  async beginWrite(
    transaction: Transaction,
    actor: UserActor,
    source: WriteContext['source'] = 'edit',
  ): Promise<WriteContext> {
    const [counter] = await transaction.queryPrepared<{ revision: number }>(
      `INSERT INTO customer_counters AS counters (company_id, last_revision) VALUES ($1, 1)
       ON CONFLICT (company_id) DO UPDATE SET last_revision = counters.last_revision + 1
       RETURNING last_revision AS revision`,
      [actor.companyId],
    );
    const { revision } = requireFound(counter);
    return { revision, userId: actor.userId, userName: actor.name, source };
  }

  async editCustomer(
    transaction: Transaction,
    actor: UserActor,
    customerId: string,
    edit: CustomerEdit,
  ): Promise<void> {
    const context = await this.beginWrite(transaction, actor);
    const before = await readCustomer(transaction, customerId);
    const after = applyCustomerEdit(before, edit);
    await this.saveCustomer(transaction, actor, context, { before, after });
  }

  /** Adds a contact unless the customer has one with `fields.email`. */
  async ensureContact(
    transaction: Transaction,
    actor: UserActor,
    customerId: string,
    fields: { name: string; email: string },
  ): Promise<void> {
    const context = await this.beginWrite(transaction, actor);
    const before = await readCustomer(transaction, customerId);
    if (!before.contacts.some(contact => contact.email === fields.email)) {
      const after = applyCustomerEdit(before, {
        type: 'create_contact',
        id: randomUUID(),
        fields,
      });
      await this.saveCustomer(transaction, actor, context, { before, after });
    }
  }

  async saveCustomer(
    transaction: Transaction,
    actor: UserActor,
    context: WriteContext,
    { before, after }: { before: Customer | null; after: Customer },
  ): Promise<void> {
    if (after.number !== null && after.number !== before?.number) {
      await assertNumberIsFree(transaction, actor.companyId, after.number);
    }
    const differences = diffCustomer(before, after);
    if (differences.length > 0) {
      const batch = createWriteBatch([{ before, after, differences }], context);
      await this.executeBatch(transaction, actor, batch);
    }
  }

  async executeBatch(
    transaction: Transaction,
    actor: UserActor,
    batch: WriteBatch,
  ): Promise<void> {
    for (const { text, rowsJson } of batch.statements) {
      await transaction.query(text, [rowsJson]);
    }
    if (batch.cascades.length > 0) {
      await this.runCascades(transaction, actor, batch.cascades);
    }
  }

  /** Skips customers without jobs, which spares a large import a query for each site. */
  private async runCascades(
    transaction: Transaction,
    actor: UserActor,
    cascades: Cascade[],
  ): Promise<void> {
    const customersWithJobs = await transaction.query<{ id: string }>(
      'SELECT id FROM unnest($1::uuid[]) given (id) WHERE EXISTS (SELECT FROM jobs WHERE customer_id = given.id)',
      [cascades.map(cascade => cascade.customerId)],
    );
    const customerIds = new Set(customersWithJobs.map(customer => customer.id));
    for (const { method, targetId } of cascades.filter(cascade =>
      customerIds.has(cascade.customerId),
    )) {
      if (method === 'fillSiteAddresses') {
        await this.jobCascades.fillSiteAddresses(transaction, targetId);
      } else {
        await this.jobCascades[method](transaction, actor, targetId);
      }
    }
  }
}
