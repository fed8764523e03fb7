// Released migrations depend on the SQL that this file generates: do not change it.

export const ANY_ROLE = 'true';
export const IS_ADMIN = `(SELECT actor_role()) = 'admin'`;
export const IS_CLEANER = `(SELECT actor_role()) = 'cleaner'`;
export const ACTOR_USER_ID = '(SELECT actor_user_id())';
export const ACTOR_CUSTOMER_ID = '(SELECT actor_customer_id())';

type Command = 'select' | 'insert' | 'update' | 'delete';

/**
 * Enables row-level security with one policy for each command. A user passes
 * within their company where the command's condition holds; a command without a
 * condition is left to the system actor.
 */
export function createPolicies(
  table: string,
  conditions: Partial<Record<Command, string>>,
): string {
  const companyColumn = table === 'companies' ? 'id' : 'company_id';
  const commands: Command[] = ['select', 'insert', 'update', 'delete'];
  const policies = commands.map(
    command => `
      CREATE POLICY ${table}_${command} ON ${table} FOR ${command}
      ${command === 'insert' ? 'WITH CHECK' : 'USING'} (
        (SELECT actor_role() = 'system')
        OR (${companyColumn} = (SELECT actor_company_id()) AND (${conditions[command] ?? 'false'}))
      );`,
  );
  return `ALTER TABLE ${table} ENABLE ROW LEVEL SECURITY; ${policies.join('')}`;
}

/** Admins read and write; other roles read where `readCondition` holds. */
export function createAdminPolicies(
  table: string,
  readCondition = 'false',
): string {
  return createPolicies(table, {
    select: `${IS_ADMIN} OR ${readCondition}`,
    insert: IS_ADMIN,
    update: IS_ADMIN,
    delete: IS_ADMIN,
  });
}
