import { Injectable } from '@nestjs/common';
import type { FeedEvent, FeedQuery, Page } from '@spruceline/contract';
import * as z from 'zod';
import type { UserActor } from '../../db/Actor';
import { Database } from '../../db/Database';
import { decodeCursor, toPage } from '../../http/pagination';
import { ProblemError } from '../../http/ProblemError';
import { type StoredEvent, toViewerEvent } from './viewerEvent';

/** Selects the events beyond `seq`. A cursor keeps the direction of its first page. */
const rangeSchema = z.strictObject({
  order: z.enum(['ASC', 'DESC']),
  seq: z.int().min(0),
});
type Range = z.infer<typeof rangeSchema>;

function getRange({ after, cursor }: FeedQuery): Range {
  const cursorRange = decodeCursor(cursor, rangeSchema);
  if (after === undefined) {
    return cursorRange ?? { order: 'DESC', seq: Number.MAX_SAFE_INTEGER };
  }
  if (cursorRange?.order === 'DESC') {
    throw new ProblemError('invalid_cursor');
  }
  return { order: 'ASC', seq: Math.max(after, cursorRange?.seq ?? 0) };
}

/** Repeats the policy's filter for the actor's role, so that an index serves it. */
function getSource(actor: UserActor): { sql: string; id: string | null } {
  switch (actor.role) {
    case 'admin':
      return { sql: 'feed_events WHERE company_id = $1', id: actor.companyId };
    case 'customer':
      return {
        sql: 'feed_events WHERE customer_id = $1',
        id: actor.customerId,
      };
    case 'cleaner':
      return {
        sql: 'worker_events JOIN feed_events USING (company_id, seq) WHERE user_id = $1',
        id: actor.userId,
      };
  }
}

@Injectable()
export class FeedService {
  constructor(private readonly database: Database) {}

  async listEvents(
    actor: UserActor,
    query: FeedQuery,
  ): Promise<Page<FeedEvent>> {
    const { order, seq } = getRange(query);
    const source = getSource(actor);
    const rows = await this.database.readAs(actor, transaction =>
      transaction.query<StoredEvent>(
        `SELECT seq, payload FROM ${source.sql}
           AND seq ${order === 'ASC' ? '>' : '<'} $2
           AND ($3::uuid IS NULL OR site_id = $3)
           AND ($4::text[] IS NULL OR type = ANY ($4))
         ORDER BY seq ${order} LIMIT $5`,
        [source.id, seq, query.siteId, query.types, query.limit + 1],
      ),
    );
    const events = rows.map(row => toViewerEvent(row, actor));
    return toPage(events, query.limit, event => ({ order, seq: event.seq }));
  }
}
