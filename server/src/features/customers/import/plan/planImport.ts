import { randomUUID } from 'node:crypto';
import {
  createBlankCustomer,
  type Customer,
  hasNameColumn,
  type ImportMapping,
  type ImportOutcome,
  type ImportResult,
} from '@spruceline/contract';
import { sortBy } from 'es-toolkit';
import { ProblemError } from '../../../../http/ProblemError';
import { diffCustomer } from '../../store/diffCustomer';
import type { CustomerUpdate } from '../../store/writeBatch';
import { suggestMapping } from '../mapping/suggestMapping';
import { parseRows } from '../rows/parseRows';
import type { Table } from '../table/Table';
import { groupRows } from './groupRows';
import { mergeCustomer } from './mergeCustomer';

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

/** Works out what importing `table` changes. Reads and writes nothing. */
export function planImport(
  table: Table,
  company: { id: string; customers: Customer[] },
  mapping: ImportMapping = suggestMapping(table.header.cells),
): { updates: PlannedUpdate[]; result: ImportResult } {
  if (!hasNameColumn(mapping.slice(0, table.header.cells.length))) {
    throw new ProblemError('import_no_name_column');
  }
  const parsed = parseRows(table, mapping);
  const { groups, problems } = groupRows(parsed.rows, company.customers);
  const createdAt = new Date().toISOString();
  const updates = groups.flatMap((group): PlannedUpdate[] => {
    const before = group.existing;
    const rows = sortBy(group.rows, ['rowNumber']);
    const after = mergeCustomer(
      before ??
        createBlankCustomer({
          id: randomUUID(),
          companyId: company.id,
          createdAt,
        }),
      { ...group, rows },
    );
    const differences = diffCustomer(before, after);
    return differences.length > 0
      ? [
          {
            before,
            after,
            differences,
            rowNumbers: rows.map(row => row.rowNumber),
          },
        ]
      : [];
  });
  const created = updates.filter(update => update.before === null).length;
  return {
    updates: sortBy(updates, [update => update.rowNumbers[0]]),
    result: {
      created,
      updated: updates.length - created,
      unchanged: groups.length - updates.length,
      problems: sortBy([...parsed.problems, ...problems], ['row']),
    },
  };
}
