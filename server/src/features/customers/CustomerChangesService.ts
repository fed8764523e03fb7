import { Injectable } from '@nestjs/common';
import {
  type CustomerChanges,
  type HistoryEntry,
  idSchema,
  type Page,
  type PageQuery,
} from '@spruceline/contract';
import * as z from 'zod';
import type { UserActor } from '../../db/Actor';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { decodeCursor, encodeCursor, toPage } from '../../http/pagination';
import { ProblemError, requireFound } from '../../http/ProblemError';
import { CustomerEntity } from './entities';
import { LOWEST_ID } from './sortKeys';
import { listCustomersByIds } from './store/customerQueries';

const changeSortKeySchema = z.tuple([z.int(), idSchema]);

function createChangeSelect(table: string, isDeleted: boolean): string {
  return `(SELECT revision, id, ${isDeleted} AS is_deleted FROM ${table}
    WHERE company_id = $1 AND (revision, id) > ($2, $3) ORDER BY revision, id LIMIT $4)`;
}

const SELECT_CHANGES = `
  ${createChangeSelect('customers', false)} UNION ALL ${createChangeSelect('deleted_customers', true)}
  ORDER BY revision, id LIMIT $4`;

/** A cursor is ahead of the company after the database was restored from a backup. */
async function assertKnownRevision(
  transaction: Transaction,
  companyId: string,
  revision: number,
): Promise<void> {
  const [counter] = await transaction.query<{ lastRevision: number }>(
    'SELECT last_revision FROM customer_counters WHERE company_id = $1',
    [companyId],
  );
  if (revision > (counter?.lastRevision ?? 0)) {
    throw new ProblemError('invalid_cursor');
  }
}

@Injectable()
export class CustomerChangesService {
  constructor(private readonly database: Database) {}

  /** Lists the customers that changed after `query.cursor`, or all of them without one. */
  listChanges(actor: UserActor, query: PageQuery): Promise<CustomerChanges> {
    const [revision, id] = decodeCursor(query.cursor, changeSortKeySchema) ?? [
      0,
      LOWEST_ID,
    ];
    return this.database.readAs(actor, async transaction => {
      await assertKnownRevision(transaction, actor.companyId, revision);
      const rows = await transaction.query<{
        revision: number;
        id: string;
        isDeleted: boolean;
      }>(SELECT_CHANGES, [actor.companyId, revision, id, query.limit + 1]);
      const changes = rows.slice(0, query.limit);
      const lastChange = changes.at(-1) ?? { revision, id };
      return {
        items: await listCustomersByIds(
          transaction,
          changes.map(change => change.id),
        ),
        deletedIds: changes
          .filter(change => change.isDeleted)
          .map(change => change.id),
        cursor: encodeCursor([lastChange.revision, lastChange.id]),
        hasMore: rows.length > query.limit,
      };
    });
  }

  /** Newest first. */
  listHistory(
    actor: UserActor,
    customerId: string,
    query: PageQuery,
  ): Promise<Page<HistoryEntry>> {
    const beforeRevision =
      decodeCursor(query.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
    return this.database.readAs(actor, async transaction => {
      requireFound(
        await transaction.manager.findOneBy(CustomerEntity, { id: customerId }),
      );
      const entries = await transaction.query<HistoryEntry>(
        `SELECT revision, at, user_name, source, differences FROM customer_history
         WHERE customer_id = $1 AND revision < $2 ORDER BY revision DESC LIMIT $3`,
        [customerId, beforeRevision, query.limit + 1],
      );
      return toPage(entries, query.limit, entry => entry.revision);
    });
  }
}
