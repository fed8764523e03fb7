import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createTextSchema, LIMITS } from '@spruceline/contract';
import { parse } from 'csv-parse';
import { mapValues, noop } from 'es-toolkit';
import iconv from 'iconv-lite';
import type { AddressPoint } from '../addressTable';
import { formatAddress } from '../formatAddress';
import { type AddressColumn, findFileLayout } from './findFileLayout';

/** Stops an unclosed quotation mark from buffering the rest of the file. */
const MAX_RECORD_BYTES = 64 * 1024;

const addressSchema = createTextSchema(LIMITS.addressLength);

export interface SkippedRow {
  rowNumber: number;
  reason: string;
}

/** Accepts a decimal comma: a coordinate never has a thousands separator. */
function parseDegrees(text: string, limit: number): number | null {
  const degrees = Number(text.replace(',', '.').replace('\u2212', '-'));
  return text !== '' && Math.abs(degrees) <= limit ? degrees : null;
}

function parseRow(
  values: Record<AddressColumn, string>,
  rowNumber: number,
  countryCode: string,
): AddressPoint | SkippedRow {
  const lat = parseDegrees(values.lat, 90);
  const lng = parseDegrees(values.lng, 180);
  if (lat === null || lng === null) {
    return { rowNumber, reason: 'LON or LAT is not a coordinate in degrees' };
  }
  if (values.street === '') {
    return { rowNumber, reason: 'STREET is empty' };
  }
  const address = formatAddress(values, countryCode)
    .replace(/\s+/g, ' ')
    .normalize();
  if (address.includes('\uFFFD') || !addressSchema.safeParse(address).success) {
    return {
      rowNumber,
      reason:
        'the address is too long or not valid text; save the file as UTF-8',
    };
  }
  return { lat, lng, address };
}

/** Streams the rows of an OpenAddresses-style CSV. Blank rows are left out. */
export async function* readAddressRows(
  path: string,
  countryCode: string,
): AsyncGenerator<AddressPoint | SkippedRow> {
  const { encoding, delimiter, headerLineNumber, columnIndexes } =
    await findFileLayout(path);
  const parser = parse({
    delimiter,
    from_line: headerLineNumber + 1,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_RECORD_BYTES,
  });
  // An error destroys `parser`, which makes the loop below throw it.
  pipeline(createReadStream(path), iconv.decodeStream(encoding), parser, noop);
  let rowNumber = headerLineNumber;
  for await (const cells of parser as AsyncIterable<string[]>) {
    rowNumber += 1;
    if (cells.some(cell => cell !== '')) {
      const values = mapValues(
        columnIndexes,
        index => cells[index]?.trim() ?? '',
      );
      yield parseRow(values, rowNumber, countryCode);
    }
  }
}
