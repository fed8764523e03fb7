import { ForwardMigration } from './ForwardMigration';

export class ActorContext1799400000001 extends ForwardMigration {
  readonly name = 'ActorContext1799400000001';
  protected readonly sql = `
    CREATE FUNCTION actor_role() RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
      RETURN current_setting('actor.role', true);
    CREATE FUNCTION actor_user_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
      RETURN nullif(current_setting('actor.user_id', true), '')::uuid;
    CREATE FUNCTION actor_company_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
      RETURN nullif(current_setting('actor.company_id', true), '')::uuid;
    CREATE FUNCTION actor_customer_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
      RETURN nullif(current_setting('actor.customer_id', true), '')::uuid;
  `;
}
