import type { Transaction } from '../db/Transaction';
import { ConfigurationError } from '../settings';

/** The subscription runs to the end of `date` in the company's time zone. */
export async function setPaidUntil(
  transaction: Transaction,
  companyId: string,
  date: string,
): Promise<{ name: string; timeZone: string }> {
  const [company] = await transaction.query<{ name: string; timeZone: string }>(
    `UPDATE companies SET subscription_until = ($2::date + time '23:59:59.999') AT TIME ZONE time_zone
     WHERE id = $1 RETURNING name, time_zone`,
    [companyId, date],
  );
  if (company === undefined) {
    throw new ConfigurationError(`No company has the id ${companyId}.`);
  }
  return company;
}
