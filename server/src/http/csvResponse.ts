import { pipeline } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { Logger, StreamableFile } from '@nestjs/common';
import { type CsvSeparator, toSafeFileName } from '@spruceline/contract';
import { create as createContentDisposition } from 'content-disposition';
import { stringify } from 'csv-stringify';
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

const ROWS_PER_TURN = 25;

const logger = new Logger('CsvResponse');

/** Lets the event loop serve other requests while a long export is formatted. */
async function* interleaveRows(
  rows: CsvDownload['rows'],
): AsyncGenerator<CsvRow> {
  let rowCount = 0;
  for await (const row of rows) {
    yield row;
    rowCount += 1;
    if (rowCount % ROWS_PER_TURN === 0) {
      await setImmediate();
    }
  }
}

/** Returns a streamed CSV download for a controller to return. */
export function createCsvResponse({
  baseName,
  separator,
  header,
  rows,
}: CsvDownload): StreamableFile {
  const { delimiter, decimalMark } = FORMAT_BY_SEPARATOR[separator];
  const csvStream = stringify({
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    quoted_match: /[,;\t\r\n]/,
    cast: {
      string: escapeSpreadsheetText,
      number: value => String(value).replace('.', decimalMark),
    },
  });
  csvStream.write(header);
  // An error destroys `csvStream`, so the client gets a failed download, not a short file.
  pipeline(interleaveRows(rows), csvStream, error => {
    if (error && error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      logger.error(error.stack);
    }
  });
  return new StreamableFile(csvStream, {
    type: 'text/csv; charset=utf-8',
    disposition: createContentDisposition(toSafeFileName(baseName, 'csv')),
  });
}
