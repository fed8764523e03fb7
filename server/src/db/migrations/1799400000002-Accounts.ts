import { ForwardMigration } from './ForwardMigration';
import {
  ACTOR_USER_ID,
  ANY_ROLE,
  createAdminPolicies,
  createPolicies,
  IS_ADMIN,
} from './policies';

const IS_OWN_ROW = `user_id = ${ACTOR_USER_ID}`;

export class Accounts1799400000002 extends ForwardMigration {
  readonly name = 'Accounts1799400000002';
  protected readonly sql = `
    CREATE TABLE companies (
      id uuid PRIMARY KEY,
      name text NOT NULL,
      time_zone text NOT NULL,
      subscription_until timestamptz(3),
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    ${createPolicies('companies', { select: ANY_ROLE, update: IS_ADMIN })}

    CREATE TABLE users (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL REFERENCES companies,
      role text NOT NULL CHECK (role IN ('admin', 'cleaner', 'customer')),
      customer_id uuid,
      name text NOT NULL,
      email text NOT NULL,
      active boolean NOT NULL DEFAULT true,
      language text NOT NULL DEFAULT 'en',
      mail_reports boolean NOT NULL DEFAULT false,
      password_hash text,
      has_password boolean NOT NULL GENERATED ALWAYS AS (password_hash IS NOT NULL) STORED,
      last_login_at timestamptz(3),
      last_seen_at timestamptz(3),
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      UNIQUE (company_id, id),
      CONSTRAINT users_email_key UNIQUE (email, company_id),
      CHECK ((role = 'customer') = (customer_id IS NOT NULL))
    );
    CREATE INDEX ON users (customer_id);
    ${createPolicies('users', { select: `${IS_ADMIN} OR id = ${ACTOR_USER_ID}`, insert: IS_ADMIN, update: IS_ADMIN, delete: `${IS_ADMIN} AND role = 'customer'` })}

    -- A policy cannot restrict columns, so users edit their own row through this function.
    CREATE FUNCTION update_own_profile(new_name text, new_language text, new_mail_reports boolean)
    RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      UPDATE users SET name = coalesce(new_name, name), language = coalesce(new_language, language),
                       mail_reports = coalesce(new_mail_reports, mail_reports)
      WHERE id = actor_user_id()
    $$;

    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL,
      user_id uuid NOT NULL,
      token_hash text NOT NULL UNIQUE,
      last_used_at timestamptz(3) NOT NULL DEFAULT now(),
      FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
    );
    CREATE INDEX ON sessions (user_id);
    ${createPolicies('sessions', { select: `${IS_ADMIN} OR ${IS_OWN_ROW}`, delete: `${IS_ADMIN} OR ${IS_OWN_ROW}` })}

    -- A mailed code has no user: it is valid for every account of its address.
    CREATE TABLE sign_in_codes (
      id uuid PRIMARY KEY,
      email text NOT NULL,
      company_id uuid,
      user_id uuid UNIQUE,
      code_hash text NOT NULL,
      try_count integer NOT NULL DEFAULT 0,
      expires_at timestamptz(3) NOT NULL,
      FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) MATCH FULL ON DELETE CASCADE
    );
    CREATE INDEX ON sign_in_codes (email);
    CREATE UNIQUE INDEX ON sign_in_codes (email) WHERE user_id IS NULL;
    ${createAdminPolicies('sign_in_codes')}

    -- The layout that rate-limiter-flexible expects. Keys are hashes.
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );

    CREATE TABLE receipts (
      transaction_id text PRIMARY KEY,
      company_id uuid NOT NULL REFERENCES companies,
      paid_until timestamptz(3) NOT NULL,
      redeemed_at timestamptz(3) NOT NULL DEFAULT now()
    );
    ${createPolicies('receipts', { select: IS_ADMIN, insert: IS_ADMIN })}

    -- user_id has no foreign key: the log outlives a contact's deleted account.
    CREATE TABLE login_events (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL REFERENCES companies,
      user_id uuid NOT NULL,
      user_name text NOT NULL,
      role text NOT NULL,
      method text NOT NULL DEFAULT 'password',
      at timestamptz(3) NOT NULL DEFAULT now(),
      device_id text NOT NULL,
      device_name text,
      lat double precision,
      lng double precision,
      address text
    );
    CREATE INDEX ON login_events (company_id, at, id);
    CREATE INDEX ON login_events (user_id, at, id);
    ${createPolicies('login_events', { select: IS_ADMIN })}

    -- Holds each applied Idempotency-Key and writeId.
    CREATE TABLE applied_writes (
      company_id uuid NOT NULL,
      user_id uuid NOT NULL,
      key text NOT NULL,
      request text,
      applied_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (user_id, key)
    );
    ${createPolicies('applied_writes', { select: IS_OWN_ROW, insert: IS_OWN_ROW })}

    CREATE FUNCTION session_lifetime() RETURNS interval LANGUAGE sql IMMUTABLE RETURN interval '30 days';

    -- SECURITY DEFINER because it runs before an actor is known.
    CREATE FUNCTION authenticate_session(hash text) RETURNS TABLE (
      session_id uuid, user_id uuid, role text, name text, language text, company_id uuid,
      customer_id uuid, customer_active boolean, time_zone text, subscription_until timestamptz
    ) LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    DECLARE
      previous_use timestamptz;
    BEGIN
      SELECT s.id, u.id, u.role, u.name, u.language, u.company_id, u.customer_id,
             (SELECT active FROM customers WHERE id = u.customer_id),
             c.time_zone, c.subscription_until, s.last_used_at
      INTO session_id, user_id, role, name, language, company_id, customer_id,
           customer_active, time_zone, subscription_until, previous_use
      FROM sessions s JOIN users u ON u.id = s.user_id JOIN companies c ON c.id = u.company_id
      WHERE s.token_hash = hash AND u.active AND s.last_used_at > now() - session_lifetime();
      IF NOT FOUND THEN
        RETURN;
      END IF;
      -- Throttled, so that most requests authenticate without a write.
      IF previous_use < now() - interval '1 minute' THEN
        UPDATE users SET last_seen_at = now() WHERE id = user_id;
        UPDATE sessions SET last_used_at = now() WHERE id = session_id;
      END IF;
      RETURN NEXT;
    END $$;
  `;
}
