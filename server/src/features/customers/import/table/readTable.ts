import { LIMITS, MAX_IMPORT_COLUMNS } from '@spruceline/contract';
import { isEqual } from 'es-toolkit';
import { ProblemError } from '../../../../http/ProblemError';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import type { Table } from './Table';

const ZIP_SIGNATURE = '504b0304';
// The container of XLS files and of encrypted XLSX files.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Detects the format from `bytes`, because file names are often wrong. */
export async function readTable(bytes: Buffer): Promise<Table> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ProblemError('import_legacy_workbook');
  }
  const table =
    signature === ZIP_SIGNATURE ? await readWorkbook(bytes) : readCsv(bytes);
  // Printed reports repeat the header on each page.
  const rows = table.rows.filter(
    row => !isEqual(row.cells, table.header.cells),
  );
  if (rows.length > LIMITS.importRows) {
    throw new ProblemError('import_too_many_rows');
  }
  if (table.header.cells.length > MAX_IMPORT_COLUMNS) {
    throw new ProblemError('import_too_many_columns');
  }
  return { ...table, rows };
}
