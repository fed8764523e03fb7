import readExcelFile, { type Row, type Sheet } from 'read-excel-file/node';
import { ProblemError } from '../../../../http/ProblemError';
import { visitDisplayedCells } from './displayedCells';
import { rankHeaders } from './findHeader';
import { countFilledCells, type SheetRow, type Table } from './Table';
import { assertUnpackedSize } from './workbookParts';

function toCellText(value: Row[number]): string {
  return value instanceof Date
    ? value.toISOString().slice(0, 10)
    : String(value ?? '');
}

function toSheetRows(sheet: Sheet): SheetRow[] {
  return sheet.data
    .map((values, index) => ({
      number: index + 1,
      cells: values.map(toCellText),
    }))
    .filter(row => countFilledCells(row) > 0);
}

async function parseWorkbook(bytes: Buffer): Promise<Table> {
  assertUnpackedSize(bytes);
  const sheets = await readExcelFile(bytes);
  const [match, ...otherMatches] = rankHeaders(
    sheets.map(sheet => ({ ...sheet, rows: toSheetRows(sheet) })),
  );
  if (!match) {
    throw new ProblemError('import_empty');
  }
  const { header, candidate } = match;
  visitDisplayedCells(bytes, candidate.sheet, cell => {
    const values = candidate.data[cell.rowIndex];
    if (values && cell.columnIndex < values.length) {
      values[cell.columnIndex] = cell.text;
    }
  });
  return {
    header,
    rows: toSheetRows(candidate).filter(row => row.number > header.number),
    otherSheets: otherMatches
      .filter(
        other => other.knownColumnCount > 0 && other.candidate.rows.length > 1,
      )
      .map(other => ({
        name: other.candidate.sheet,
        headerRow: other.header.number,
      })),
  };
}

export async function readWorkbook(bytes: Buffer): Promise<Table> {
  try {
    return await parseWorkbook(bytes);
  } catch (error) {
    throw error instanceof ProblemError
      ? error
      : new ProblemError('import_not_a_table');
  }
}
