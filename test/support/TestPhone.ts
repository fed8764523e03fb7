import { randomUUID } from 'node:crypto';
import type {
  FeedEvent,
  Job,
  JobSummary,
  Page,
  Session,
} from '@spruceline/contract';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import WebSocket from 'ws';
import { AccountStorage } from '../../src/store/AccountStorage';
import { Client } from '../../src/sync/Client';
import { createJobActions } from '../../src/sync/jobs/createJobActions';
import { jobKeys, type JobFilter } from '../../src/sync/jobs/jobKeys';
import { sortJobs, type JobPages } from '../../src/sync/jobs/jobLists';
import { getJobView } from '../../src/sync/jobs/jobViews';
import { getFailuresByWriteId } from '../../src/sync/outbox/writeOrder';
import {
  createMemoryDevice,
  PNG_BASE64,
  type MemoryDevice,
} from './createMemoryDevice';
import { FaultProxy } from './FaultProxy';
import { waitUntil } from './waitUntil';

// Phones and browsers have this global; Node 20 does not.
Object.assign(globalThis, { WebSocket });

/** The app's real client on an in-memory device, behind a fault-injecting proxy. */
export class TestPhone {
  client: Client;
  /** Every live event that a screen would have received. */
  readonly events: FeedEvent[] = [];

  private constructor(
    readonly network: FaultProxy,
    public device: MemoryDevice,
  ) {
    this.client = new Client(network.url, device);
  }

  static async create(serverUrl: string, device = createMemoryDevice()) {
    const network = new FaultProxy(serverUrl);
    await network.start();
    const phone = new TestPhone(network, device);
    await phone.client.start();
    return phone;
  }

  get account() {
    return this.client.account.getState();
  }

  get userSync() {
    return this.account.userSync!;
  }

  get context() {
    return this.userSync.context;
  }

  get writes() {
    return this.context.outbox.getItems();
  }

  get uploads() {
    return this.context.uploads.getItems();
  }

  get connection() {
    return this.userSync.liveFeed.connection.getState();
  }

  /** Starts a session with an existing token, and waits for the first data. */
  async signIn({ accessToken }: { accessToken: string }) {
    const session = await this.client
      .createApi(accessToken)
      .get<Session>('/auth/session');
    await new AccountStorage(this.device).saveCredentials({
      serverUrl: this.network.url,
      accessToken,
      session,
    });
    await this.restart();
    await this.waitUntilLive();
  }

  /** Ends the app without notice and starts it on what was stored at that instant. */
  async restart(overrides: Partial<MemoryDevice> = {}) {
    const { contents, connectivity, locationPermission } = this.device;
    this.device = createMemoryDevice({
      contents: structuredClone(contents),
      isOnline: connectivity.isOnline(),
      locationPermission,
    });
    Object.assign(this.device, overrides);
    this.client.stop();
    this.client = new Client(this.network.url, this.device);
    await this.client.start();
    this.account.userSync?.liveFeed.subscribe(events =>
      this.events.push(...events),
    );
  }

  close() {
    this.client.stop();
    this.network.close();
  }

  /** Returns the job as a screen shows it. */
  getJob(jobId: string) {
    const { context, writes, uploads } = this;
    return getJobView(
      context,
      jobId,
      context.jobCache.getJob(jobId) ?? undefined,
      { writes, uploads },
    );
  }

  /** Observes a job as its open screen does. */
  async openJob(jobId: string) {
    const observer = new QueryObserver<Job | null>(this.context.queryClient, {
      queryKey: jobKeys.detail(jobId),
    });
    observer.subscribe(noop);
    await this.waitUntilLive();
    return observer;
  }

  /** Observes a list as its open screen does. Returns a function that reads it. */
  openJobList(filter: JobFilter) {
    const { api, queryClient } = this.context;
    const queryKey = jobKeys.list(filter);
    new InfiniteQueryObserver(queryClient, {
      queryKey,
      queryFn: () => api.get<Page<JobSummary>>('/jobs', filter),
      initialPageParam: null,
      getNextPageParam: () => null,
    }).subscribe(noop);
    return () =>
      sortJobs(
        queryClient.getQueryData<JobPages>(queryKey)?.pages[0]?.items ?? [],
        filter.order,
      );
  }

  getActions(jobId: string) {
    return createJobActions(this.context, jobId);
  }

  async reportIrregularity(jobId: string, { hasPhoto = false } = {}) {
    const input = {
      id: randomUUID(),
      category: 'damage',
      severity: 'medium',
      description: 'Cracked basin',
      photoFileName: hasPhoto
        ? await this.device.files.savePng(PNG_BASE64)
        : null,
    } as const;
    this.getActions(jobId).reportIrregularity(input);
    return input;
  }

  async signJob(jobId: string, signerName = 'Maya Okafor') {
    const fileName = await this.device.files.savePng(PNG_BASE64);
    const signature = { id: randomUUID(), signerName, fileName };
    this.getActions(jobId).completeJob({ signature });
    return signature;
  }

  /** Starts `job`, ticks each task with a tap of its own, and takes a signature. */
  runJob(job: Pick<Job, 'id' | 'tasks'>) {
    const actions = this.getActions(job.id);
    actions.startJob();
    job.tasks.forEach(task => actions.setTaskDone(task.id, true));
    return this.signJob(job.id);
  }

  waitUntilLive() {
    return waitUntil(
      'the feed is live and no query is fetching',
      () =>
        this.connection.status === 'live' &&
        this.context.queryClient.isFetching() === 0,
    );
  }

  /** True when whatever is still unsent has failed or waits for a failed write. */
  isDrained() {
    return (
      getFailuresByWriteId(this.writes).size === this.writes.length &&
      this.uploads.every(upload => upload.failure)
    );
  }

  waitUntilDrained() {
    return waitUntil('the outbox is drained', () => this.isDrained());
  }
}
