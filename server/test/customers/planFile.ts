import { randomUUID } from 'node:crypto';
import type { Customer } from '@spruceline/contract';
import { planImport } from '../../src/features/customers/import/plan/planImport';
import { parseRows } from '../../src/features/customers/import/rows/parseRows';
import { readTable } from '../../src/features/customers/import/table/readTable';

/** Reads and plans an import into a company with no customers. */
export async function planFile(content: string | Uint8Array) {
  const table = await readTable(Buffer.from(content));
  const customers: Customer[] = [];
  const { problems } = await planImport(
    parseRows(table),
    { id: randomUUID(), customers: [] },
    updates => customers.push(...updates.map(update => update.after)),
  );
  return { customers, problems };
}
