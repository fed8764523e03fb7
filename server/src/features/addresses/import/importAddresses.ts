import { CsvError } from 'csv-parse';
import { SYSTEM_ACTOR } from '../../../db/Actor';
import type { Database } from '../../../db/Database';
import { ConfigurationError } from '../../../settings';
import { type AddressPoint, saveAddresses } from '../addressTable';
import { readAddressRows } from './readAddressRows';

const BATCH_SIZE = 5000;

interface ImportOptions {
  path: string;
  countryCode: string;
  onProgress(importedCount: number): void;
}

export interface ImportSummary {
  importedCount: number;
  skippedByReason: Map<string, { firstRowNumber: number; rowCount: number }>;
}

/**
 * Commits each batch, because one long transaction would slow down a running
 * server. Importing a file again has no further effect, so a failed run is repeated.
 */
export async function importAddresses(
  database: Database,
  { path, countryCode, onProgress }: ImportOptions,
): Promise<ImportSummary> {
  const summary: ImportSummary = {
    importedCount: 0,
    skippedByReason: new Map(),
  };
  const batch: AddressPoint[] = [];

  async function saveBatch(): Promise<void> {
    await database.runAs(SYSTEM_ACTOR, transaction =>
      saveAddresses(transaction, batch),
    );
    summary.importedCount += batch.length;
    batch.length = 0;
    onProgress(summary.importedCount);
  }

  try {
    for await (const row of readAddressRows(path, countryCode)) {
      if ('reason' in row) {
        const { firstRowNumber = row.rowNumber, rowCount = 0 } =
          summary.skippedByReason.get(row.reason) ?? {};
        summary.skippedByReason.set(row.reason, {
          firstRowNumber,
          rowCount: rowCount + 1,
        });
      } else if (batch.push(row) === BATCH_SIZE) {
        await saveBatch();
      }
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new ConfigurationError(
          `${error.message}. ${summary.importedCount} addresses were imported before it. Correct the file and run the command again.`,
        )
      : error;
  }
  if (batch.length > 0) {
    await saveBatch();
  }
  return summary;
}
