import { ForwardMigration } from './ForwardMigration';
import {
  ACTOR_CUSTOMER_ID,
  createPolicies,
  IS_ADMIN,
  IS_CLEANER,
} from './policies';

function createWriteCondition(jobIdColumn: string): string {
  return `${IS_ADMIN} OR (${IS_CLEANER} AND actor_is_assigned(${jobIdColumn}))`;
}

const IS_OWN_CUSTOMER = `customer_id = ${ACTOR_CUSTOMER_ID}`;
const MAY_WRITE = createWriteCondition('job_id');
const MAY_READ = `${IS_OWN_CUSTOMER} OR ${MAY_WRITE}`;
const ENTRY_CONDITIONS = {
  select: MAY_READ,
  insert: MAY_WRITE,
  update: MAY_WRITE,
};

// Child rows repeat company_id and customer_id so that policies need no join.
const JOB_REFERENCE = `
  company_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  job_id uuid NOT NULL,
  FOREIGN KEY (job_id, company_id, customer_id) REFERENCES jobs (id, company_id, customer_id)`;

const ENTRY_LOCATION = `
  lat double precision,
  lng double precision,
  accuracy real,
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
      start_accuracy real,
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
      repeat_id uuid,
      time_flags text[] NOT NULL DEFAULT '{}',
      time_note text,
      UNIQUE (id, company_id, customer_id),
      FOREIGN KEY (company_id, customer_id, site_id) REFERENCES sites (company_id, customer_id, id)
    ) WITH (fillfactor = 85);
    CREATE INDEX ON jobs (company_id, date);
    CREATE INDEX ON jobs (company_id, status, date);
    CREATE INDEX ON jobs (customer_id, date);
    CREATE INDEX ON jobs (site_id, date);
    ${createPolicies('jobs', { select: `${IS_OWN_CUSTOMER} OR ${createWriteCondition('id')}`, insert: IS_ADMIN, update: createWriteCondition('id') })}

    CREATE TABLE job_workers (
      ${JOB_REFERENCE},
      site_id uuid NOT NULL,
      user_id uuid NOT NULL,
      name text NOT NULL,
      PRIMARY KEY (job_id, user_id),
      FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
    );
    CREATE INDEX ON job_workers (user_id, customer_id, site_id);
    ${createPolicies('job_workers', { select: MAY_READ, insert: IS_ADMIN, update: IS_ADMIN, delete: IS_ADMIN })}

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
    CREATE INDEX ON task_entries (job_id);
    CREATE INDEX ON task_entries (area_id);
    ${createPolicies('task_entries', { ...ENTRY_CONDITIONS, insert: IS_ADMIN, delete: IS_ADMIN })}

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
    ${createPolicies('irregularities', ENTRY_CONDITIONS)}

    CREATE TABLE signatures (
      id uuid PRIMARY KEY,
      ${JOB_REFERENCE},
      signer_name text NOT NULL,
      image_url text,
      signed_at timestamptz(3) NOT NULL,
      received_at timestamptz(3) NOT NULL,
      collected_by uuid NOT NULL,
      after_sign_off boolean NOT NULL DEFAULT false,
      UNIQUE (job_id)
    );
    ${createPolicies('signatures', ENTRY_CONDITIONS)}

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
