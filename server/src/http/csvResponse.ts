import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { Logger, StreamableFile } from '@nestjs/common';
import { type CsvSeparator, toSafeFileName } from '@spruceline/contract';
import { create as createContentDisposition } from 'content-disposition';
import { type Options, stringify } from 'csv-stringify/sync';
import { runBulkStep } from '../runBulkStep';
import { escapeSpreadsheetText } from './spreadsheetText';

export type CsvRow = (string | number | null)[];

interface CsvDownload {
  /** The file name without its extension. May contain users' text. */
  baseName: string;
  separator: CsvSeparator;
  header: string[];
  /** Consumed at the client's pace: hold no transaction open across a `yield`. */
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>;
}

const FORMAT_BY_SEPARATOR = {
  comma: { delimiter: ',', decimalMark: '.' },
  semicolon: { delimiter: ';', decimalMark: ',' },
};

/** A tick waits for one chunk at each of its database round trips. */
const ROWS_PER_CHUNK = 25;

const logger = new Logger('CsvResponse');

async function* generateChunks({
  separator,
  header,
  rows,
}: CsvDownload): AsyncGenerator<string> {
  const { delimiter, decimalMark } = FORMAT_BY_SEPARATOR[separator];
  const options: Options = {
    delimiter,
    record_delimiter: 'windows',
    quoted_match: /[,;\t\r\n]/,
    cast: {
      string: escapeSpreadsheetText,
      number: value => String(value).replace('.', decimalMark),
    },
  };
  yield stringify([header], { ...options, bom: true });
  const bufferedRows: CsvRow[] = [];
  for await (const row of rows) {
    bufferedRows.push(row);
    if (bufferedRows.length === ROWS_PER_CHUNK) {
      yield stringify(bufferedRows.splice(0), options);
      // Yields to other requests, and to a step of a PDF or an import.
      await runBulkStep(() => setImmediate());
    }
  }
  yield stringify(bufferedRows, options);
}

/** Returns a streamed CSV download for a controller to return. */
export function createCsvResponse(download: CsvDownload): StreamableFile {
  // An error destroys the stream, so the client gets a failed download, not a short file.
  const stream = Readable.from(generateChunks(download), {
    objectMode: false,
  }).on('error', error => logger.error(error.stack));
  return new StreamableFile(stream, {
    type: 'text/csv; charset=utf-8',
    disposition: createContentDisposition(
      toSafeFileName(download.baseName, 'csv'),
    ),
  });
}
