import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { Job, TaskEntry } from '@spruceline/contract';
import { chunk, uniq } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTaskPlan } from '../feed/largeJob';
import { createApiClient } from '../support/apiClient';
import { createTestCompany } from '../support/companyFixture';
import { startDatabaseProxy } from '../support/databaseProxy';
import { createEmptyDatabase } from '../support/emptyDatabase';
import { joinFeed, readFeed } from '../support/feedClient';
import { createStartedJob, createTick, getJob } from '../support/jobFixture';
import { startProductionProcess } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';

const OUTAGE_MS = 10_000;

const server = await startTestServer();

async function startProcess(databaseUrl = server.databaseUrl) {
  const serverProcess = await startProductionProcess(databaseUrl);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

/** Resolves to the response's status, or to 0 when the connection fails. */
function sendTick(
  url: string,
  accessToken: string,
  task: TaskEntry,
  writeId: string = randomUUID(),
) {
  return createApiClient(url, accessToken)
    .patch(`/jobs/${task.jobId}/task-entries`, {
      changes: [createTick(task, { writeId })],
    })
    .then(
      ({ status }) => status,
      () => 0,
    );
}

function listTaskIds(job: Job) {
  return job.tasks.map(task => task.id).sort();
}

test('two processes start at once on an empty database', async () => {
  const databaseUrl = await createEmptyDatabase();

  const processes = await Promise.all([
    startProcess(databaseUrl),
    startProcess(databaseUrl),
  ]);

  for (const { url } of processes) {
    expect((await createApiClient(url).get('/health')).status).toBe(200);
  }
});

test('killing one process and stopping another under load loses and repeats nothing', async () => {
  const [killedProcess, stoppedProcess] = await Promise.all([
    startProcess(),
    startProcess(),
  ]);
  const company = await createTestCompany(server);
  const contact = company.customerX.user;
  const job = await createStartedJob(company, {
    tasks: createTaskPlan(company, 320),
  });
  const feeds = await Promise.all(
    [killedProcess, stoppedProcess].map(({ url }) => joinFeed(url, contact)),
  );
  let acknowledgedCount = 0;

  // Each writer fails over as a load balancer would, and repeats its writeId.
  async function tickTasks(tasks: TaskEntry[], writerIndex: number) {
    const urls = [killedProcess.url, stoppedProcess.url, server.url].slice(
      writerIndex % 2,
    );
    for (const task of tasks) {
      const writeId = randomUUID();
      for (const url of urls) {
        if (
          (await sendTick(url, company.cleanerA.accessToken, task, writeId)) ===
          200
        ) {
          break;
        }
      }
      acknowledgedCount += 1;
      if (acknowledgedCount === 80) {
        killedProcess.subprocess.kill('SIGKILL');
      } else if (acknowledgedCount === 160) {
        stoppedProcess.subprocess.kill('SIGTERM');
      }
    }
  }
  await Promise.all(chunk(job.tasks, 40).map(tickTasks));

  await expect.poll(() => stoppedProcess.subprocess.exitCode).toBe(0);
  expect((await getJob(contact, job)).doneCount).toBe(320);
  for (const { events, joinSeqs } of feeds) {
    const allEvents = [
      ...events,
      ...(await readFeed(
        server.url,
        contact,
        events.at(-1)?.seq ?? joinSeqs[0],
      )),
    ];
    expect(
      allEvents.map(event => 'taskId' in event && event.taskId).sort(),
    ).toEqual(listTaskIds(job));
  }
});

test('a process answers 503 through a 10-second database outage and then resumes', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  onTestFinished(proxy.close);
  const { url } = await startProcess(proxy.databaseUrl);
  const company = await createTestCompany(server);
  const contact = company.customerX.user;
  const task = (await createStartedJob(company)).tasks[0]!;
  const getHealthStatus = async () =>
    (await createApiClient(url).get('/health')).status;
  const statuses: number[] = [];

  proxy.startOutage();
  for (let elapsedMs = 0; elapsedMs < OUTAGE_MS; elapsedMs += 1000) {
    statuses.push(
      await getHealthStatus(),
      await sendTick(url, company.cleanerA.accessToken, task),
    );
    await delay(1000);
  }
  proxy.endOutage();

  expect(uniq(statuses)).toEqual([503]);
  await expect.poll(getHealthStatus).toBe(200);
  const feed = await vi.waitFor(() => joinFeed(url, contact), {
    timeout: 20_000,
    interval: 500,
  });
  expect(await sendTick(url, company.cleanerA.accessToken, task)).toBe(200);
  expect(await feed.waitForEvents(1)).toMatchObject([{ taskId: task.id }]);
});
