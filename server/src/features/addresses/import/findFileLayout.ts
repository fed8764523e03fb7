import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import chardet from 'chardet';
import { mapValues } from 'es-toolkit';
import iconv from 'iconv-lite';
import { ConfigurationError } from '../../../settings';

const SAMPLE_BYTES = 256 * 1024;
const HEADER_SEARCH_LINE_COUNT = 20;
const DELIMITERS = [',', ';', '\t', '|'];

const COLUMN_NAMES = {
  lng: ['lon', 'lng', 'longitude'],
  lat: ['lat', 'latitude'],
  street: ['street'],
  number: ['number', 'housenumber'],
  postcode: ['postcode', 'postalcode', 'zip'],
  city: ['city'],
};

export type AddressColumn = keyof typeof COLUMN_NAMES;

export interface FileLayout {
  encoding: string;
  delimiter: string;
  headerLineNumber: number;
  /** -1 for an optional column that the file lacks. */
  columnIndexes: Record<AddressColumn, number>;
}

function findColumns(
  line: string,
  delimiter: string,
): FileLayout['columnIndexes'] | null {
  const cells = line
    .split(delimiter)
    .map(cell => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const indexes = mapValues(COLUMN_NAMES, names =>
    cells.findIndex(cell => names.includes(cell)),
  );
  return Math.min(indexes.lng, indexes.lat, indexes.street) >= 0
    ? indexes
    : null;
}

/** Chooses the header line and the delimiter together, by the required column names. */
export async function findFileLayout(path: string): Promise<FileLayout> {
  const sample = await buffer(
    createReadStream(path, { end: SAMPLE_BYTES }),
  ).catch((error: Error) => {
    throw new ConfigurationError(`Cannot read the file: ${error.message}`);
  });
  const detectedEncoding = chardet.detect(sample) ?? '';
  // An ASCII sample says nothing about the rest, and OpenAddresses writes UTF-8.
  const encoding = detectedEncoding === 'ASCII' ? 'UTF-8' : detectedEncoding;
  const text = iconv.encodingExists(encoding)
    ? iconv.decode(sample, encoding)
    : '';
  const lines = text.split(/\r\n|\n|\r/, HEADER_SEARCH_LINE_COUNT);
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columnIndexes = findColumns(line, delimiter);
      if (columnIndexes !== null) {
        return {
          encoding,
          delimiter,
          headerLineNumber: index + 1,
          columnIndexes,
        };
      }
    }
  }
  throw new ConfigurationError(
    'The file is not a CSV with the columns LON, LAT and STREET.',
  );
}
