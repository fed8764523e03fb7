import type {
  ChangeTasksResult,
  FeedEvent,
  Irregularity,
  Job,
  JobSummary,
} from '@spruceline/contract';
import {
  hashKey,
  replaceEqualDeep,
  type QueryClient,
} from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { ApiClient } from '../../api/ApiClient';
import { getErrorCode } from '../../api/ApiError';
import { refreshQueries, updateQueryData } from '../cache/queryUpdates';
import { jobKeys, type JobFilter } from './jobKeys';
import {
  mergeIntoJobPages,
  mergeIntoJobs,
  toJobSummary,
  updateJobPages,
  type JobPages,
} from './jobLists';
import {
  applyEventToJob,
  applyEventToSummary,
  hasIrregularity,
  keepConfirmedRecords,
  linkImage,
  mergeIrregularity,
  mergeTasks,
  type JobEvent,
} from './jobUpdates';

/** Keeps every cached copy of a job at the highest revision that has arrived. */
export class JobCache {
  /** The revision of each job's latest event. Infinity for a removed job. */
  private readonly eventRevisions = new Map<string, number>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly api: ApiClient,
    pinsJobs: boolean,
  ) {
    queryClient.setQueryDefaults(jobKeys.details, {
      queryFn: ({ queryKey }) => this.fetchJob(String(queryKey.at(-1))),
      ...(pinsJobs && { gcTime: Infinity }),
    });
  }

  getJob(jobId: string): Job | null | undefined {
    return this.queryClient.getQueryData(jobKeys.detail(jobId));
  }

  storeJob(job: Job): void {
    if (this.getJob(job.id) === undefined) {
      this.queryClient.setQueryData(jobKeys.detail(job.id), job);
    }
    this.updateDetail(job.id, current => {
      if (!current) {
        return job;
      }
      return current.revision > job.revision
        ? current
        : replaceEqualDeep(current, keepConfirmedRecords(job, current));
    });
    this.copyDetailToLists(job.id);
    void this.refreshIfOutdated(job.id);
  }

  /** Returns false if the cached job is too old for `result` to be merged. */
  storeTaskChanges(jobId: string, result: ChangeTasksResult): boolean {
    const { tasks, lastEntryAt, previousRevision, revision } = result;
    this.updateDetail(jobId, job =>
      job && job.revision >= previousRevision && job.revision < revision
        ? { ...mergeTasks(job, tasks), lastEntryAt, revision }
        : job,
    );
    this.copyDetailToLists(jobId);
    return (this.getJob(jobId)?.revision ?? 0) >= revision;
  }

  /** An irregularity has no revision, so only a resolution replaces a copy. */
  storeIrregularity(irregularity: Irregularity): void {
    this.updateDetail(irregularity.jobId, job =>
      job && (irregularity.resolved || !hasIrregularity(job, irregularity.id))
        ? mergeIrregularity(job, irregularity)
        : job,
    );
  }

  storeImageUrl(jobId: string, targetId: string, url: string): void {
    this.updateDetail(jobId, job => job && linkImage(job, targetId, url));
  }

  applyEvents(events: readonly FeedEvent[]): void {
    const changedJobIds = new Set<string>();
    for (const event of events) {
      if (event.type === 'job_removed') {
        this.eventRevisions.set(event.jobId, Infinity);
        this.updateDetail(event.jobId, () => null);
        this.removeFromLists(event.jobId);
        changedJobIds.delete(event.jobId);
      } else {
        this.applyEvent(event);
        changedJobIds.add(event.jobId);
      }
    }
    changedJobIds.forEach(jobId => void this.refreshIfOutdated(jobId));
  }

  private applyEvent(event: JobEvent): void {
    const { jobId, revision } = event;
    this.eventRevisions.set(jobId, revision);
    this.updateDetail(jobId, job => job && applyEventToJob(job, event));
    if ('job' in event) {
      this.mergeIntoLists(event.job);
      return;
    }
    const isOlderCopy = (job: JobSummary): boolean =>
      job.id === jobId && job.revision < revision;
    this.updateLists(jobs =>
      jobs.some(isOlderCopy)
        ? jobs.map(job =>
            isOlderCopy(job) ? applyEventToSummary(job, event) : job,
          )
        : jobs,
    );
  }

  private async fetchJob(jobId: string): Promise<Job | null> {
    try {
      const job = await this.api.get<Job>(`/jobs/${encodeURIComponent(jobId)}`);
      if (job.revision >= (this.eventRevisions.get(jobId) ?? 0)) {
        this.mergeIntoLists(toJobSummary(job));
      }
      return job;
    } catch (error) {
      if (getErrorCode(error) !== 'not_found') {
        throw error;
      }
      this.removeFromLists(jobId);
      return null;
    }
  }

  private isOutdated(jobId: string): boolean {
    const revision = this.getJob(jobId)?.revision ?? 0;
    return revision < (this.eventRevisions.get(jobId) ?? 0);
  }

  /** Waits for a request in flight: restarting it for each event could starve it. */
  private async refreshIfOutdated(jobId: string): Promise<void> {
    const query = this.queryClient
      .getQueryCache()
      .get(hashKey(jobKeys.detail(jobId)));
    if (!query || !this.isOutdated(jobId)) {
      return;
    }
    await query.promise?.catch(noop);
    if (this.isOutdated(jobId) && query.state.fetchStatus === 'idle') {
      await refreshQueries([query]);
    }
  }

  private updateDetail(
    jobId: string,
    update: (job: Job | null) => Job | null,
  ): void {
    updateQueryData(this.queryClient, jobKeys.detail(jobId), update);
  }

  private copyDetailToLists(jobId: string): void {
    const job = this.getJob(jobId);
    if (job && !this.isOutdated(jobId)) {
      this.mergeIntoLists(toJobSummary(job));
    }
  }

  private mergeIntoLists(job: JobSummary): void {
    this.updateSchedule(jobs => mergeIntoJobs(jobs, job, true));
    this.updatePagedLists((data, filter) =>
      mergeIntoJobPages(data, job, filter),
    );
  }

  private removeFromLists(jobId: string): void {
    this.updateLists(jobs => jobs.filter(({ id }) => id !== jobId));
  }

  private updateLists(update: (jobs: JobSummary[]) => JobSummary[]): void {
    this.updateSchedule(update);
    this.updatePagedLists(data => updateJobPages(data, update));
  }

  private updateSchedule(update: (jobs: JobSummary[]) => JobSummary[]): void {
    updateQueryData(this.queryClient, jobKeys.schedule, update);
  }

  private updatePagedLists(
    update: (data: JobPages, filter: JobFilter) => JobPages,
  ): void {
    const queryCache = this.queryClient.getQueryCache();
    for (const { queryKey } of queryCache.findAll({
      queryKey: jobKeys.lists,
    })) {
      updateQueryData<JobPages>(this.queryClient, queryKey, data =>
        update(data, queryKey.at(-1) as JobFilter),
      );
    }
  }
}
