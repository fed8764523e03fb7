import { Controller, Get, Query } from '@nestjs/common';
import {
  createPageSchema,
  type Job,
  type JobQuery,
  jobQuerySchema,
  type JobRecordQuery,
  jobRecordQuerySchema,
  jobSchema,
  type JobSummary,
  jobSummarySchema,
  type Page,
  type Signature,
  signatureSchema,
  type TaskEntry,
  taskEntrySchema,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { IdParam } from '../../http/validation';
import { JobReadService } from './JobReadService';

@Controller()
export class JobReadController {
  constructor(private readonly service: JobReadService) {}

  @Get('jobs')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, createPageSchema(jobSummarySchema))
  listJobs(
    @CurrentActor() actor: UserActor,
    @Query({ schema: jobQuerySchema }) query: JobQuery,
  ): Promise<Page<JobSummary>> {
    return this.service.listJobs(actor, query);
  }

  @Get('jobs/:id')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, jobSchema)
  getJob(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<Job> {
    return this.service.getJob(actor, id);
  }

  @Get('task-entries')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, createPageSchema(taskEntrySchema))
  listTaskEntries(
    @CurrentActor() actor: UserActor,
    @Query({ schema: jobRecordQuerySchema }) query: JobRecordQuery,
  ): Promise<Page<TaskEntry>> {
    return this.service.listTaskEntries(actor, query);
  }

  @Get('task-entries/:id')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, taskEntrySchema)
  getTaskEntry(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<TaskEntry> {
    return this.service.getTaskEntry(actor, id);
  }

  @Get('signatures')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, createPageSchema(signatureSchema))
  listSignatures(
    @CurrentActor() actor: UserActor,
    @Query({ schema: jobRecordQuerySchema }) query: JobRecordQuery,
  ): Promise<Page<Signature>> {
    return this.service.listSignatures(actor, query);
  }

  @Get('signatures/:id')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, signatureSchema)
  getSignature(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<Signature> {
    return this.service.getSignature(actor, id);
  }
}
