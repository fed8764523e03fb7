import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FeedEvent, Job, JobSummary, Page } from '@spruceline/contract';
import { range } from 'es-toolkit';
import { ApiClient } from '../../../src/api/ApiClient';
import { isRefusal } from '../../../src/api/ApiError';
import type { JobWrite } from '../../../src/sync/jobs/jobWrites';
import { createMemoryDevice } from '../../support/createMemoryDevice';
import { TestPhone } from '../../support/TestPhone';
import { performWork } from './performWork';
import {
  JOB_COUNT,
  TASK_COUNT,
  type AdminStep,
  type ClientStep,
  type Step,
} from './steps';

interface SimulatedUser {
  id: string;
  accessToken: string;
}

export interface SimulatedCompany {
  admin: SimulatedUser;
  /** Two cleaners, then the customer's contact. */
  users: [SimulatedUser, SimulatedUser, SimulatedUser];
  siteId: string;
  areaIds: string[];
  today: string;
}

export interface RestartableServer {
  url: string;
  /** Updates `url`. */
  restart(): Promise<void>;
}

/** Two cleaners' phones and a customer's browser, each the app's real client. */
export class Simulation {
  clients: TestPhone[] = [];
  jobIds: string[] = [];
  /** What each cleaner recorded, by phone index. */
  readonly recordedWrites: JobWrite[][] = [[], []];
  /** The feed's position before the first step. */
  firstSeq = 0;
  getCustomerList: () => JobSummary[] = () => [];

  constructor(
    private readonly server: RestartableServer,
    readonly company: SimulatedCompany,
  ) {}

  async start() {
    const jobs = await Promise.all(range(JOB_COUNT).map(() => this.planJob()));
    this.jobIds = jobs.map(job => job.id);
    const feed = await this.createApi(this.company.admin).get<Page<FeedEvent>>(
      '/feed',
      { limit: 1 },
    );
    this.firstSeq = feed.items[0]!.seq;
    this.clients = await Promise.all(
      this.company.users.map(async user => {
        const client = await TestPhone.create(this.server.url);
        await client.signIn(user);
        return client;
      }),
    );
    const browser = this.clients[2]!;
    this.getCustomerList = browser.openJobList({
      status: 'pending',
      limit: 200,
    });
    await Promise.all(this.jobIds.map(jobId => browser.openJob(jobId)));
  }

  close() {
    this.clients.forEach(client => client.close());
  }

  /** Returns a client that reaches the server without faults. */
  createApi({ accessToken }: SimulatedUser) {
    const { connectivity } = createMemoryDevice();
    return new ApiClient({
      serverUrl: this.server.url,
      accessToken,
      connectivity,
    });
  }

  async performStep(step: Step) {
    switch (step.type) {
      case 'work': {
        const phone = this.clients[step.phoneIndex]!;
        const writes = await performWork(
          phone,
          this.jobIds[step.jobIndex]!,
          step,
        );
        this.recordedWrites[step.phoneIndex]!.push(...writes);
        // Keeps the stamps unique.
        return sleep(3);
      }
      case 'fault':
        return this.clients[step.clientIndex]!.network.injectFault(
          new RegExp(step.route),
          step.fault,
        );
      case 'admin':
        return this.performAdminStep(step);
      case 'wait':
        this.clients.forEach(client =>
          client.userSync.outboxSync.skipBackoff(),
        );
        return sleep(step.durationMs);
      case 'start_outage':
      case 'end_outage':
        return this.clients.forEach(({ network }) =>
          network.setDown(step.type === 'start_outage'),
        );
      case 'restart_server':
        await this.server.restart();
        return this.clients.forEach(
          ({ network }) => (network.targetUrl = this.server.url),
        );
      default:
        return this.performClientStep(step);
    }
  }

  private planJob() {
    const { admin, users, siteId, areaIds, today } = this.company;
    return this.createApi(admin).post<Job>('/jobs', {
      siteId,
      date: today,
      workerIds: [users[0].id, users[1].id],
      tasks: range(TASK_COUNT).map(index => ({
        id: randomUUID(),
        areaId: areaIds[0],
        label: `Task ${index + 1}`,
      })),
    });
  }

  private async performAdminStep({ action, jobIndex }: AdminStep) {
    const { admin, users } = this.company;
    const api = this.createApi(admin);
    const path = `/jobs/${this.jobIds[jobIndex]}`;
    const workerIds =
      action === 'assign' ? [users[0].id, users[1].id] : [users[1].id];
    try {
      await (action === 'cancel' || action === 'reinstate'
        ? api.post(`${path}/${action}`)
        : api.patch(path, { workerIds }));
    } catch (error) {
      if (!isRefusal(error) || error.problem?.status !== 409) {
        throw error;
      }
    }
  }

  private async performClientStep({ type, clientIndex }: ClientStep) {
    const client = this.clients[clientIndex]!;
    const { network } = client;
    switch (type) {
      case 'go_offline':
      case 'go_online':
        return client.device.setOnline(type === 'go_online');
      case 'restart_app':
        // The browser stays open, so that its event stream can be checked for gaps.
        return clientIndex < 2 ? client.restart() : undefined;
      case 'close_socket':
        return network.closeWebSockets();
      case 'delay_reply':
        return network.injectFault(/./, { delayReplyUntil: sleep(150) }, 3);
      case 'replay_writes':
        await Promise.all(
          network
            .findRequests(/^(POST|PATCH) \/(jobs|irregularities|uploads)/)
            .map(request => network.forwardRequest(request)),
        );
    }
  }
}
