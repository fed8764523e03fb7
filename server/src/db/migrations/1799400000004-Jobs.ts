import { ForwardMigration } from './ForwardMigration';
import {
  ACTOR_CUSTOMER_ID,
  ACTOR_USER_ID,
  createAdminPolicies,
  createPolicies,
  IS_ADMIN,
  IS_CLEANER,
} from './policies';

function createWriteCondition(jobIdColumn: string): string {
  return `${jobIdColumn} = ANY ((SELECT actor_job_ids())::uuid[])
    OR ${IS_ADMIN} OR (${IS_CLEANER} AND actor_is_assigned(${jobIdColumn}))`;
}

const IS_OWN_CUSTOMER = `customer_id = ${ACTOR_CUSTOMER_ID}`;
const MAY_WRITE = createWriteCondition('job_id');
const MAY_READ = `${IS_OWN_CUSTOMER} OR ${MAY_WRITE}`;
const IS_OWN_ROW = `user_id = ${ACTOR_USER_ID}`;
const MAY_REPORT = `${IS_OWN_ROW} AND (${IS_ADMIN} OR ${IS_CLEANER})
  AND (job_id IS NULL OR EXISTS (SELECT FROM jobs WHERE jobs.id = job_id)
  OR EXISTS (SELECT FROM former_job_workers former WHERE former.job_id = sync_problems.job_id))`;

function createEntryPolicies(table: string, authorColumn: string): string {
  const isAuthor = `${authorColumn} = ${ACTOR_USER_ID} AND (${MAY_WRITE})`;
  return createPolicies(table, {
    select: MAY_READ,
    insert: isAuthor,
    update: `${IS_ADMIN} OR ${isAuthor}`,
  });
}

// Child rows repeat company_id and customer_id so that policies need no join.
const JOB_REFERENCE = `
  company_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  job_id uuid NOT NULL,
  FOREIGN KEY (job_id, company_id, customer_id) REFERENCES jobs (id, company_id, customer_id)`;

const ENTRY_LOCATION = `
  lat double precision,
  lng double precision,
  accuracy double precision,
  address text,
  site_proximity text`;

