import { ForwardMigration } from './ForwardMigration';
import {
  ACTOR_CUSTOMER_ID,
  createAdminPolicies,
  createPolicies,
  IS_ADMIN,
  IS_CLEANER,
} from './policies';

const IS_OWN_CUSTOMER = `customer_id = ${ACTOR_CUSTOMER_ID}`;

export class Customers1799400000003 extends ForwardMigration {
  readonly name = 'Customers1799400000003';
  protected readonly sql = `
    CREATE FUNCTION actor_works_for(customer uuid) RETURNS boolean
    LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$ BEGIN
      RETURN EXISTS (SELECT FROM job_workers WHERE user_id = actor_user_id() AND customer_id = customer);
    END $$;
    CREATE FUNCTION actor_works_at(customer uuid, site uuid) RETURNS boolean
    LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$ BEGIN
      RETURN EXISTS (
        SELECT FROM job_workers WHERE user_id = actor_user_id() AND customer_id = customer AND site_id = site
      );
    END $$;

    -- The row lock serialises a company's customer writes, so revisions rise in commit order.
    CREATE TABLE customer_counters (
      company_id uuid PRIMARY KEY REFERENCES companies,
      last_revision bigint NOT NULL
    );
    ${createAdminPolicies('customer_counters')}

    CREATE TABLE customers (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL REFERENCES companies,
      name text NOT NULL,
      number text,
      billing_address text NOT NULL DEFAULT '',
      order_reference text NOT NULL DEFAULT '',
      notes text NOT NULL DEFAULT '',
      active boolean NOT NULL DEFAULT true,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      revision bigint NOT NULL DEFAULT 0,
      folded_name text COLLATE "C" NOT NULL DEFAULT '',
      search_text text COLLATE "C" NOT NULL DEFAULT '',
      UNIQUE (company_id, id),
      CONSTRAINT customers_number_key UNIQUE (company_id, number)
    );
    CREATE INDEX ON customers (company_id, folded_name, id);
    CREATE INDEX ON customers (company_id, revision, id);
    ${createAdminPolicies('customers', `id = ${ACTOR_CUSTOMER_ID} OR (${IS_CLEANER} AND actor_works_for(id))`)}
    ALTER TABLE users ADD FOREIGN KEY (company_id, customer_id)
      REFERENCES customers (company_id, id) ON DELETE CASCADE;

    CREATE TABLE contacts (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL,
      customer_id uuid NOT NULL,
      name text NOT NULL DEFAULT '',
      role text NOT NULL DEFAULT '',
      email text NOT NULL DEFAULT '',
      phone text NOT NULL DEFAULT '',
      is_main boolean NOT NULL DEFAULT false,
      sort_order integer NOT NULL DEFAULT 0,
      -- Deferred, because replacing the main contact takes several statements.
      EXCLUDE (customer_id WITH =) WHERE (is_main) DEFERRABLE INITIALLY DEFERRED,
      FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id) ON DELETE CASCADE
    );
    CREATE INDEX ON contacts (customer_id);
    ${createAdminPolicies('contacts', `(${IS_CLEANER} AND is_main AND actor_works_for(customer_id))`)}

    CREATE TABLE sites (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL,
      customer_id uuid NOT NULL,
      name text NOT NULL,
      address text NOT NULL DEFAULT '',
      lat double precision,
      lng double precision,
      access_notes text NOT NULL DEFAULT '',
      archived boolean NOT NULL DEFAULT false,
      UNIQUE (company_id, customer_id, id),
      FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id) ON DELETE CASCADE,
      CHECK ((lat IS NULL) = (lng IS NULL))
    );
    ${createAdminPolicies('sites', `${IS_OWN_CUSTOMER} OR (${IS_CLEANER} AND actor_works_at(customer_id, id))`)}

    CREATE TABLE areas (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL,
      customer_id uuid NOT NULL,
      site_id uuid NOT NULL,
      name text NOT NULL,
      type text NOT NULL,
      default_tasks text[] NOT NULL DEFAULT '{}',
      sort_order integer NOT NULL DEFAULT 0,
      archived boolean NOT NULL DEFAULT false,
      UNIQUE (company_id, customer_id, id),
      FOREIGN KEY (company_id, customer_id, site_id) REFERENCES sites (company_id, customer_id, id) ON DELETE CASCADE
    );
    CREATE INDEX ON areas (site_id);
    ${createAdminPolicies('areas', `${IS_OWN_CUSTOMER} OR (${IS_CLEANER} AND actor_works_at(customer_id, site_id))`)}

    -- Tells offline copies which customers to drop.
    CREATE TABLE deleted_customers (
      id uuid NOT NULL,
      company_id uuid NOT NULL REFERENCES companies,
      revision bigint NOT NULL,
      PRIMARY KEY (id, company_id)
    );
    CREATE INDEX ON deleted_customers (company_id, revision, id);
    ${createAdminPolicies('deleted_customers')}

    CREATE TABLE customer_history (
      company_id uuid NOT NULL,
      customer_id uuid NOT NULL,
      revision bigint NOT NULL,
      at timestamptz(3) NOT NULL DEFAULT now(),
      user_id uuid NOT NULL,
      user_name text NOT NULL,
      source text NOT NULL,
      differences json NOT NULL,
      PRIMARY KEY (customer_id, revision),
      FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id) ON DELETE CASCADE
    );
    ${createPolicies('customer_history', { select: IS_ADMIN, insert: IS_ADMIN })}

    -- Holds a company's latest import, so that any process can report its progress.
    CREATE TABLE import_progress (
      company_id uuid PRIMARY KEY REFERENCES companies,
      import_id uuid NOT NULL,
      saved_count integer NOT NULL
    );
    ${createAdminPolicies('import_progress')}

    CREATE TABLE task_templates (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL REFERENCES companies,
      name text NOT NULL,
      area_type text NOT NULL,
      tasks text[] NOT NULL
    );
    CREATE INDEX ON task_templates (company_id, name, id);
    ${createAdminPolicies('task_templates')}
  `;
}
