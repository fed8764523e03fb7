import { LIMITS } from '@spruceline/contract';
import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile, { type Row, type Sheet } from 'read-excel-file/node';
import { ProblemError } from '../../../../http/ProblemError';
import { rankHeaders } from './findHeader';
import { countFilledCells, type SheetRow, type Table } from './Table';

// Deflate expands about a thousandfold at most, which bounds the output of one chunk.
const CHUNK_BYTES = 16 * 1024;

/** Counts inflated bytes, because the sizes that an archive declares can be false. */
function assertUnpackedSize(bytes: Buffer): void {
  let unpackedBytes = 0;
  const unzip = new Unzip(file => {
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES));
    if (unpackedBytes > LIMITS.importUnpackedBytes) {
      throw new ProblemError('import_too_large');
    }
  }
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertUnpackedSize(bytes);
    return await readExcelFile(bytes);
  } catch (error) {
    throw error instanceof ProblemError
      ? error
      : new ProblemError('import_not_a_table');
  }
}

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

export async function readWorkbook(bytes: Buffer): Promise<Table> {
  const sheets = await readSheets(bytes);
  const [match, ...otherMatches] = rankHeaders(
    sheets.map(sheet => ({ name: sheet.sheet, rows: toSheetRows(sheet) })),
  );
  if (!match) {
    throw new ProblemError('import_empty');
  }
  return {
    header: match.header,
    rows: match.candidate.rows.filter(row => row.number > match.header.number),
    otherSheets: otherMatches
      .filter(
        other => other.knownColumnCount > 0 && other.candidate.rows.length > 1,
      )
      .map(other => ({
        name: other.candidate.name,
        headerRow: other.header.number,
      })),
  };
}
