import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '@spruceline/contract';
import { parseCsv, workJob } from '../../server/test/reports/reportFixture';
import { expect, test } from '../support/fixtures';

test('10. Two completed 90-minute jobs by Cleaner A', async ({
  company,
  openApp,
}) => {
  for (const hoursAgo of [4, 2]) {
    const startedAt = new Date(Date.now() - hoursAgo * HOUR_MS).toISOString();
    await workJob(company, 90, { date: company.today, startedAt });
  }
  const page = await openApp(company.admin);

  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(
    page.getByRole('button', { name: /^Ana Popescu/ }),
  ).toContainText('180 min');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Totals/ }).click();

  const rows = parseCsv(await readFile(await (await download).path()));
  expect(rows[0]).toMatchObject({ Name: 'Ana Popescu', Minutes: '180' });
});
