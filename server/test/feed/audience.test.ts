import { feedEventSchema } from '@spruceline/contract';
import { expect, test } from 'vitest';
import {
  createTestCompany,
  createTestUser,
  type TestCompany,
} from '../support/companyFixture';
import { joinFeed, readFeed } from '../support/feedClient';
import {
  completeJob,
  createStartedJob,
  planJob,
  reportIrregularity,
  requireSuccess,
  tickTask,
  uploadImage,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Causes an event of every type and for every audience. */
async function recordEveryEventType(company: TestCompany) {
  const { admin, cleanerA, cleanerB, customerY } = company;
  const job = await createStartedJob(company, {
    workerIds: [cleanerA.id, cleanerB.id],
    note: 'Use the side door',
  });
  await requireSuccess(tickTask(cleanerA, job, 0));
  await requireSuccess(tickTask(cleanerB, job, 1, { lat: 52.4, lng: 13.1 }));
  await requireSuccess(tickTask(cleanerA, job, 0, { done: false }));
  const irregularity = await requireSuccess(reportIrregularity(cleanerB, job));
  await requireSuccess(
    admin.patch(`/irregularities/${irregularity.id}`, { resolved: true }),
  );
  const { signatureId } = await requireSuccess(completeJob(cleanerA, job));
  await requireSuccess(uploadImage(cleanerA, 'signature', signatureId));
  await requireSuccess(admin.patch(`/jobs/${job.id}`, { invoiced: true }));

  const otherJob = await createStartedJob(company, { customer: customerY });
  await requireSuccess(
    admin.patch(`/jobs/${otherJob.id}`, {
      workerIds: [cleanerA.id, cleanerB.id],
    }),
  );
  await requireSuccess(admin.post(`/jobs/${otherJob.id}/cancel`));
}

test('for every kind of user, the socket delivers what GET /feed returns', async () => {
  const company = await createTestCompany(server);
  const otherCompany = await createTestCompany(server);
  const removedCleaner = await createTestUser(server, {
    companyId: company.id,
    role: 'cleaner',
    name: 'Carla Ruiz',
  });
  const earlierJob = await planJob(company, { workerIds: [removedCleaner.id] });
  const users = [
    company.admin,
    company.cleanerA,
    company.cleanerB,
    removedCleaner,
    company.customerX.user,
    company.customerY.user,
    otherCompany.admin,
  ];
  const feeds = await Promise.all(
    users.map(user => joinFeed(server.url, user)),
  );

  await requireSuccess(
    company.admin.patch(`/jobs/${earlierJob.id}`, { workerIds: [] }),
  );
  await recordEveryEventType(company);
  await planJob(otherCompany);

  for (const [index, feed] of feeds.entries()) {
    const storedEvents = await readFeed(
      server.url,
      users[index]!,
      feed.joinSeqs[0],
    );
    await feed.waitForEvents(Math.max(1, storedEvents.length));
    await feed.waitForRoundTrip();
    expect(feed.events).toEqual(storedEvents);
  }
  expect(
    new Set(feeds.flatMap(feed => feed.events.map(event => event.type))).size,
  ).toBe(8);
});

test("no byte of X's tick reaches customer Y or unassigned cleaner B", async () => {
  const company = await createTestCompany(server);
  const job = await createStartedJob(company);
  const { admin, cleanerB, customerX, customerY } = company;
  const recipients = [
    await joinFeed(server.url, customerX.user),
    await joinFeed(server.url, admin),
  ];
  const otherFeeds = [
    await joinFeed(server.url, customerY.user),
    await joinFeed(server.url, cleanerB),
  ];

  await tickTask(company.cleanerA, job);

  for (const feed of recipients) {
    expect(await feed.waitForEvents(1)).toMatchObject([
      { type: 'task_done', jobId: job.id, taskId: job.tasks[0]!.id },
    ]);
  }
  for (const feed of otherFeeds) {
    await feed.waitForRoundTrip();
    expect(feed.messages).toMatchObject([
      { event: 'phx_reply' },
      { event: 'phx_reply' },
    ]);
  }
});

test("a customer's events hold no surname, coordinate, note or office field", async () => {
  const company = await createTestCompany(server);
  await recordEveryEventType(company);
  const privatePatterns = [
    /Popescu/,
    /Kowalski/,
    /side door/,
    /invoiced/,
    /timeFlags/,
    /lat":\d/i,
    /lng":\d/i,
  ];

  const adminText = JSON.stringify(await readFeed(server.url, company.admin));
  const customerText = JSON.stringify(
    await readFeed(server.url, company.customerX.user),
  );

  for (const pattern of privatePatterns) {
    expect(adminText).toMatch(pattern);
    expect(customerText).not.toMatch(pattern);
  }
});

test("a cleaner receives the position of their own tick, and not of a partner's", async () => {
  const company = await createTestCompany(server);
  const { cleanerA, cleanerB } = company;
  const job = await createStartedJob(company, {
    workerIds: [cleanerA.id, cleanerB.id],
  });
  const authorFeed = await joinFeed(server.url, cleanerA);
  const partnerFeed = await joinFeed(server.url, cleanerB);

  await tickTask(cleanerA, job);

  expect(await authorFeed.waitForEvents(1)).toMatchObject([
    { task: { lat: 52.5201 } },
  ]);
  expect(await partnerFeed.waitForEvents(1)).toMatchObject([
    { task: { lat: null, address: null } },
  ]);
});

test('a cleaner who is taken off a job receives only its id', async () => {
  const company = await createTestCompany(server);
  const job = await planJob(company);
  const feed = await joinFeed(server.url, company.cleanerA);

  await company.admin.patch(`/jobs/${job.id}`, {
    workerIds: [company.cleanerB.id],
  });

  expect(await feed.waitForEvents(1)).toEqual([
    {
      type: 'job_removed',
      jobId: job.id,
      seq: expect.any(Number),
      at: expect.any(String),
      receivedAt: expect.any(String),
    },
  ]);
});

test('every event matches the schema of the contract', async () => {
  const company = await createTestCompany(server);
  await recordEveryEventType(company);

  const events = await readFeed(server.url, company.admin);

  expect(feedEventSchema.array().min(1).parse(events)).toEqual(events);
});

test('a client that leaves the topic receives no further event', async () => {
  const company = await createTestCompany(server);
  const joinedFeed = await joinFeed(server.url, company.admin);
  const leftFeed = await joinFeed(server.url, company.admin);
  leftFeed.channel.leave();
  await leftFeed.waitForRoundTrip();

  const job = await planJob(company);
  await joinedFeed.waitForEvents(1);
  await leftFeed.waitForRoundTrip();

  expect(JSON.stringify(leftFeed.messages)).not.toContain(job.id);
});
