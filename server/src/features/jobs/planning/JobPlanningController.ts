import { Body, Controller, Patch, Post } from '@nestjs/common';
import {
  type ChangedJobs,
  changedJobsSchema,
  type CreateJob,
  createJobSchema,
  type HandOver,
  handOverSchema,
  type Job,
  jobSchema,
  type MarkInvoiced,
  markInvoicedSchema,
  type UpdateJob,
  updateJobSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { CurrentActor, Roles } from '../../../http/access';
import { Responds } from '../../../http/Responds';
import { IdParam } from '../../../http/validation';
import { JobPlanningService } from './JobPlanningService';

@Controller('jobs')
export class JobPlanningController {
  constructor(private readonly service: JobPlanningService) {}

  @Post()
  @Roles('admin')
  @Responds(201, jobSchema)
  createJob(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createJobSchema }) body: CreateJob,
  ): Promise<Job> {
    return this.service.createJob(actor, body);
  }

  @Patch(':id')
  @Roles('admin')
  @Responds(200, jobSchema)
  updateJob(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: updateJobSchema }) body: UpdateJob,
  ): Promise<Job> {
    return this.service.updateJob(actor, id, body);
  }

  @Post(':id/cancel')
  @Roles('admin')
  @Responds(200, jobSchema)
  cancelJob(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<Job> {
    return this.service.cancelJob(actor, id);
  }

  @Post(':id/reinstate')
  @Roles('admin')
  @Responds(200, jobSchema)
  reinstateJob(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<Job> {
    return this.service.reinstateJob(actor, id);
  }

  @Post('invoiced')
  @Roles('admin')
  @Responds(200, changedJobsSchema)
  markInvoiced(
    @CurrentActor() actor: UserActor,
    @Body({ schema: markInvoicedSchema }) body: MarkInvoiced,
  ): Promise<ChangedJobs> {
    return this.service.markInvoiced(actor, body);
  }

  @Post('hand-over')
  @Roles('admin')
  @Responds(200, changedJobsSchema)
  handOverJobs(
    @CurrentActor() actor: UserActor,
    @Body({ schema: handOverSchema }) body: HandOver,
  ): Promise<ChangedJobs> {
    return this.service.handOverJobs(actor, body);
  }
}
