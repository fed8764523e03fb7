import { randomUUID } from 'node:crypto';
import {
  createBlankCustomer,
  type Customer,
  type ImportOutcome,
  type ImportResult,
} from '@spruceline/contract';
import { chunk, sortBy } from 'es-toolkit';
import { diffCustomer } from '../../store/diffCustomer';
import type { CustomerUpdate } from '../../store/writeBatch';
import type { ParsedRows } from '../rows/parseRows';
import { groupRows, type RowGroup } from './groupRows';
import { mergeCustomer } from './mergeCustomer';

const BATCH_SIZE = 250;

interface PlannedUpdate extends CustomerUpdate {
  rowNumbers: number[];
}

export function toOutcome({
  before,
  after,
  differences,
  rowNumbers,
}: PlannedUpdate): ImportOutcome {
  return {
    action: before ? 'updated' : 'created',
    rows: rowNumbers,
    name: after.name,
    contactCount: after.contacts.length,
    siteCount: after.sites.length,
    differences: before ? differences : [],
  };
}

function planUpdate(group: RowGroup, companyId: string): PlannedUpdate {
  const before = group.existing;
  const rows = sortBy(group.rows, ['rowNumber']);
  const after = mergeCustomer(
    before ??
      createBlankCustomer({
        id: randomUUID(),
        companyId,
        createdAt: new Date().toISOString(),
      }),
    { ...group, rows },
  );
  return {
    before,
    after,
    differences: diffCustomer(before, after),
    rowNumbers: rows.map(row => row.rowNumber),
  };
}

/** Passes what `parsed` changes to `consumeUpdates` in batches, so that few are in memory at once. */
export async function planImport(
  parsed: ParsedRows,
  company: { id: string; customers: Customer[] },
  consumeUpdates: (updates: PlannedUpdate[]) => unknown,
): Promise<ImportResult> {
  const { groups, problems } = groupRows(parsed.rows, company.customers);
  const counts = { created: 0, updated: 0 };
  for (const batch of chunk(
    sortBy(groups, [group => group.rows[0]?.rowNumber]),
    BATCH_SIZE,
  )) {
    const updates = batch
      .map(group => planUpdate(group, company.id))
      .filter(update => update.differences.length > 0);
    for (const { before } of updates) {
      counts[before ? 'updated' : 'created'] += 1;
    }
    await consumeUpdates(updates);
  }
  return {
    ...counts,
    unchanged: groups.length - counts.created - counts.updated,
    problems: sortBy([...parsed.problems, ...problems], ['row']),
  };
}
