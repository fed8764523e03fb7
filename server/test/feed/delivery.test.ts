import { type FeedEvent, HOUR_MS, isReceivedLate } from '@spruceline/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { SYSTEM_ACTOR } from '../../src/db/Actor';
import type { Transaction } from '../../src/db/Transaction';
import { EventRecorder } from '../../src/features/feed/EventRecorder';
import {
  createTestCompany,
  createTestUser,
  type TestCompany,
} from '../support/companyFixture';
import { joinFeed, readFeed } from '../support/feedClient';
import {
  createStartedJob,
  planJob,
  requireSuccess,
  startJob,
  tickTask,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';
import { changeAllTasks, createTaskPlan } from './largeJob';

const server = await startTestServer();

/** Resolves to a function that records a copy of the company's first event. */
async function prepareEventCopy(company: TestCompany, recorder: EventRecorder) {
  const job = await planJob(company);
  const [{ seq, ...payload }] = await readFeed(server.url, company.admin);
  return async (transaction: Transaction) =>
    recorder.recordEvent(transaction, job, payload);
}

test('after a dropped socket, GET /feed and the rejoined socket give each event once', async () => {
  const company = await createTestCompany(server);
  const contact = company.customerX.user;
  const job = await createStartedJob(company, {
    tasks: createTaskPlan(company, 7),
  });
  const feed = await joinFeed(server.url, contact);
  await new Promise<void>(resolve => feed.socket.disconnect(resolve));
  for (const taskIndex of range(6)) {
    await tickTask(company.cleanerA, job, taskIndex);
  }

  feed.socket.connect();
  await expect.poll(() => feed.joinSeqs).toHaveLength(2);
  const missedEvents = await readFeed(server.url, contact, feed.joinSeqs[0]);
  await tickTask(company.cleanerA, job, 6);

  expect(feed.joinSeqs[1]).toBe(missedEvents.at(-1)!.seq);
  expect([...missedEvents, ...(await feed.waitForEvents(1))]).toMatchObject(
    job.tasks.map(task => ({ taskId: task.id })),
  );
});

test('a polling reader and a socket get every event while 20 cleaners write at once', async () => {
  const company = await createTestCompany(server);
  const contact = company.customerX.user;
  const feed = await joinFeed(server.url, contact);
  let isWriting = true;
  const writes = Promise.all(
    range(20).map(async () => {
      const cleaner = await createTestUser(server, {
        companyId: company.id,
        role: 'cleaner',
        name: 'Ana',
      });
      const job = await planJob(company, {
        workerIds: [cleaner.id],
        tasks: createTaskPlan(company, 8),
      });
      await requireSuccess(startJob(cleaner, job));
      for (const taskIndex of range(8)) {
        await requireSuccess(tickTask(cleaner, job, taskIndex));
      }
    }),
  ).finally(() => (isWriting = false));

  const polledEvents: FeedEvent[] = [];
  const pollFeed = async () =>
    polledEvents.push(
      ...(await readFeed(server.url, contact, polledEvents.at(-1)?.seq)),
    );
  while (isWriting) {
    await pollFeed();
  }
  await writes;
  await pollFeed();

  expect(polledEvents.map(event => event.seq)).toEqual(range(1, 201));
  expect(await feed.waitForEvents(200)).toEqual(polledEvents);
});

test('a socket that joins during writes receives every event after its join', async () => {
  const company = await createTestCompany(server);
  const job = await createStartedJob(company, {
    tasks: createTaskPlan(company, 21),
  });
  const joins = [];
  for (const taskIndex of range(20)) {
    joins.push(joinFeed(server.url, company.admin));
    await tickTask(company.cleanerA, job, taskIndex);
  }
  const feeds = await Promise.all(joins);
  await tickTask(company.cleanerA, job, 20);

  for (const feed of feeds) {
    const storedEvents = await readFeed(
      server.url,
      company.admin,
      feed.joinSeqs[0],
    );
    expect(await feed.waitForEvents(storedEvents.length)).toEqual(storedEvents);
  }
});

test('300 ticks made offline arrive in order, with their own time and the receive time', async () => {
  const company = await createTestCompany(server);
  const job = await createStartedJob(company, {
    tasks: createTaskPlan(company, 300),
  });
  const feed = await joinFeed(server.url, company.customerX.user);
  const at = new Date(Date.now() - HOUR_MS).toISOString();

  await changeAllTasks(company.cleanerA, job, { at });

  const events = await feed.waitForEvents(300);
  expect(events).toMatchObject(
    job.tasks.map(task => ({ taskId: task.id, at })),
  );
  expect(
    events.every(event => isReceivedLate(event.at, event.receivedAt)),
  ).toBe(true);
});

test('an event whose notification is lost is delivered', async () => {
  const company = await createTestCompany(server);
  const recorderWithoutListeners = new EventRecorder();
  const recordEvent = await prepareEventCopy(company, recorderWithoutListeners);
  const feed = await joinFeed(server.url, company.customerX.user);

  await server.database.runAs(SYSTEM_ACTOR, recordEvent);

  expect(await feed.waitForEvents(1)).toMatchObject([{ seq: 2 }]);
});

test('a transaction that rolls back leaves no event and uses no number', async () => {
  const company = await createTestCompany(server);
  const recordEvent = await prepareEventCopy(
    company,
    server.app.get(EventRecorder),
  );
  const feed = await joinFeed(server.url, company.admin);

  const failedWrite = server.database.runAs(SYSTEM_ACTOR, async transaction => {
    await recordEvent(transaction);
    await transaction.query(
      'CREATE TEMPORARY TABLE items (id integer UNIQUE INITIALLY DEFERRED)',
    );
    await transaction.query('INSERT INTO items VALUES (1), (1)');
  });
  await expect(failedWrite).rejects.toThrow('duplicate key');
  const nextJob = await planJob(company);

  expect(await feed.waitForEvents(1)).toMatchObject([
    { seq: 2, jobId: nextJob.id },
  ]);
});

test('a viewer that stops reading is dropped, and another misses nothing', async () => {
  const company = await createTestCompany(server);
  const job = await createStartedJob(company, {
    tasks: createTaskPlan(company, 500, '王'.repeat(200)),
  });
  const stalledFeed = await joinFeed(server.url, company.customerX.user);
  const readingFeed = await joinFeed(server.url, company.customerX.user);
  const stalledSocket = stalledFeed.socket.conn;
  stalledSocket.pause();

  // About 20 MB, which exceeds the kernel's socket buffers and the server's limit.
  for (const round of range(30)) {
    await changeAllTasks(company.cleanerA, job, { done: round % 2 === 0 });
    await readingFeed.waitForEvents((round + 1) * 500);
  }
  stalledSocket.resume();

  await expect.poll(() => stalledFeed.closeCodes).toEqual([1006]);
  expect(readingFeed.events).toHaveLength(15_000);
  expect(readingFeed.closeCodes).toEqual([]);
}, 180_000);
