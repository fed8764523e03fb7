import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FeedEvent, Job, JobSummary, Page } from '@spruceline/contract';
import { countBy, omit } from 'es-toolkit';
import { getErrorCode } from '../../../src/api/ApiError';
import { jobKeys } from '../../../src/sync/jobs/jobKeys';
import { toJobSummary } from '../../../src/sync/jobs/jobLists';
import { getFailuresByWriteId } from '../../../src/sync/outbox/writeOrder';
import type { TestPhone } from '../../support/TestPhone';
import { auditWrites, type Verdict } from './auditWrites';
import {
  Simulation,
  type RestartableServer,
  type SimulatedCompany,
} from './Simulation';
import type { Step } from './steps';

const CONVERGENCE_TIMEOUT_MS = 30_000;

export interface SimulationResult extends Record<Verdict, number> {
  /** The first difference between a client and the server that did not go away. */
  disagreement: string | null;
}

async function readEvents(
  simulation: Simulation,
  user: SimulatedCompany['admin'],
) {
  const page = await simulation
    .createApi(user)
    .get<Page<FeedEvent>>('/feed', { after: simulation.firstSeq, limit: 200 });
  assert.equal(page.nextCursor, null);
  return page.items;
}

/** An event that only admins get raises the revision without telling the others. */
function omitRevision(job: JobSummary | null | undefined) {
  return job ? omit(job, ['revision']) : null;
}

async function assertJobAgrees(
  simulation: Simulation,
  clientIndex: number,
  jobId: string,
) {
  const client = simulation.clients[clientIndex]!;
  const serverJob = await simulation
    .createApi(simulation.company.users[clientIndex]!)
    .get<Job>(`/jobs/${jobId}`)
    .catch(error => void assert.equal(getErrorCode(error), 'not_found'));
  const view = client.getJob(jobId);
  // A job with stuck work shows that work on top of the server's copy.
  const clientJob =
    view?.syncState === 'synced'
      ? omit(view, ['syncState', 'isStartPending'])
      : client.context.jobCache.getJob(jobId);
  assert.deepEqual(
    { clientIndex, job: omitRevision(clientJob) },
    { clientIndex, job: omitRevision(serverJob) },
  );
  const schedule = client.context.queryClient.getQueryData<JobSummary[]>(
    jobKeys.schedule,
  );
  if (schedule) {
    assert.deepEqual(
      omitRevision(schedule.find(job => job.id === jobId)),
      omitRevision(serverJob && toJobSummary(serverJob)),
    );
  }
}

function assertDrained(client: TestPhone) {
  const items = JSON.stringify([...client.writes, ...client.uploads]);
  assert.ok(client.isDrained(), `The outbox is not drained: ${items}`);
}

async function assertClientsAgree(simulation: Simulation) {
  const { clients, company, jobIds } = simulation;
  clients.forEach(assertDrained);
  await Promise.all(
    clients.flatMap((_, index) =>
      jobIds.map(jobId => assertJobAgrees(simulation, index, jobId)),
    ),
  );
  const customer = company.users[2];
  const pendingJobs = await simulation
    .createApi(customer)
    .get<Page<JobSummary>>('/jobs', { status: 'pending', limit: 200 });
  assert.deepEqual(
    simulation.getCustomerList().map(omitRevision),
    pendingJobs.items.map(omitRevision),
  );
  assert.deepEqual(
    clients[2]!.events.map(event => event.seq),
    (await readEvents(simulation, customer)).map(event => event.seq),
  );
  clients.forEach(assertDrained);
}

/** Ends all faults, and resolves to null once every client agrees with the server. */
async function waitForConvergence(simulation: Simulation) {
  for (const { network, device, userSync } of simulation.clients) {
    network.clearFaults();
    // A client that is already live is left alone: a reconnect would refetch and hide an error.
    if (userSync.liveFeed.connection.getState().status !== 'live') {
      device.setOnline(true);
    }
  }
  await Promise.all(simulation.clients.map(client => client.waitUntilLive()));
  const deadline = performance.now() + CONVERGENCE_TIMEOUT_MS;
  for (;;) {
    simulation.clients.forEach(client =>
      client.userSync.outboxSync.skipBackoff(),
    );
    const message = await assertClientsAgree(simulation).then(
      () => null,
      (error: Error) => error.message,
    );
    if (message === null || performance.now() > deadline) {
      return message;
    }
    await sleep(50);
  }
}

async function auditPhone(
  simulation: Simulation,
  phoneIndex: number,
): Promise<Verdict[]> {
  const { admin, users } = simulation.company;
  const phone = simulation.clients[phoneIndex]!;
  const writes = simulation.recordedWrites[phoneIndex]!;
  const blockedIds = new Set(getFailuresByWriteId(phone.writes).keys());
  const events = await readEvents(simulation, admin);
  const jobs = await Promise.all(
    simulation.jobIds.map(jobId =>
      simulation.createApi(admin).get<Job>(`/jobs/${jobId}`),
    ),
  );
  const writeVerdicts = jobs.flatMap(job =>
    auditWrites(
      writes.filter(write => write.recordId === job.id),
      users[phoneIndex]!.id,
      events.filter(event => event.jobId === job.id),
      blockedIds,
    ),
  );
  const imageVerdicts = writes.flatMap(
    ({ id, recordId, attachment }): Verdict[] => {
      if (!attachment) {
        return [];
      }
      const { targetId, kind, localPath } = attachment;
      if (
        blockedIds.has(id) ||
        phone.uploads.some(upload => upload.id === targetId)
      ) {
        return [phone.device.contents.files.has(localPath) ? 'failed' : 'lost'];
      }
      const { signature, irregularities } = jobs.find(
        job => job.id === recordId,
      )!;
      if (kind === 'signature' && signature && signature.id !== targetId) {
        return ['superseded'];
      }
      const url =
        kind === 'signature'
          ? signature?.imageUrl
          : irregularities.find(item => item.id === targetId)?.photoUrl;
      return [url ? 'applied' : 'lost'];
    },
  );
  return [...writeVerdicts, ...imageVerdicts];
}

/** Performs `steps`, ends all faults, and counts what became of each recorded action. */
export async function runSimulation(
  server: RestartableServer,
  company: SimulatedCompany,
  steps: readonly Step[],
): Promise<SimulationResult> {
  const simulation = new Simulation(server, company);
  try {
    await simulation.start();
    for (const step of steps) {
      await simulation.performStep(step);
    }
    const disagreement = await waitForConvergence(simulation);
    const verdicts = await Promise.all(
      [0, 1].map(index => auditPhone(simulation, index)),
    );
    const counts: Partial<Record<Verdict, number>> = countBy(
      verdicts.flat(),
      verdict => verdict,
    );
    return {
      applied: 0,
      superseded: 0,
      failed: 0,
      lost: 0,
      doubled: 0,
      ...counts,
      disagreement,
    };
  } finally {
    simulation.close();
  }
}
