import { randomUUID } from 'node:crypto';
import {
  type Company,
  getCompanyDate,
  getEarliestOpenDate,
  type Job,
  type Page,
  type Site,
  type Stamp,
  type UploadKind,
} from '@spruceline/contract';
import type { AxiosInstance } from 'axios';
import { sample } from 'es-toolkit';
import {
  type DemoIrregularity,
  IRREGULARITIES,
} from '../demo/content/irregularities';
import type { DemoWorker } from '../demo/content/workers';
import { drawPhoto } from '../demo/images/drawPhoto';
import { drawSignature } from '../demo/images/drawSignature';
import {
  createSessionClient,
  signInWithTestPassword,
} from '../demo/sessionClient';

const IRREGULARITIES_PER_TASK = 0.02;

/** A cleaner who sends the requests that the phone app sends. */
export class CrewMember {
  private constructor(
    private readonly api: AxiosInstance,
    private readonly company: Company,
  ) {}

  static async signIn(apiUrl: string, worker: DemoWorker): Promise<CrewMember> {
    const { accessToken, company } = await signInWithTestPassword(
      apiUrl,
      worker.email,
      worker.deviceName,
    );
    return new CrewMember(createSessionClient(apiUrl, accessToken), company);
  }

  /** Starts a job, ticks one task or takes the signature. Resolves to false with no job left. */
  async performNextStep(): Promise<boolean> {
    const job = await this.findCurrentJob();
    if (job === undefined) {
      return false;
    }
    const stamp = await this.createStamp(job);
    const task = job.tasks.find(
      ({ done, notDoneReason }) => !done && notDoneReason === null,
    );
    if (job.status === 'scheduled') {
      await this.api.post(`/jobs/${job.id}/start`, stamp);
    } else if (task === undefined) {
      await this.completeJob(job, stamp);
    } else {
      await this.api.patch(`/jobs/${job.id}/task-entries`, {
        changes: [{ writeId: randomUUID(), id: task.id, done: true, ...stamp }],
      });
      if (Math.random() < IRREGULARITIES_PER_TASK) {
        await this.reportIrregularity(job, stamp);
      }
    }
    return true;
  }

  private async findCurrentJob(): Promise<Job | undefined> {
    const { zoneOffsets } = this.company;
    const { data } = await this.api.get<Page<Job>>('/jobs', {
      params: {
        from: getEarliestOpenDate(Date.now(), zoneOffsets),
        to: getCompanyDate(Date.now(), zoneOffsets),
        status: 'pending',
        order: 'asc',
        details: true,
      },
    });
    return (
      data.items.find(job => job.status === 'in_progress') ?? data.items[0]
    );
  }

  private async createStamp(job: Job): Promise<Stamp> {
    const { data: site } = await this.api.get<Site>(`/sites/${job.siteId}`);
    const { lat, lng } = site;
    return { at: new Date().toISOString(), lat, lng, accuracy: 15 };
  }

  private async reportIrregularity(job: Job, stamp: Stamp): Promise<void> {
    const { category, severity, description, photo } = sample(
      Object.values<DemoIrregularity>(IRREGULARITIES),
    );
    const id = randomUUID();
    await this.api.post('/irregularities', {
      ...stamp,
      id,
      jobId: job.id,
      category,
      severity,
      description,
      hasPhoto: photo !== undefined,
    });
    if (photo !== undefined) {
      await this.uploadImage('photo', id, await drawPhoto(photo));
    }
  }

  private async completeJob(job: Job, stamp: Stamp): Promise<void> {
    const id = randomUUID();
    const signerName = job.contact?.name || 'Night Porter';
    await this.api.post(`/jobs/${job.id}/complete`, {
      ...stamp,
      signature: { id, signerName },
    });
    await this.uploadImage('signature', id, await drawSignature(signerName));
  }

  private async uploadImage(
    kind: UploadKind,
    targetId: string,
    image: Buffer,
  ): Promise<void> {
    const form = new FormData();
    form.append('kind', kind);
    form.append('targetId', targetId);
    form.append('file', new Blob([new Uint8Array(image)]), kind);
    await this.api.post('/uploads', form);
  }
}
