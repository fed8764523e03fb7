import { Logger } from '@nestjs/common';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { ExportService } from '../../src/features/customers/export/ExportService';
import { createCsvResponse } from '../../src/http/csvResponse';
import { createAdmin } from '../customers/support';
import { startTestServer } from '../support/testServer';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

const server = await startTestServer();
const admin = await createAdmin(server);

afterEach(() => vi.restoreAllMocks());

/** Downloads an export whose row source fails after `rowCount` rows. */
function startDownload(encoding: string, rowCount: number) {
  const onSourceClosed = vi.fn();
  async function* generateRows() {
    try {
      for (let index = 0; index < rowCount; index += 1) {
        yield [randomUUID()];
      }
      await setImmediate();
      throw new Error('Query failed');
    } finally {
      onSourceClosed();
    }
  }
  vi.spyOn(server.app.get(ExportService), 'exportCustomers').mockResolvedValue(
    createCsvResponse({
      baseName: 'Customers',
      separator: 'comma',
      header: ['ID'],
      rows: generateRows(),
    }),
  );
  const logError = vi.spyOn(Logger.prototype, 'error').mockReturnValue();
  const response = fetch(`${server.url}/customers/export.csv`, {
    headers: {
      authorization: `Bearer ${admin.accessToken}`,
      'accept-encoding': encoding,
    },
  });
  return { response, onSourceClosed, logError };
}

describe.each(['identity', 'gzip'])('with %s encoding', encoding => {
  test.each([0, 5000])(
    'an error after %d rows fails the download and is logged',
    async rowCount => {
      const { response, logError } = startDownload(encoding, rowCount);

      await expect(
        response.then(download => download.text()),
      ).rejects.toThrow();
      expect(logError).toHaveBeenCalledWith(
        expect.stringContaining('Query failed'),
      );
    },
  );

  test('a cancelled download closes the row source and logs no error', async () => {
    const { response, onSourceClosed, logError } = startDownload(
      encoding,
      Infinity,
    );

    await (await response).body!.cancel();

    await vi.waitFor(() => expect(onSourceClosed).toHaveBeenCalled(), 10_000);
    expect(logError).not.toHaveBeenCalled();
  });
});
