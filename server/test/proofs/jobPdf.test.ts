import { addDays } from '@spruceline/contract';
import { range } from 'es-toolkit';
import { expect, inject, onTestFinished, test } from 'vitest';
import { PdfRenderer } from '../../src/features/proofs/PdfRenderer';
import { readJobProof } from '../../src/features/proofs/proofReads';
import { changeAllTasks, createTaskPlan } from '../feed/largeJob';
import { createTestCompany, type TestUser } from '../support/companyFixture';
import {
  completeJob,
  createCompletedJob,
  createStartedJob,
  planJob,
  reportIrregularity,
  requireSuccess,
  startJob,
  tickTask,
  uploadImage,
} from '../support/jobFixture';
import { readPdf } from '../support/readPdf';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, cleanerB } = company;
const contact = company.customerX.user;

async function getPdf(user: TestUser, job: { id: string }, query = '') {
  const response = await user.get(`/jobs/${job.id}/report.pdf${query}`);
  expect(response.headers.get('content-type')).toBe('application/pdf');
  return readPdf(response.bytes);
}

test("begins with the firm's name and ends with the product's mark and the page number", async () => {
  const { text } = await getPdf(contact, await createCompletedJob(company));

  expect(text).toMatch(
    /^Clearview Cleaning .* Alder & Finch .* Spruceline .* Page 1 of 1$/,
  );
});

test('shows company time, with the date of an entry made after midnight', async () => {
  const job = await planJob(company, { date: '2026-01-31' });
  await startJob(cleanerA, job, { at: '2026-01-31T21:30:00Z' });
  await tickTask(cleanerA, job, 0, { at: '2026-01-31T22:15:00Z' });
  await completeJob(cleanerA, job, { at: '2026-02-01T00:00:00Z' });

  const { text } = await getPdf(contact, job);

  expect(text).toContain(
    'Started 22:30 Finished 1 Feb 2026, 01:00 Duration 2 h 30 min',
  );
  expect(text).toMatch(
    /Wipe worktops Ana · 12 Quay Street .* 23:15 Empty bins/,
  );
});

test('lists a task that was not done with its reason', async () => {
  const job = await createStartedJob(company);
  await tickTask(cleanerA, job, 0);
  await tickTask(cleanerA, job, 1, {
    done: false,
    notDoneReason: 'Room in use',
  });
  await completeJob(cleanerA, job);

  expect((await getPdf(contact, job)).text).toContain(
    'Empty bins Not done · Room in use',
  );
});

test('says why the signature was skipped', async () => {
  const job = await createStartedJob(company);
  await tickTask(cleanerA, job);
  await completeJob(cleanerA, job, { skipReason: 'Nobody on site' });

  expect((await getPdf(contact, job)).text).toContain(
    'Finished without a signature: Nobody on site',
  );
});

test('embeds the photo and the signature', async () => {
  const job = await createCompletedJob(company);
  const irregularity = await requireSuccess(
    reportIrregularity(cleanerA, job, { hasPhoto: true }),
  );
  await uploadImage(cleanerA, 'photo', irregularity.id);
  await uploadImage(cleanerA, 'signature', job.signatureId!);

  expect((await getPdf(contact, job)).imageCount).toBe(2);
});

test('marks an image that has not arrived', async () => {
  const { text } = await getPdf(contact, await createCompletedJob(company));

  expect(text).toContain('Image on its way Signed by Maya Okafor');
});

test("keeps a partner's late tick out of the signed part", async () => {
  const job = await createCompletedJob(company, {
    workerIds: [cleanerA.id, cleanerB.id],
  });
  await tickTask(cleanerB, job, 3, { at: job.startedAt! });

  const [signedPart, latePart] = (await getPdf(contact, job)).text.split(
    'Received after sign-off',
  );

  expect(signedPart).toMatch(/Tasks done 1 of 4 .* Mop floor Not done/);
  expect(latePart).toContain('Toilets: Mop floor Bruno');
});

