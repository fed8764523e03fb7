import { afterAll, expect, test } from 'vitest';
import { startMailCatcher } from '../../../dev/standIns/mailCatcher';
import { createSmtpMailer } from '../../src/adapters/smtp';
import {
  createTestCompany,
  type TestCompany,
  type TestUser,
} from '../support/companyFixture';
import {
  completeJob,
  createCompletedJob,
  createStartedJob,
  requireSuccess,
  tickTask,
  uploadImage,
} from '../support/jobFixture';
import { readPdf } from '../support/readPdf';
import { startTestServer } from '../support/testServer';

const catcher = await startMailCatcher();
afterAll(catcher.close);
const server = await startTestServer({
  mailer: createSmtpMailer({
    smtpUrl: catcher.smtpUrl,
    mailFrom: 'reports@example.com',
  }),
});

async function createSubscribedCompany(language = 'en') {
  const company = await createTestCompany(server);
  await requireSuccess(
    company.customerX.user.patch('/auth/me', { mailReports: true, language }),
  );
  return { company, contact: company.customerX.user };
}

async function completeWithoutSignature(
  company: TestCompany,
  customer = company.customerX,
) {
  const job = await createStartedJob(company, { customer });
  await requireSuccess(tickTask(company.cleanerA, job));
  return requireSuccess(
    completeJob(company.cleanerA, job, { skipReason: 'Nobody on site' }),
  );
}

/** The queues run in order, so a later report's arrival proves that earlier work has ended. */
async function listMailAfterQueuesDrain(user: TestUser) {
  const { company, contact } = await createSubscribedCompany();
  await completeWithoutSignature(company);
  await catcher.waitForMail(contact.email);
  return catcher.mails.filter(mail => mail.to === user.email);
}

test("a contact who chose it is mailed the report under the firm's name", async () => {
  const { company, contact } = await createSubscribedCompany();

  const job = await completeWithoutSignature(company);

  expect(await catcher.waitForMail(contact.email)).toMatchObject({
    senderName: 'Clearview Cleaning',
    subject: expect.stringContaining('Cleaning report: Harbour House'),
    text: expect.stringContaining(`/app/jobs/${job.id}`),
    attachments: [
      {
        filename: `${job.date} Harbour House.pdf`,
        contentType: 'application/pdf',
      },
    ],
  });
});

test("the mail and its PDF are in the contact's language", async () => {
  const { company, contact } = await createSubscribedCompany('de');

  await completeWithoutSignature(company);

  const { subject, attachments } = await catcher.waitForMail(contact.email);
  expect(subject).toContain('Reinigungsbericht');
  expect((await readPdf(attachments[0]!.content)).text).toContain(
    'Seite 1 von 1',
  );
});

test('the mail waits for the signature image', async () => {
  const { company, contact } = await createSubscribedCompany();
  const job = await createCompletedJob(company);
  expect(await listMailAfterQueuesDrain(contact)).toEqual([]);

  await requireSuccess(
    uploadImage(company.cleanerA, 'signature', job.signatureId!),
  );

  const { attachments } = await catcher.waitForMail(contact.email);
  expect((await readPdf(attachments[0]!.content)).imageCount).toBe(1);
});

test('the mail is sent without a signature image that is a day overdue', async () => {
  const { company, contact } = await createSubscribedCompany();
  const job = await createCompletedJob(company);

  await server.queryAsSystem(
    `UPDATE jobs SET finish_received_at = now() - interval '25 hours' WHERE id = $1`,
    [job.id],
  );

  const { attachments } = await catcher.waitForMail(contact.email);
  expect((await readPdf(attachments[0]!.content)).text).toContain(
    'Image on its way',
  );
});

test('a repeated completion sends one mail', async () => {
  const { company, contact } = await createSubscribedCompany();
  const job = await completeWithoutSignature(company);

  await requireSuccess(
    completeJob(company.cleanerA, job, { skipReason: 'Nobody on site' }),
  );

  expect(await listMailAfterQueuesDrain(contact)).toHaveLength(1);
});

test('a delivery that the mail server defers is retried', async () => {
  const { company, contact } = await createSubscribedCompany();
  catcher.failDeliveries(1);

  await completeWithoutSignature(company);

  expect((await catcher.waitForMail(contact.email)).attachments).toHaveLength(
    1,
  );
});

test("neither a contact who did not choose it nor another customer's contact is mailed", async () => {
  const { company, contact } = await createSubscribedCompany();

  await completeWithoutSignature(company, company.customerY);

  expect(await listMailAfterQueuesDrain(company.customerY.user)).toEqual([]);
  expect(await listMailAfterQueuesDrain(contact)).toEqual([]);
});

test('a deactivated contact is not mailed', async () => {
  const { company, contact } = await createSubscribedCompany();
  await requireSuccess(
    company.admin.patch(`/users/${contact.id}`, { active: false }),
  );

  await completeWithoutSignature(company);

  expect(await listMailAfterQueuesDrain(contact)).toEqual([]);
});
