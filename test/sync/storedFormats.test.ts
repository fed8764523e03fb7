import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { createTestCompany } from '../../server/test/support/companyFixture';
import {
  getJob,
  planJob,
  reportIrregularity,
} from '../../server/test/support/jobFixture';
import { startTestServer } from '../../server/test/support/testServer';
import { createMemoryDevice } from '../support/createMemoryDevice';
import { TestPhone } from '../support/TestPhone';

const server = await startTestServer();

/** Starts an offline phone on the fixture, whose placeholders get a new company's values. */
async function openStoredPhone(fileName: string) {
  const company = await createTestCompany(server);
  const phone = await TestPhone.create(
    server.url,
    createMemoryDevice({ isOnline: false }),
  );
  onTestFinished(() => phone.close());
  const values = {
    SERVER_URL: phone.network.url,
    ACCESS_TOKEN: company.cleanerA.accessToken,
    USER_ID: company.cleanerA.id,
    COMPANY_ID: company.id,
    SIGNED_JOB_ID: randomUUID(),
    CANCELLED_JOB_ID: randomUUID(),
  };
  const text = readFileSync(
    new URL(`fixtures/${fileName}`, import.meta.url),
    'utf8',
  ).replace(
    new RegExp(Object.keys(values).join('|'), 'g'),
    placeholder => values[placeholder],
  );
  for (const [storeName, entries] of Object.entries(JSON.parse(text))) {
    phone.device.contents[storeName] = new Map(Object.entries(entries));
  }
  await phone.restart();
  return {
    company,
    phone,
    jobId: values.SIGNED_JOB_ID,
    cancelledJobId: values.CANCELLED_JOB_ID,
  };
}

test('a phone store of format 1 opens whole', async () => {
  const { phone, jobId, cancelledJobId } =
    await openStoredPhone('phoneStoreV1.json');
  const { drafts, problemReports, queryClient } = phone.context;

  expect(queryClient.getQueryData(['jobs', 'schedule'])).toHaveLength(2);
  expect(phone.getJob(jobId)).toMatchObject({
    status: 'completed',
    syncState: 'pending',
    accessNotes: 'Alarm code 4711',
    tasks: [{ done: true }, { done: true }, { notDoneReason: 'Room in use' }],
    irregularities: [{ hasPhoto: true }, { hasPhoto: false }],
    signature: { signerName: 'Maya Okafor' },
  });
  expect(phone.getJob(cancelledJobId)!.syncState).toBe('failed');
  expect(problemReports.getItems()).toMatchObject([{ code: 'job_cancelled' }]);
  expect(phone.uploads).toMatchObject([{ kind: 'photo', tries: 0 }]);
  expect(drafts.read(`irregularity:${jobId}`)).toMatchObject({
    description: 'No paper towels',
  });
});

test('the server accepts the unsent work of a phone store of format 1', async () => {
  const {
    company,
    phone,
    jobId: id,
  } = await openStoredPhone('phoneStoreV1.json');
  const areaId = company.customerX.areas[0].id;
  const tasks = phone
    .getJob(id)!
    .tasks.map(task => ({ id: task.id, label: task.label, areaId }));
  await planJob(company, { id, tasks });
  await reportIrregularity(
    company.cleanerA,
    { id },
    { id: phone.uploads[0].id, hasPhoto: true },
  );
  // The fixture's stamps must precede the end of the subscription on any clock.
  await server.queryAsSystem(
    "UPDATE companies SET subscription_until = '2999-01-01' WHERE id = $1",
    [company.id],
  );

  phone.device.setOnline(true);
  await phone.waitUntilDrained();

  expect(await getJob(company.admin, { id })).toMatchObject({
    status: 'completed',
    address: '12 Quay Street',
    tasks: [{ done: true }, { done: true }, { notDoneReason: 'Room in use' }],
    irregularities: expect.arrayContaining([
      expect.objectContaining({ photoUrl: expect.any(String) }),
      expect.objectContaining({ hasPhoto: false }),
    ]),
    signature: { imageUrl: expect.any(String) },
  });
});
