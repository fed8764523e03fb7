import {
  type Customer,
  foldText,
  type ImportProblem,
  LIMITS,
} from '@spruceline/contract';
import { partition, union } from 'es-toolkit';
import { toNumberKey, toPlainNumber } from '../rows/cellValues';
import type { ImportRow } from '../rows/parseRows';
import { createRowProblem, type RowFault } from '../rows/rowProblems';

const SINGLE_VALUE_FIELDS = [
  'name',
  'number',
  'billingAddress',
  'orderReference',
  'active',
] as const;

/** The rows that describe one customer. */
export interface RowGroup {
  /** Null when the rows create the customer. */
  existing: Customer | null;
  rows: ImportRow[];
  values: Partial<Pick<ImportRow, (typeof SINGLE_VALUE_FIELDS)[number]>>;
  notes: string[];
}

function createGroup(existing: Customer | null): RowGroup {
  return { existing, rows: [], values: {}, notes: [] };
}

/** Returns the reason if the row contradicts the group, and then leaves the group as it was. */
function addRow(group: RowGroup, row: ImportRow): RowFault | undefined {
  const filledFields = SINGLE_VALUE_FIELDS.filter(
    field => (row[field] ?? '') !== '',
  );
  const conflictingField = filledFields.find(
    field =>
      field in group.values &&
      foldText(String(group.values[field])) !== foldText(String(row[field])),
  );
  if (conflictingField) {
    return {
      code: 'conflicting_value',
      field: conflictingField,
      value: String(row[conflictingField]),
    };
  }
  const notes = union(group.notes, row.noteParagraphs);
  if (notes.join('\n').length > LIMITS.notesLength) {
    return {
      code: 'too_long',
      field: 'notes',
      value: row.noteParagraphs.join('\n'),
    };
  }
  group.rows.push(row);
  group.notes = notes;
  group.values = {
    ...Object.fromEntries(filledFields.map(field => [field, row[field]])),
    ...group.values,
  };
  return undefined;
}

/** An export's id column tells apart customers that share a name. */
function narrowById(candidates: RowGroup[], id: string): RowGroup[] {
  if (id === '') {
    return candidates;
  }
  const match = candidates.find(
    group => group.existing?.id === id || group.rows[0]?.id === id,
  );
  return match ? [match] : candidates.filter(group => !group.rows[0]?.id);
}

class GroupIndex {
  readonly groups: RowGroup[];
  private readonly groupsByNumber = new Map<string, RowGroup>();
  private readonly groupsByName = new Map<string, RowGroup[]>();

  constructor(customers: Customer[]) {
    this.groups = customers.map(customer => {
      const group = createGroup(customer);
      if (customer.number !== null) {
        this.groupsByNumber.set(customer.number, group);
      }
      return group;
    });
  }

  hasNumber(number: string): boolean {
    return this.groupsByNumber.has(number);
  }

  /** Call after the rows that can rename a customer were assigned. */
  indexNames(): void {
    for (const group of this.groups) {
      this.getGroupsByName(
        group.values.name ?? group.existing?.name ?? '',
      ).push(group);
    }
  }

  assignRow(row: ImportRow): RowFault | undefined {
    const numberedGroup = this.groupsByNumber.get(row.number);
    if (numberedGroup) {
      return addRow(numberedGroup, row);
    }
    if (row.name === '') {
      return { code: 'missing_name' };
    }
    const sameNameGroups = this.getGroupsByName(row.name);
    // Different numbers never merge.
    const candidates = row.number
      ? sameNameGroups.filter(
          group => !group.values.number && !group.existing?.number,
        )
      : sameNameGroups;
    const [match, secondMatch] = narrowById(candidates, row.id);
    if (secondMatch) {
      return { code: 'ambiguous_name', value: row.name };
    }
    const group = match ?? createGroup(null);
    if (!match) {
      sameNameGroups.push(group);
      this.groups.push(group);
    }
    if (row.number !== '') {
      this.groupsByNumber.set(row.number, group);
    }
    // A match by name alone keeps the stored spelling.
    const storedName =
      row.number === '' && (group.values.name ?? group.existing?.name);
    return addRow(group, { ...row, name: storedName || row.name });
  }

  private getGroupsByName(name: string): RowGroup[] {
    const key = foldText(name);
    const sameNameGroups = this.groupsByName.get(key) ?? [];
    this.groupsByName.set(key, sameNameGroups);
    return sameNameGroups;
  }
}

/** Gives each row the stored spelling of its number, or else the number without a format. */
function normalizeNumbers(
  rows: ImportRow[],
  customers: Customer[],
): ImportRow[] {
  const storedNumbers = new Set(
    customers.flatMap(customer => customer.number ?? []),
  );
  const storedNumbersByKey = new Map(
    [...storedNumbers].map(number => [toNumberKey(number), number]),
  );
  return rows.map(row =>
    storedNumbers.has(row.number)
      ? row
      : {
          ...row,
          number:
            storedNumbersByKey.get(toNumberKey(row.number)) ??
            toPlainNumber(row.number),
        },
  );
}

/** Matches on customer number, else on name. Numbers go first, so row order does not matter. */
export function groupRows(
  rows: ImportRow[],
  customers: Customer[],
): { groups: RowGroup[]; problems: ImportProblem[] } {
  const index = new GroupIndex(customers);
  const problems: ImportProblem[] = [];
  const assignRow = (row: ImportRow): void => {
    const fault = index.assignRow(row);
    if (fault) {
      problems.push(createRowProblem(row.rowNumber, row.name, fault));
    }
  };
  const [completeRows, remainingRows] = partition(
    normalizeNumbers(rows, customers),
    row => row.number !== '' && row.name !== '',
  );
  const [knownNumberRows, newNumberRows] = partition(completeRows, row =>
    index.hasNumber(row.number),
  );
  knownNumberRows.forEach(assignRow);
  index.indexNames();
  newNumberRows.forEach(assignRow);
  remainingRows.forEach(assignRow);
  return {
    groups: index.groups.filter(group => group.rows.length > 0),
    problems,
  };
}
