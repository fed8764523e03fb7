import { afterAll, expect, test } from 'vitest';
import { startMailCatcher } from '../../../dev/standIns/mailCatcher';
import { createSmtpMailer } from '../../src/adapters/smtp';
import { createTestCompany, createTestUser } from '../support/companyFixture';
import {
  createCompletedJob,
  planJob,
  reportIrregularity,
} from '../support/jobFixture';
import { readJobEvents } from '../support/readJobEvents';
import { startTestServer } from '../support/testServer';

const mailCatcher = await startMailCatcher();
afterAll(() => mailCatcher.close());
const server = await startTestServer({
  mailer: createSmtpMailer({
    smtpUrl: mailCatcher.smtpUrl,
    mailFrom: 'no-reply@example.com',
  }),
});
const company = await createTestCompany(server);
const { admin, cleanerA, customerX } = company;
const resolution = { resolved: true, resolutionNote: 'Tap replaced' };

test('an irregularity is accepted on a cancelled job', async () => {
  const job = await planJob(company);
  await admin.post(`/jobs/${job.id}/cancel`);

  expect((await reportIrregularity(cleanerA, job)).status).toBe(201);
});

test.each(['', 'x'.repeat(1001)])(
  'a description outside 1 to 1,000 characters is refused (%#)',
  async description => {
    const { body } = await reportIrregularity(
      cleanerA,
      await planJob(company),
      { description },
    );

    expect(body.errors).toMatchObject([{ field: 'description' }]);
  },
);

test("resolving on a completed job sends the customer the admin's note once", async () => {
  const job = await createCompletedJob(company);
  const { body } = await reportIrregularity(cleanerA, job);

  await admin.patch(`/irregularities/${body.id}`, resolution);
  await admin.patch(`/irregularities/${body.id}`, resolution);

  expect(
    (await readJobEvents(server, customerX.user, job)).slice(-2),
  ).toMatchObject([
    { type: 'irregularity_created' },
    { type: 'irregularity_resolved', irregularity: resolution },
  ]);
});

test('a cleaner cannot resolve', async () => {
  const { body } = await reportIrregularity(cleanerA, await planJob(company));

  expect(
    (await cleanerA.patch(`/irregularities/${body.id}`, resolution)).status,
  ).toBe(403);
});

test('the list is filtered and paged newest first', async () => {
  const job = await planJob(company);
  for (const [index, severity] of (
    ['low', 'medium', 'low', 'low'] as const
  ).entries()) {
    await reportIrregularity(cleanerA, job, {
      severity,
      description: `No. ${index}`,
      at: `2026-06-01T1${index}:00:00Z`,
    });
  }
  const path = `/irregularities?jobId=${job.id}&resolved=false&severity=low&limit=2`;

  const { body: firstPage } = await customerX.user.get(path);
  const { body: lastPage } = await customerX.user.get(
    `${path}&cursor=${firstPage.nextCursor}`,
  );

  expect(firstPage.items).toMatchObject([
    { description: 'No. 3' },
    { description: 'No. 2' },
  ]);
  expect(lastPage).toMatchObject({
    items: [{ description: 'No. 0' }],
    nextCursor: null,
  });
});

test('only a high severity is mailed, to each admin', async () => {
  const secondAdmin = await createTestUser(server, {
    companyId: company.id,
    role: 'admin',
    name: 'Jonas Weber',
  });
  const job = await planJob(company);

  await reportIrregularity(cleanerA, job, { severity: 'medium' });
  await reportIrregularity(cleanerA, job, {
    severity: 'high',
    description: 'Water on the <b>floor</b>',
  });

  for (const { email } of [admin, secondAdmin]) {
    expect(await mailCatcher.waitForMail(email)).toMatchObject({
      senderName: 'Clearview Cleaning',
      subject: 'High-severity irregularity at Harbour House',
      html: expect.stringContaining('Water on the &lt;b&gt;floor'),
    });
  }
  expect(mailCatcher.mails).toHaveLength(2);
});
