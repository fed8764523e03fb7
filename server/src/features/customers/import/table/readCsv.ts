import { LIMITS, MAX_IMPORT_COLUMNS } from '@spruceline/contract';
import chardet from 'chardet';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { ProblemError } from '../../../../http/ProblemError';
import { HEADER_SEARCH_ROW_COUNT, rankHeaders } from './findHeader';
import type { SheetRow, Table } from './Table';

// The first wins a tie, and a tab is the least likely to occur within a cell.
const DELIMITERS = ['\t', ';', ',', '|'];

// Blank rows do not count toward the row limit, but they take time to parse.
const MAX_RECORD_COUNT = 10 * LIMITS.importRows;

const SAMPLE_LENGTH = 100_000;

// PDF, markup or JSON.
const OTHER_FORMAT = /^\s*(?:%PDF|<[?!a-z]|\{|\[\s*[{"[])/i;

function parseRows(text: string, options: Options): SheetRow[] {
  const rows: SheetRow[] = [];
  let recordCount = 0;
  parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_empty_lines: true,
    ltrim: true,
    on_record: (cells, { empty_lines }) => {
      recordCount += 1;
      if (cells.some(cell => cell.trim() !== '')) {
        rows.push({
          number: recordCount + empty_lines,
          cells: cells.map(cell => cell.trim()),
        });
      }
      if (
        rows.length > LIMITS.importRows + HEADER_SEARCH_ROW_COUNT ||
        recordCount > MAX_RECORD_COUNT
      ) {
        throw new ProblemError('import_too_many_rows');
      }
      return null;
    },
  });
  return rows;
}

function parseFirstRows(text: string, delimiter: string): SheetRow[] {
  const rows = parseRows(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    relax_quotes: true,
    skip_records_with_error: true,
    to_line: 2 * HEADER_SEARCH_ROW_COUNT,
  });
  return rows.map(row => ({
    ...row,
    cells: row.cells.slice(0, MAX_IMPORT_COLUMNS + 1),
  }));
}

function createQuoteError(location: string): ProblemError {
  return new ProblemError('import_unclosed_quote', {
    detail: `A cell ${location} opens a quotation mark that is never closed.`,
  });
}

/** Accepts typed text such as `"The Mill" Ltd`, but no stray quotation mark that joins rows. */
function parseTypedRows(text: string, delimiter: string): SheetRow[] {
  let hasOpenQuote = false;
  const rows = parseRows(text, {
    delimiter,
    relax_quotes: true,
    skip_records_with_error: true,
    on_skip: () => {
      hasOpenQuote = true;
      return undefined;
    },
  });
  const joinedRow = rows.find(row =>
    row.cells.some(cell => /^".*[\r\n]/.test(cell)),
  );
  if (joinedRow) {
    throw createQuoteError(`in row ${joinedRow.number}`);
  }
  if (hasOpenQuote) {
    throw createQuoteError(`after row ${rows.at(-1)?.number ?? 0}`);
  }
  return rows;
}

function parseAllRows(text: string, delimiter: string): SheetRow[] {
  try {
    return parseRows(text, { delimiter, rtrim: true });
  } catch (error) {
    if (error instanceof CsvError) {
      return parseTypedRows(text, delimiter);
    }
    throw error;
  }
}

export function readCsv(bytes: Buffer): Table {
  // chardet is slow, so it gets a sample that includes the first byte outside ASCII.
  const sampleStart = Math.max(
    0,
    bytes.findIndex(byte => byte > 0x7f) - SAMPLE_LENGTH / 2,
  );
  const encoding =
    chardet.detect(bytes.subarray(sampleStart, sampleStart + SAMPLE_LENGTH)) ??
    '';
  if (!iconv.encodingExists(encoding)) {
    throw new ProblemError('import_not_a_table');
  }
  const text = iconv.decode(bytes, encoding);
  if (OTHER_FORMAT.test(text)) {
    throw new ProblemError('import_not_a_table');
  }
  const [match] = rankHeaders(
    DELIMITERS.map(delimiter => ({
      delimiter,
      rows: parseFirstRows(text, delimiter),
    })),
  );
  if (!match) {
    throw new ProblemError('import_empty');
  }
  const { header, candidate, knownColumnCount } = match;
  // Below a recognised header, a NUL character is the fault of one row.
  const isBinary = (knownColumnCount > 0 ? header.cells.join() : text).includes(
    '\0',
  );
  if (isBinary) {
    throw new ProblemError('import_not_a_table');
  }
  const rows = parseAllRows(text, candidate.delimiter).filter(
    row => row.number > header.number,
  );
  return { header, rows, otherSheets: [] };
}
