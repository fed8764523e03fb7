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

/**
 * Deferred to the commit, so that the counter row is the last lock that a
 * transaction takes, as it is for one that records events.
 */
function createAccessTrigger(
  table: string,
  operation: 'update' | 'delete',
  condition = 'true',
): string {
  return `
    CREATE CONSTRAINT TRIGGER access_changed_by_${operation} AFTER ${operation} ON ${table}
    INITIALLY DEFERRED FOR EACH ROW WHEN (${condition})
    EXECUTE FUNCTION increment_access_version('${table === 'companies' ? 'id' : 'company_id'}');`;
}

export class Feed1799400000005 extends ForwardMigration {
  readonly name = 'Feed1799400000005';
  protected readonly sql = `
    -- The row lock makes seq rise in commit order, which a sequence does not.
    CREATE TABLE feed_counters (
      company_id uuid PRIMARY KEY REFERENCES companies,
      last_seq bigint NOT NULL DEFAULT 0,
      -- Rises with each change that may end a user's access.
      access_version bigint NOT NULL DEFAULT 0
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
    CREATE INDEX ON feed_events (site_id, seq);
    -- Most events are ticks. These serve a filter on the other types.
    CREATE INDEX ON feed_events (company_id, seq) WHERE type <> 'task_done';
    CREATE INDEX ON feed_events (customer_id, seq) WHERE type <> 'task_done';
    ${createPolicies('feed_events', { select: IS_IN_AUDIENCE, insert: `job_id = ANY ((SELECT actor_job_ids())::uuid[]) OR ${MAY_WRITE_JOB}` })}

    -- An index of feed_events by worker. The policy of feed_events still applies.
    CREATE TABLE worker_events (
      company_id uuid NOT NULL,
      user_id uuid NOT NULL,
      seq bigint NOT NULL,
      PRIMARY KEY (user_id, seq)
    );
    ${createPolicies('worker_events', { select: `user_id = ${ACTOR_USER_ID}` })}

    CREATE FUNCTION index_worker_events() RETURNS trigger
    LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$ BEGIN
      INSERT INTO worker_events
      SELECT company_id, unnest(CASE audience
        WHEN 'job' THEN ARRAY(SELECT user_id FROM job_workers WHERE job_id = new_events.job_id)
        WHEN 'recipient' THEN ARRAY[recipient_id]
      END), seq FROM new_events;
      RETURN NULL;
    END $$;
    CREATE TRIGGER index_by_worker AFTER INSERT ON feed_events REFERENCING NEW TABLE AS new_events
      FOR EACH STATEMENT EXECUTE FUNCTION index_worker_events();

    CREATE FUNCTION increment_access_version() RETURNS trigger
    LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    DECLARE
      company uuid := to_jsonb(OLD) ->> TG_ARGV[0];
    BEGIN
      INSERT INTO feed_counters AS counters (company_id, access_version)
      SELECT id, 1 FROM companies WHERE id = company
      ON CONFLICT (company_id) DO UPDATE SET access_version = counters.access_version + 1;
      PERFORM pg_notify('feed', company::text);
      RETURN NULL;
    END $$;
    ${createAccessTrigger('sessions', 'delete')}
    ${createAccessTrigger('sessions', 'update', 'NEW.last_used_at < OLD.last_used_at')}
    ${createAccessTrigger('users', 'update', '(NEW.active, NEW.role, NEW.customer_id) IS DISTINCT FROM (OLD.active, OLD.role, OLD.customer_id)')}
    ${createAccessTrigger('customers', 'update', 'OLD.active AND NOT NEW.active')}
    ${createAccessTrigger('companies', 'update', 'NEW.subscription_until IS DISTINCT FROM OLD.subscription_until')}
  `;
}
