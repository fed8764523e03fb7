import { Injectable } from '@nestjs/common';
import type { FeedEvent, FeedEventType } from '@spruceline/contract';
import { groupBy } from 'es-toolkit';
import type { Transaction } from '../../db/Transaction';

type WithoutSeq<Event> = Event extends FeedEvent ? Omit<Event, 'seq'> : never;

/** An event in the admin's form, before it is numbered. */
export type EventPayload = WithoutSeq<FeedEvent>;

interface EventScope {
  companyId: string;
  customerId: string;
  siteId: string;
  /** Restricts the event to one user. Set for `job_removed`. */
  recipientId?: string;
}

/** Who receives an event: all who may read its job, the admins, or one user. */
export type Audience = 'job' | 'admins' | 'recipient';

interface EventRow extends EventScope {
  jobId: string;
  type: FeedEventType;
  audience: Audience;
  payload: EventPayload;
}

type EventHandler = (transaction: Transaction, jobId: string) => Promise<void>;

const INSERT_EVENTS = `
  WITH counter AS (
    INSERT INTO feed_counters AS counters (company_id, last_seq) VALUES ($1, $2)
    ON CONFLICT (company_id) DO UPDATE SET last_seq = counters.last_seq + $2
    RETURNING last_seq - $2 AS previous_seq
  )
  INSERT INTO feed_events (company_id, seq, customer_id, site_id, job_id, type, audience, recipient_id, payload)
  SELECT $1, previous_seq + ordinality, "customerId", "siteId", "jobId", type, audience, "recipientId", payload
  FROM counter, ROWS FROM (json_to_recordset($3) AS (
    "customerId" uuid, "siteId" uuid, "jobId" uuid, type text, audience text, "recipientId" uuid, payload json
  )) WITH ORDINALITY`;

function getAudience(scope: EventScope, payload: EventPayload): Audience {
  if (scope.recipientId !== undefined) {
    return 'recipient';
  }
  return payload.type === 'job_changed' && payload.change === 'internal'
    ? 'admins'
    : 'job';
}

@Injectable()
export class EventRecorder {
  private readonly rowsByTransaction = new WeakMap<Transaction, EventRow[]>();
  private readonly commitListeners: ((companyId: string) => void)[] = [];
  private readonly handlers: {
    type: FeedEventType;
    handleEvent: EventHandler;
  }[] = [];

  /** Runs `handleEvent` inside each transaction that records an event of `type`. */
  addEventHandler(type: FeedEventType, handleEvent: EventHandler): void {
    this.handlers.push({ type, handleEvent });
  }

  /** Calls `listener` after each commit that stored events of a company. */
  addCommitListener(listener: (companyId: string) => void): void {
    this.commitListeners.push(listener);
  }

  /**
   * Buffers the event until just before the commit, because numbering it locks
   * the company's counter row and blocks the company's other writers.
   */
  recordEvent(
    transaction: Transaction,
    scope: EventScope,
    payload: EventPayload,
  ): void {
    const rows = this.rowsByTransaction.get(transaction) ?? [];
    if (rows.length === 0) {
      this.rowsByTransaction.set(transaction, rows);
      transaction.beforeCommitHooks.push(() =>
        this.insertRows(transaction, rows),
      );
    }
    const { companyId, customerId, siteId, recipientId } = scope;
    const { jobId, type } = payload;
    const audience = getAudience(scope, payload);
    rows.push({
      companyId,
      customerId,
      siteId,
      recipientId,
      jobId,
      type,
      audience,
      payload,
    });
  }

  private async insertRows(
    transaction: Transaction,
    rows: EventRow[],
  ): Promise<void> {
    for (const { type, handleEvent } of this.handlers) {
      for (const { jobId } of rows.filter(row => row.type === type)) {
        await handleEvent(transaction, jobId);
      }
    }
    const rowsByCompany = groupBy(rows, row => row.companyId);
    for (const [companyId, companyRows] of Object.entries(rowsByCompany)) {
      // COMMIT follows without a round trip, which shortens the counter's lock.
      transaction.pipelineQuery(
        transaction.queryPrepared(INSERT_EVENTS, [
          companyId,
          companyRows.length,
          JSON.stringify(companyRows),
        ]),
      );
      transaction.afterCommitHooks.push(() =>
        this.commitListeners.forEach(listener => listener(companyId)),
      );
    }
  }
}
