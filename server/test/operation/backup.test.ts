import { randomBytes } from 'node:crypto';
import { execa } from 'execa';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { queryServer } from '../../../dev/database/postgresServer';
import { createSampleRecords } from '../routes/sampleRecords';
import { createApiClient } from '../support/apiClient';
import { createTestCompany } from '../support/companyFixture';
import { createEmptyDatabase } from '../support/emptyDatabase';
import { createTick } from '../support/jobFixture';
import { readPdf } from '../support/readPdf';
import { startProductionProcess } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const records = await createSampleRecords(company);

/** Resolves to the URL of an empty database whose login owns it and is no superuser. */
async function createDatabaseOfPlainOwner() {
  const [login] = await queryServer(
    'SELECT rolsuper FROM pg_roles WHERE rolname = current_user',
  );
  if (!login!.rolsuper) {
    return createEmptyDatabase();
  }
  const user = `spruceline_test_${randomBytes(6).toString('hex')}`;
  const password = randomBytes(12).toString('hex');
  await queryServer(`CREATE ROLE ${user} LOGIN PASSWORD '${password}'`);
  onTestFinished(async () => void (await queryServer(`DROP ROLE ${user}`)));
  const { host, port, database } = new pg.Client(await createEmptyDatabase());
  await queryServer(`ALTER DATABASE ${database} OWNER TO ${user}`);
  return `postgres:///${database}?${new URLSearchParams({ host, port: String(port), user, password })}`;
}

async function readState(url: string, databaseUrl: string) {
  const admin = createApiClient(url, company.admin.accessToken);
  const otherCustomer = createApiClient(
    url,
    company.customerY.user.accessToken,
  );
  const jobPath = `/jobs/${records.completedJobId}`;
  return {
    job: (await admin.get(jobPath)).body,
    pdf: await readPdf((await admin.get(`${jobPath}/report.pdf`)).bytes),
    image: (await admin.get(`/images/${records.imageId}`)).bytes,
    feed: (await admin.get('/feed')).body,
    otherCustomerStatus: (await otherCustomer.get(jobPath)).status,
    policies: await queryServer(
      'SELECT tablename, policyname, cmd FROM pg_policies ORDER BY 1, 2',
      [],
      new pg.Client(databaseUrl).database,
    ),
  };
}

async function startProcess(databaseUrl: string) {
  const serverProcess = await startProductionProcess(databaseUrl);
  onTestFinished(() => serverProcess.stop());
  return serverProcess.url;
}

test('a plain owner migrates an empty database', async () => {
  const url = await startProcess(await createDatabaseOfPlainOwner());

  expect((await createApiClient(url).get('/health')).status).toBe(200);
});

test('a dump restored by a plain owner serves the same data and accepts writes', async () => {
  const restoredUrl = await createDatabaseOfPlainOwner();

  await execa('pg_dump', ['--format=custom', server.databaseUrl], {
    encoding: 'buffer',
  }).pipe('pg_restore', ['--no-owner', '--dbname', restoredUrl]);
  const url = await startProcess(restoredUrl);

  const restoredState = await readState(url, restoredUrl);
  expect(restoredState).toEqual(
    await readState(server.url, server.databaseUrl),
  );
  expect(restoredState).toMatchObject({
    job: { status: 'completed' },
    otherCustomerStatus: 404,
  });
  const tick = await createApiClient(url, company.cleanerA.accessToken).patch(
    `/jobs/${records.runningJobId}/task-entries`,
    { changes: [createTick({ id: records.taskId })] },
  );
  expect(tick.body).toMatchObject({ refused: [], tasks: [{ done: true }] });
}, 120_000);
