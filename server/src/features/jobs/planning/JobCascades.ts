import { Injectable } from '@nestjs/common';
import type { UserActor } from '../../../db/Actor';
import type { Transaction } from '../../../db/Transaction';
import { getCompanyDates } from '../../accounts/companyDates';
import { AddressBackfill } from '../../addresses/AddressBackfill';
import { RepeatGenerator } from '../../repeats/RepeatGenerator';
import { lockJobs } from '../jobGuards';
import { JobWriter } from '../JobWriter';
import { JobPlanner } from './JobPlanner';

type OwnerColumn = 'customer_id' | 'site_id';

/** What a change to a customer, site or worker does to jobs. Call after the change. */
@Injectable()
export class JobCascades {
  constructor(
    private readonly addressBackfill: AddressBackfill,
    private readonly jobPlanner: JobPlanner,
    private readonly jobWriter: JobWriter,
    private readonly repeatGenerator: RepeatGenerator,
  ) {}

  cancelCustomerJobs(
    transaction: Transaction,
    actor: UserActor,
    customerId: string,
  ): Promise<void> {
    return this.cancelJobs(transaction, actor, 'customer_id', customerId);
  }

  restoreCustomerJobs(
    transaction: Transaction,
    actor: UserActor,
    customerId: string,
  ): Promise<void> {
    return this.restoreJobs(transaction, actor, 'customer_id', customerId);
  }

  cancelSiteJobs(
    transaction: Transaction,
    actor: UserActor,
    siteId: string,
  ): Promise<void> {
    return this.cancelJobs(transaction, actor, 'site_id', siteId);
  }

  restoreSiteJobs(
    transaction: Transaction,
    actor: UserActor,
    siteId: string,
  ): Promise<void> {
    return this.restoreJobs(transaction, actor, 'site_id', siteId);
  }

  /** Takes a worker off every repeat, and off the unstarted jobs on Today and ahead, cancelled ones too. */
  async removeWorker(
    transaction: Transaction,
    actor: UserActor,
    workerId: string,
  ): Promise<void> {
    await transaction.query(
      'UPDATE repeats SET worker_ids = array_remove(worker_ids, $2) WHERE company_id = $1 AND $2 = ANY(worker_ids)',
      [actor.companyId, workerId],
    );
    const jobs = await lockJobs(
      transaction,
      `started_at IS NULL AND id IN (SELECT job_id FROM job_workers WHERE user_id = $1 AND date >= $2)`,
      [workerId, getCompanyDates(actor.timeZone).earliestOpenDate],
    );
    await this.jobPlanner.replaceWorker(
      transaction,
      actor,
      jobs,
      workerId,
      null,
    );
  }

  /** Fills in the missing addresses of the site's entries, in the background. */
  fillSiteAddresses(transaction: Transaction, siteId: string): Promise<void> {
    return this.addressBackfill.requestSiteBackfill(transaction, siteId);
  }

  private async cancelJobs(
    transaction: Transaction,
    actor: UserActor,
    ownerColumn: OwnerColumn,
    ownerId: string,
  ): Promise<void> {
    const jobs = await lockJobs(
      transaction,
      `${ownerColumn} = $1 AND date >= $2 AND status = 'scheduled'`,
      [ownerId, getCompanyDates(actor.timeZone).earliestOpenDate],
    );
    await this.jobWriter.changeJobs(transaction, actor, jobs, 'cancelled', {
      status: 'cancelled',
      cancelCause: 'site_inactive',
    });
  }

  private async restoreJobs(
    transaction: Transaction,
    actor: UserActor,
    ownerColumn: OwnerColumn,
    ownerId: string,
  ): Promise<void> {
    const jobs = await lockJobs(
      transaction,
      `${ownerColumn} = $1 AND date >= $2 AND cancel_cause = 'site_inactive'
       AND (SELECT active FROM customers WHERE id = jobs.customer_id)
       AND (SELECT NOT archived FROM sites WHERE id = jobs.site_id)`,
      [ownerId, getCompanyDates(actor.timeZone).earliestOpenDate],
    );
    await this.jobWriter.changeJobs(transaction, actor, jobs, 'reinstated', {
      status: 'scheduled',
      cancelCause: null,
    });
    await this.repeatGenerator.requestGeneration(transaction);
  }
}
