import { join } from 'node:path';
import { execaNode } from 'execa';
import pg from 'pg';
import { expect, inject, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '../../../dev/standIns/mailCatcher';
import { createSampleRecords } from '../routes/sampleRecords';
import { createApiClient } from '../support/apiClient';
import { createTestCompany, type TestUser } from '../support/companyFixture';
import { startDatabaseProxy } from '../support/databaseProxy';
import { joinFeed } from '../support/feedClient';
import { requireSuccess } from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Starts the production bundle with its output captured, and a company that calls it. */
async function startObservedProcess(environment: Record<string, string>) {
  const subprocess = execaNode(join(inject('buildDirectory'), 'main.mjs'), {
    nodeOptions: [
      '--import',
      new URL('connectionProbe.mjs', import.meta.url).href,
    ],
    env: {
      DATABASE_URL: server.databaseUrl,
      PORT: '0',
      SMTP_URL: '',
      NOMINATIM_URL: '',
      ...environment,
    },
    all: true,
    reject: false,
  });
  onTestFinished(() => void subprocess.kill('SIGKILL'));
  let output = '';
  subprocess.all.on('data', chunk => (output += chunk));
  await expect
    .poll(() => output, { timeout: 50_000 })
    .toContain('listening on');
  const url = output.match(/listening on (\S+)/)![1]!;
  const company = await createTestCompany(server);
  const connectUser = (user: TestUser) => ({
    ...user,
    ...createApiClient(url, user.accessToken),
  });
  return {
    url,
    company: {
      ...company,
      admin: connectUser(company.admin),
      cleanerA: connectUser(company.cleanerA),
    },
    async stopAndReadOutput() {
      subprocess.kill();
      return (await subprocess).all;
    },
  };
}

test('with default settings the server connects only to its database', async () => {
  const { url, company, stopAndReadOutput } = await startObservedProcess({});
  const { admin } = company;

  const { completedJobId } = await createSampleRecords(company);
  await requireSuccess(admin.get(`/jobs/${completedJobId}/report.pdf`));
  await requireSuccess(admin.post('/geocode/reverse', { lat: 1, lng: 1 }));
  await requireSuccess(
    createApiClient(url).post('/auth/code', { email: admin.email }),
  );

  const connections = new Set(
    (await stopAndReadOutput()).match(/^connect .*/gm),
  );
  expect([...connections]).toEqual([
    expect.stringMatching(`${new pg.Client(server.databaseUrl).port}$`),
  ]);
}, 120_000);

test('logs hold no token, code, password or access note', async () => {
  const mailCatcher = await startMailCatcher();
  const proxy = await startDatabaseProxy(server.databaseUrl);
  onTestFinished(() => mailCatcher.close());
  onTestFinished(proxy.close);
  const { url, company, stopAndReadOutput } = await startObservedProcess({
    DATABASE_URL: proxy.databaseUrl,
    SMTP_URL: mailCatcher.smtpUrl,
  });
  const { admin } = company;
  const password = 'correct horse battery';
  const accessNotes = 'Key safe 918273';
  mailCatcher.failDeliveries(1);
  await admin.post('/auth/code', { email: company.cleanerA.email });
  const code = (
    await mailCatcher.waitForMail(company.cleanerA.email)
  ).subject.slice(0, 6);
  await joinFeed(url, admin);

  async function sendSecrets() {
    const responses = [
      await admin.post('/auth/login', {
        email: company.cleanerA.email,
        code,
        newPassword: password,
        deviceId: 'a',
      }),
      await admin.patch(`/sites/${company.customerX.site.id}`, { accessNotes }),
    ];
    return responses.map(({ status }) => status);
  }
  expect(await sendSecrets()).toEqual([200, 200]);
  proxy.startOutage();
  expect(await sendSecrets()).toEqual([503, 503]);
  proxy.endOutage();

  const output = await stopAndReadOutput();
  expect(output).toContain('PATCH /sites/:id');
  expect(
    [admin.accessToken, code, password, accessNotes].filter(secret =>
      output.includes(secret),
    ),
  ).toEqual([]);
}, 120_000);
