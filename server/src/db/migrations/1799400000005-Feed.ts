import { ForwardMigration } from './ForwardMigration';
import {
  ACTOR_CUSTOMER_ID,
  ACTOR_USER_ID,
  createPolicies,
  IS_ADMIN,
  IS_CLEANER,
} from './policies';

const IS_STAFF = `${IS_ADMIN} OR ${IS_CLEANER}`;
const MAY_WRITE_JOB = `${IS_ADMIN} OR (${IS_CLEANER} AND actor_is_assigned(job_id))`;
const IS_IN_AUDIENCE = `
  CASE audience
    WHEN 'recipient' THEN recipient_id = ${ACTOR_USER_ID}
    WHEN 'admins' THEN ${IS_ADMIN}
    ELSE customer_id = ${ACTOR_CUSTOMER_ID} OR ${MAY_WRITE_JOB}
  END`;

export class Feed1799400000005 extends ForwardMigration {
  readonly name = 'Feed1799400000005';
  protected readonly sql = `
    -- The row lock makes seq rise in commit order, which a sequence does not.
    CREATE TABLE feed_counters (
      company_id uuid PRIMARY KEY REFERENCES companies,
      last_seq bigint NOT NULL
    ) WITH (fillfactor = 50);
    ${createPolicies('feed_counters', { select: IS_STAFF, insert: IS_STAFF, update: IS_STAFF })}

    CREATE TABLE feed_events (
      company_id uuid NOT NULL,
      seq bigint NOT NULL,
      customer_id uuid NOT NULL,
      site_id uuid NOT NULL,
      job_id uuid NOT NULL,
      type text NOT NULL,
      audience text NOT NULL CHECK (audience IN ('job', 'admins', 'recipient')),
      recipient_id uuid,
      -- The event as an admin receives it, without seq.
      payload json NOT NULL,
      PRIMARY KEY (company_id, seq)
    );
    CREATE INDEX ON feed_events (customer_id, seq);
    CREATE INDEX ON feed_events (job_id, seq);
    ${createPolicies('feed_events', { select: IS_IN_AUDIENCE, insert: MAY_WRITE_JOB })}
  `;
}
