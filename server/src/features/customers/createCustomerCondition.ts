import type { Role } from '@spruceline/contract';

/**
 * Limits `column` to the customers whose rows the policies may show to `role`,
 * in a form that an index serves. A policy alone is evaluated for every row of the company.
 */
export function createCustomerCondition(column: string, role: Role): string {
  switch (role) {
    case 'admin':
      return 'true';
    case 'customer':
      return `${column} = actor_customer_id()`;
    case 'cleaner':
      return `${column} = ANY (ARRAY(SELECT DISTINCT customer_id FROM job_workers WHERE user_id = actor_user_id()))`;
  }
}
