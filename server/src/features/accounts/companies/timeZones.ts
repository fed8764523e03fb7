import type { Transaction } from '../../../db/Transaction';
import { createValidationError } from '../../../http/validation';

let cachedTimeZones: string[] | undefined;

function isKnownToIntl(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Company time is computed in both Node and PostgreSQL, so both must know a zone. */
export async function listTimeZones(
  transaction: Transaction,
): Promise<string[]> {
  if (cachedTimeZones === undefined) {
    const rows = await transaction.query<{ name: string }>(
      `SELECT name FROM pg_timezone_names
       WHERE name = 'UTC'
          OR name ~ '^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/'
       ORDER BY name`,
    );
    cachedTimeZones = rows.map(row => row.name).filter(isKnownToIntl);
  }
  return cachedTimeZones;
}

export async function assertTimeZone(
  transaction: Transaction,
  timeZone: string,
): Promise<void> {
  if (!(await listTimeZones(transaction)).includes(timeZone)) {
    throw createValidationError([
      {
        field: 'timeZone',
        code: 'invalid',
        detail: 'Must be an IANA time zone such as Europe/Berlin',
      },
    ]);
  }
}
