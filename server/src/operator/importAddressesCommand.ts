import type { Command } from 'commander';
import * as z from 'zod';
import { importAddresses } from '../features/addresses/import/importAddresses';
import { ConfigurationError } from '../settings';
import { createOptionParser } from './createOptionParser';
import { runWithDatabase } from './runWithDatabase';

const PROGRESS_INTERVAL_ROWS = 50_000;

const countryCodeSchema = z
  .string()
  .toLowerCase()
  .regex(/^[a-z]{2}$/, 'Must be a two-letter country code');

function printProgress(importedCount: number): void {
  if (importedCount % PROGRESS_INTERVAL_ROWS === 0) {
    console.error(`${importedCount} addresses so far`);
  }
}

async function runCommand(
  path: string,
  { country }: { country: string },
): Promise<void> {
  const { importedCount, skippedByReason } = await runWithDatabase(database =>
    importAddresses(database, {
      path,
      countryCode: country,
      onProgress: printProgress,
    }),
  );
  for (const [reason, { rowCount, firstRowNumber }] of skippedByReason) {
    console.log(
      `Skipped: ${rowCount} (first in row ${firstRowNumber}): ${reason}`,
    );
  }
  if (importedCount === 0) {
    throw new ConfigurationError('The file holds no address.');
  }
  console.log(`Imported: ${importedCount}`);
}

export function registerImportAddresses(program: Command): void {
  program
    .command('import-addresses')
    .description('load the street addresses that entries are matched to')
    .argument(
      '<file>',
      'a CSV with LON, LAT, STREET and optionally NUMBER, POSTCODE, CITY',
    )
    .option(
      '--country <code>',
      'the country whose order of street, number and postcode is used',
      createOptionParser(countryCodeSchema),
      'us',
    )
    .action(runCommand);
}