test("has the customer's form for an admin too", async () => {
  const job = await createStartedJob(company, { note: 'Use the side door' });
  await tickTask(cleanerA, job, 0, { lat: 52.4, lng: 13.1 });
  await completeJob(cleanerA, job);

  const { text } = await getPdf(admin, job);

  expect(text).toContain('Ana · Away from the site');
  expect(text).not.toMatch(/Popescu|side door|Alarm code|52\.4/);
  expect(text).toBe((await getPdf(contact, job)).text);
});

test('is unchanged after the customer, the site and an area are edited', async () => {
  const otherCompany = await createTestCompany(server);
  const { admin, customerX } = otherCompany;
  const job = await createCompletedJob(otherCompany);
  const original = await getPdf(admin, job);

  await requireSuccess(
    admin.patch(`/customers/${customerX.id}`, { name: 'Birch Ltd' }),
  );
  await requireSuccess(
    admin.patch(`/sites/${customerX.site.id}`, {
      name: 'Annex',
      address: '1 New Road',
    }),
  );
  await requireSuccess(admin.delete(`/areas/${customerX.areas[0]!.id}`));

  expect(await getPdf(admin, job)).toEqual(original);
});

test.each([
  'Łukasz Żółć',
  'Ayşe Yılmaz',
  'Олена',
  'Nguyễn',
  'محمد',
  '王芳',
  '<b>A&B</b>',
  '{{name}} $t(page)',
])('prints %s', async label => {
  const job = await planJob(company, {
    tasks: createTaskPlan(company, 1, label),
  });

  expect((await getPdf(contact, job)).text).toContain(label);
});

test('prints a mark for a character that no font has', async () => {
  const job = await planJob(company, {
    tasks: createTaskPlan(company, 1, 'Mop 🧹 twice'),
  });

  expect((await getPdf(contact, job)).text).toContain('Mop □ twice');
});

test('prints all of a description with hundreds of lines', async () => {
  const job = await createStartedJob(company);
  await requireSuccess(
    reportIrregularity(cleanerA, job, {
      description: `${'x\n'.repeat(495)}last line`,
    }),
  );

  expect((await getPdf(contact, job)).text).toContain(
    `${'x '.repeat(495)}last line`,
  );
});

test('spreads a long job over numbered pages without losing a task', async () => {
  const job = await createStartedJob(company, {
    tasks: createTaskPlan(company, 75),
  });
  await changeAllTasks(cleanerA, job);

  const { pages, text } = await getPdf(contact, job);

  expect(text.match(/Wipe desk/g)).toHaveLength(75);
  expect(pages).toEqual(
    [1, 2, 3].map(pageNumber =>
      expect.stringMatching(`Wipe desk .* Page ${pageNumber} of 3$`),
    ),
  );
});

test('makes no claim about the tasks of a job with no report', async () => {
  const job = await planJob(company, { date: addDays(company.today, -3) });

  expect((await getPdf(contact, job)).text).toMatch(
    /No report received .* Mop floor Not recorded/,
  );
});

test.each([
  ['de', 'Reinigungsbericht'],
  ['es', 'Informe de limpieza'],
])('is translated for language=%s', async (language, title) => {
  const job = await createCompletedJob(company);

  expect((await getPdf(contact, job, `?language=${language}`)).text).toContain(
    title,
  );
});

test.each([
  ['another customer', company.customerY.user],
  ['an unassigned cleaner', cleanerB],
])('is 404 for %s', async (_name, user) => {
  const job = await createCompletedJob(company);

  expect((await user.get(`/jobs/${job.id}/report.pdf`)).status).toBe(404);
});

async function renderConcurrently(renderCount: number) {
  const renderer = new PdfRenderer({
    workerDirectory: inject('buildDirectory'),
  });
  onTestFinished(() => renderer.onApplicationShutdown());
  const job = await planJob(company);
  const proof = await server.database.readAs(admin.actor, transaction =>
    readJobProof(transaction, job.id, 'en'),
  );
  return Promise.all(range(renderCount).map(() => renderer.renderFile(proof)));
}

test('queues 50 renders behind the running one', async () => {
  expect(await renderConcurrently(51)).toHaveLength(51);
});

test('is refused with 429 while the render queue is full', async () => {
  const renders = renderConcurrently(52);

  await expect(renders).rejects.toMatchObject({ problem: { status: 429 } });
});
