import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { execaNode } from 'execa';
import iconv from 'iconv-lite';
import { afterAll, beforeEach, expect, inject, test, vi } from 'vitest';
import { importAddresses } from '../../src/features/addresses/import/importAddresses';
import { startTestServer } from '../support/testServer';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE';
const CSV = `${HEADER}\n13.35,52.551,7a,Müllerstraße,,Berlin,13353\n13.737,51.05,1,Schloßplatz,,Dresden,01067\n`;
const EXPECTED_ROWS = [
  { lat: 51.05, lng: 13.737, address: 'Schloßplatz 1, 01067 Dresden' },
  { lat: 52.551, lng: 13.35, address: 'Müllerstraße 7a, 13353 Berlin' },
];

const server = await startTestServer();
const directory = await mkdtemp(join(tmpdir(), 'spruceline-test-'));
const path = join(directory, 'addresses.csv');
afterAll(() => rm(directory, { recursive: true }));
beforeEach(() => server.queryAsSystem('DELETE FROM addresses'));

async function importContent(
  content: string | Uint8Array,
  onProgress = vi.fn(),
) {
  await writeFile(path, content);
  return importAddresses(server.database, {
    path,
    countryCode: 'de',
    onProgress,
  });
}

function listAddresses() {
  return server.queryAsSystem(
    'SELECT lat, lng, address FROM addresses ORDER BY lat',
  );
}

function runCommand(filePath: string) {
  return execaNode(
    join(inject('buildDirectory'), 'operator.mjs'),
    ['import-addresses', filePath],
    {
      env: { DATABASE_URL: server.databaseUrl },
      nodeOptions: [],
      reject: false,
    },
  );
}

test.each([
  ['a clean file', CSV],
  ['a byte-order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['Windows-1252', iconv.encode(CSV, 'windows-1252')],
  ['UTF-16 with tabs', iconv.encode(CSV.replaceAll(',', '\t'), 'utf-16')],
  [
    'semicolons and decimal commas',
    `sep=;\n${CSV.replaceAll(',', ';').replaceAll('.', ',')}`,
  ],
  [
    'a title and blank rows',
    `Addresses\n\n${CSV.replace(HEADER, HEADER.toLowerCase())},,,,,,\n\n`,
  ],
])('%s gives the same addresses', async (_name, content) => {
  const { skippedByReason } = await importContent(content);

  expect(skippedByReason.size).toBe(0);
  expect(await listAddresses()).toEqual(EXPECTED_ROWS);
});

test('importing a file again adds nothing', async () => {
  await importContent(CSV);
  await importContent(CSV);

  expect(await listAddresses()).toEqual(EXPECTED_ROWS);
});

test('a large file reports progress and keeps an umlaut that follows an ASCII start', async () => {
  const lines = range(10_000).map(
    index =>
      `10,${40 + index / 10_000},${index},Long Street,,Springfield,10115`,
  );
  const onProgress = vi.fn();

  await importContent(
    [HEADER, ...lines, CSV.split('\n')[1]].join('\n'),
    onProgress,
  );

  expect(onProgress.mock.calls.flat()).toEqual([5000, 10_000, 10_001]);
  expect((await listAddresses()).at(-1)).toEqual(EXPECTED_ROWS[1]);
});

test('a file without the required columns is refused', async () => {
  await expect(importContent('name,phone\nAna,555')).rejects.toThrow(
    'LON, LAT and STREET',
  );
});

test('an unclosed quotation mark is refused', async () => {
  await expect(
    importContent(`${CSV}13,52,1,"Open Street,,Berlin,10115\n`),
  ).rejects.toThrow('Quote Not Closed');
});

test('the command prints the imported and the skipped rows', async () => {
  await writeFile(
    path,
    `${CSV}390000,5820000,1,Projected Street,,,\n13,52,1,,,,\n`,
  );

  expect((await runCommand(path)).stdout.split('\n')).toEqual([
    'Skipped: 1 (first in row 4): LON or LAT is not a coordinate in degrees',
    'Skipped: 1 (first in row 5): STREET is empty',
    'Imported: 2',
  ]);
});

test('the command fails with one line for a missing file', async () => {
  expect(await runCommand(join(directory, 'missing.csv'))).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^error: Cannot read the file: .*$/),
  });
});