export class Jobs1799400000004 extends ForwardMigration {
  readonly name = 'Jobs1799400000004';
  protected readonly sql = `
    -- SECURITY DEFINER because the policy of job_workers calls it too.
    CREATE FUNCTION actor_is_assigned(job uuid) RETURNS boolean
    LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$ BEGIN
      RETURN EXISTS (SELECT FROM job_workers WHERE job_id = job AND user_id = actor_user_id());
    END $$;

    -- The jobs in the comma-separated setting actor.job_ids that the actor is assigned to.
    -- Lets a policy check an assignment once for a statement instead of once for each row.
    CREATE FUNCTION actor_job_ids() RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
    DECLARE
      job uuid;
      assigned_jobs uuid[] := '{}';
    BEGIN
      FOREACH job IN ARRAY string_to_array(coalesce(current_setting('actor.job_ids', true), ''), ',') LOOP
        IF actor_role() = 'cleaner' AND actor_is_assigned(job) THEN
          assigned_jobs := assigned_jobs || job;
        END IF;
      END LOOP;
      RETURN assigned_jobs;
    END $$;

    CREATE TABLE repeats (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL,
      customer_id uuid NOT NULL,
      site_id uuid NOT NULL,
      weekdays integer[] NOT NULL,
      interval_weeks integer NOT NULL,
      start_date date NOT NULL,
      end_date date,
      anchor_date date NOT NULL,
      start_time text,
      note text NOT NULL DEFAULT '',
      worker_ids uuid[] NOT NULL,
      tasks jsonb NOT NULL,
      generated_until date NOT NULL,
      FOREIGN KEY (company_id, customer_id, site_id) REFERENCES sites (company_id, customer_id, id) ON DELETE CASCADE
    );
    CREATE INDEX ON repeats (company_id, customer_id, site_id);
    ${createAdminPolicies('repeats')}

    -- Stored so that the jobs which a repeat generates later are handed over too.
    CREATE TABLE hand_overs (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      company_id uuid NOT NULL,
      repeat_id uuid NOT NULL REFERENCES repeats ON DELETE CASCADE,
      from_worker_id uuid NOT NULL,
      to_worker_id uuid NOT NULL,
      from_date date NOT NULL,
      to_date date NOT NULL
    );
    CREATE INDEX ON hand_overs (repeat_id);
    ${createAdminPolicies('hand_overs')}

    CREATE TABLE jobs (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL,
      customer_id uuid NOT NULL,
      site_id uuid NOT NULL,
      customer_name text NOT NULL,
      site_name text NOT NULL,
      site_address text NOT NULL,
      date date NOT NULL,
      start_time text,
      note text NOT NULL DEFAULT '',
      status text NOT NULL DEFAULT 'scheduled'
        CHECK (status IN ('scheduled', 'in_progress', 'completed', 'cancelled')),
      revision integer NOT NULL DEFAULT 1,
      task_count integer NOT NULL,
      done_count integer NOT NULL DEFAULT 0,
      started_at timestamptz(3),
      started_by uuid,
      start_received_at timestamptz(3),
      start_lat double precision,
      start_lng double precision,
      start_accuracy double precision,
      address text,
      site_proximity text,
      last_entry_at timestamptz(3),
      finished_at timestamptz(3),
      finished_by uuid,
      finish_received_at timestamptz(3),
      minutes integer,
      signature_id uuid,
      signature_skip_reason text,
      invoiced boolean NOT NULL DEFAULT false,
      repeat_id uuid REFERENCES repeats,
      -- The date that the repeat generated the job for. It stays when the job is moved.
      occurrence_date date,
      cancel_cause text,
      time_flags text[] NOT NULL DEFAULT '{}',
      time_note text,
      UNIQUE (id, company_id, customer_id),
      UNIQUE (repeat_id, occurrence_date),
      FOREIGN KEY (company_id, customer_id, site_id) REFERENCES sites (company_id, customer_id, id)
    ) WITH (fillfactor = 85);
    CREATE INDEX ON jobs (company_id, date);
    CREATE INDEX ON jobs (company_id, status, date);
    CREATE INDEX ON jobs (customer_id, date);
    CREATE INDEX ON jobs (customer_id, status, date);
    CREATE INDEX ON jobs (site_id, date);
    CREATE INDEX ON jobs (company_id, date) WHERE status IN ('scheduled', 'in_progress');
    CREATE INDEX ON jobs (company_id, customer_id, date) WHERE status = 'completed' AND NOT invoiced;
    CREATE INDEX ON jobs (company_id, date) WHERE status = 'completed' AND NOT invoiced;
    CREATE INDEX ON jobs (company_id, date) WHERE time_flags <> '{}' AND time_note IS NULL;
    ${createPolicies('jobs', { select: `${IS_OWN_CUSTOMER} OR ${createWriteCondition('id')}`, insert: IS_ADMIN, update: createWriteCondition('id') })}

    CREATE TABLE job_workers (
      ${JOB_REFERENCE},
      site_id uuid NOT NULL,
      date date NOT NULL,
      user_id uuid NOT NULL,
      name text NOT NULL,
      PRIMARY KEY (job_id, user_id),
      FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
    );
    -- Includes the policy's columns, so that listing a worker's jobs or customers reads only the index.
    CREATE INDEX ON job_workers (user_id, customer_id, site_id) INCLUDE (company_id, job_id);
    CREATE INDEX ON job_workers (user_id, date);
    ${createAdminPolicies('job_workers', `(${IS_CLEANER} AND ${IS_OWN_ROW}) OR ${MAY_READ}`)}

    -- A former worker may still report the work that their device holds for the job.
    CREATE TABLE former_job_workers (
      ${JOB_REFERENCE},
      user_id uuid NOT NULL,
      PRIMARY KEY (job_id, user_id)
    );
    ${createAdminPolicies('former_job_workers', IS_OWN_ROW)}

    CREATE TABLE task_entries (
      id uuid PRIMARY KEY,
      ${JOB_REFERENCE},
      area_id uuid NOT NULL,
      area_name text NOT NULL,
      area_type text NOT NULL,
      label text NOT NULL,
      sort_order integer NOT NULL,
      done boolean NOT NULL DEFAULT false,
      done_at timestamptz(3),
      done_by uuid,
      done_by_name text,
      received_at timestamptz(3),
      ${ENTRY_LOCATION},
      not_done_reason text,
      after_sign_off boolean NOT NULL DEFAULT false,
      undone_at timestamptz(3),
      FOREIGN KEY (company_id, customer_id, area_id) REFERENCES areas (company_id, customer_id, id)
    ) WITH (fillfactor = 70);
    CREATE INDEX ON task_entries (job_id, area_id);
    CREATE INDEX ON task_entries (area_id);
    ${createPolicies('task_entries', { select: MAY_READ, insert: IS_ADMIN, update: MAY_WRITE, delete: IS_ADMIN })}

    CREATE TABLE irregularities (
      id uuid PRIMARY KEY,
      ${JOB_REFERENCE},
      site_id uuid NOT NULL,
      category text NOT NULL,
      severity text NOT NULL,
      description text NOT NULL,
      has_photo boolean NOT NULL DEFAULT false,
      photo_url text,
      at timestamptz(3) NOT NULL,
      received_at timestamptz(3) NOT NULL,
      ${ENTRY_LOCATION},
      reported_by uuid NOT NULL,
      reported_by_name text NOT NULL,
      resolved boolean NOT NULL DEFAULT false,
      resolved_at timestamptz(3),
      resolution_note text,
      after_sign_off boolean NOT NULL DEFAULT false
    );
    CREATE INDEX ON irregularities (job_id);
    CREATE INDEX ON irregularities (company_id, resolved, at);
    CREATE INDEX ON irregularities (customer_id, resolved, at);
    CREATE INDEX ON irregularities (company_id, at);
    ${createEntryPolicies('irregularities', 'reported_by')}

    CREATE TABLE signatures (
      id uuid PRIMARY KEY,
      ${JOB_REFERENCE},
      signer_name text NOT NULL,
      image_url text,
      signed_at timestamptz(3) NOT NULL,
      received_at timestamptz(3) NOT NULL,
      collected_by uuid NOT NULL,
      after_sign_off boolean NOT NULL DEFAULT false
    );
    ${createEntryPolicies('signatures', 'collected_by')}

    CREATE TABLE images (
      id uuid PRIMARY KEY,
      ${JOB_REFERENCE},
      content_type text NOT NULL,
      content bytea NOT NULL
    );
    -- The bytes are already compressed.
    ALTER TABLE images ALTER content SET STORAGE EXTERNAL;
    CREATE INDEX ON images (job_id);
    ${createPolicies('images', { select: MAY_READ, insert: MAY_WRITE })}

    CREATE TABLE sync_problems (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL,
      job_id uuid REFERENCES jobs,
      user_id uuid NOT NULL,
      kind text NOT NULL,
      code text NOT NULL,
      entries jsonb NOT NULL DEFAULT '[]',
      -- In the future for an announced image that is not overdue yet.
      reported_at timestamptz(3) NOT NULL,
      dismissed boolean NOT NULL DEFAULT false,
      FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
    );
    CREATE INDEX ON sync_problems (company_id, dismissed, reported_at);
    CREATE INDEX ON sync_problems (company_id, reported_at);
    CREATE INDEX ON sync_problems (job_id);
    ${createPolicies('sync_problems', { select: `${IS_ADMIN} OR ${IS_OWN_ROW}`, insert: MAY_REPORT, update: `${IS_ADMIN} OR ${MAY_REPORT}`, delete: IS_OWN_ROW })}
    CREATE FUNCTION job_has_unsynced_work(job uuid) RETURNS boolean
    LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
      RETURN EXISTS (
        SELECT FROM sync_problems WHERE job_id = job AND company_id = actor_company_id() AND kind = 'write'
      );

    -- Public data that all companies share. The Mercator projection is conformal,
    -- so the nearest point in it is the nearest address.
    CREATE TABLE addresses (
      lat double precision,
      lng double precision,
      mercator_point point NOT NULL,
      address text NOT NULL,
      PRIMARY KEY (lat, lng)
    );
    CREATE INDEX ON addresses USING gist (mercator_point);
    ALTER TABLE addresses ENABLE ROW LEVEL SECURITY;
    CREATE POLICY addresses_select ON addresses FOR SELECT USING (true);
    CREATE POLICY addresses_write ON addresses USING ((SELECT actor_role() = 'system'));

    -- A job's copied names follow their records until the job is completed.
    CREATE FUNCTION copy_names_to_open_jobs() RETURNS trigger
    LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$ BEGIN
      IF TG_TABLE_NAME = 'customers' THEN
        UPDATE jobs SET customer_name = NEW.name WHERE customer_id = NEW.id AND status <> 'completed';
      ELSIF TG_TABLE_NAME = 'sites' THEN
        UPDATE jobs SET site_name = NEW.name, site_address = NEW.address
        WHERE site_id = NEW.id AND status <> 'completed';
      ELSE
        UPDATE job_workers SET name = NEW.name FROM jobs
        WHERE user_id = NEW.id AND jobs.id = job_id AND jobs.status <> 'completed';
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER copy_names AFTER UPDATE ON customers FOR EACH ROW
      WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION copy_names_to_open_jobs();
    CREATE TRIGGER copy_names AFTER UPDATE ON sites FOR EACH ROW
      WHEN (OLD.name <> NEW.name OR OLD.address <> NEW.address) EXECUTE FUNCTION copy_names_to_open_jobs();
    CREATE TRIGGER copy_names AFTER UPDATE ON users FOR EACH ROW
      WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION copy_names_to_open_jobs();
  `;
}
