import type {
  Customer,
  HistoryEntry,
  RecordDifference,
} from '@spruceline/contract';
import { isEqual } from 'es-toolkit';
import { type Cascade, listCascades, listEndedAccounts } from './consequences';
import { LIST_ROWS_BY_TABLE, type TableRow } from './tableRows';

export interface CustomerUpdate {
  /** Null for a new customer. */
  before: Customer | null;
  after: Customer;
  differences: RecordDifference[];
}

export interface WriteContext {
  revision: number;
  userId: string;
  userName: string;
  source: HistoryEntry['source'];
}

interface Statement {
  text: string;
  /** The statement's only parameter. */
  rowsJson: string;
}

/** Plain data, so that a worker thread can prepare it. */
export interface WriteBatch {
  customerCount: number;
  statements: Statement[];
  cascades: Cascade[];
}

function createInsertSql(table: string, columns: string[]): string {
  return `INSERT INTO ${table} (${columns.join()})
    SELECT ${columns.join()} FROM json_populate_recordset(NULL::${table}, $1)`;
}

function createUpdateSql(table: string, columns: string[]): string {
  const assignments = columns.map(column => `${column} = given.${column}`);
  return `UPDATE ${table} SET ${assignments.join()}
    FROM json_populate_recordset(NULL::${table}, $1) given WHERE ${table}.id = given.id`;
}

function createDeleteSql(table: string, columns: string[]): string {
  const conditions = columns.map(
    column => `${table}.${column} = given.${column}`,
  );
  return `DELETE FROM ${table}
    USING json_populate_recordset(NULL::${table}, $1) given WHERE ${conditions.join(' AND ')}`;
}

function toStatements(
  createSql: typeof createInsertSql,
  table: string,
  rows: object[],
): Statement[] {
  const [firstRow] = rows;
  return firstRow
    ? [
        {
          text: createSql(table, Object.keys(firstRow)),
          rowsJson: JSON.stringify(rows),
        },
      ]
    : [];
}

function diffRows(
  table: string,
  beforeRows: TableRow[],
  afterRows: TableRow[],
): Statement[] {
  const beforeById = new Map(beforeRows.map(row => [row.id, row]));
  const afterIds = new Set(afterRows.map(row => row.id));
  const deletedRows = beforeRows
    .filter(row => !afterIds.has(row.id))
    .map(({ id }) => ({ id }));
  const insertedRows = afterRows.filter(row => !beforeById.has(row.id));
  const updatedRows = afterRows.filter(
    row => beforeById.has(row.id) && !isEqual(row, beforeById.get(row.id)),
  );
  return [
    ...toStatements(createDeleteSql, table, deletedRows),
    ...toStatements(createUpdateSql, table, updatedRows),
    ...toStatements(createInsertSql, table, insertedRows),
  ];
}

/** The number of statements does not depend on the number of `updates`. */
export function createWriteBatch(
  updates: CustomerUpdate[],
  context: WriteContext,
): WriteBatch {
  const { revision } = context;
  const recordStatements = Object.entries(LIST_ROWS_BY_TABLE).flatMap(
    ([table, listRows]) =>
      diffRows(
        table,
        updates.flatMap(({ before }) =>
          before ? listRows(before, revision - 1) : [],
        ),
        updates.flatMap(({ after }) => listRows(after, revision)),
      ),
  );
  const historyRows = updates.map(({ after, differences }) => ({
    company_id: after.companyId,
    customer_id: after.id,
    revision,
    user_id: context.userId,
    user_name: context.userName,
    source: context.source,
    differences,
  }));
  const endedAccounts = updates.flatMap(({ before, after }) =>
    before ? listEndedAccounts(before, after) : [],
  );
  return {
    customerCount: updates.length,
    statements: [
      ...recordStatements,
      ...toStatements(createInsertSql, 'customer_history', historyRows),
      ...toStatements(createDeleteSql, 'users', endedAccounts),
    ],
    cascades: updates.flatMap(({ before, after }) =>
      before ? listCascades(before, after) : [],
    ),
  };
}
