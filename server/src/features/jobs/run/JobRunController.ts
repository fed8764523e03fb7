import { Body, Controller, Patch, Post } from '@nestjs/common';
import {
  type ChangeTasks,
  type ChangeTasksResult,
  changeTasksResultSchema,
  changeTasksSchema,
  type CloseJob,
  closeJobSchema,
  type CompleteJob,
  completeJobSchema,
  type Job,
  jobSchema,
  type Stamp,
  stampSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { AllowLapsed, CurrentActor, Roles } from '../../../http/access';
import { Responds } from '../../../http/Responds';
import { IdParam } from '../../../http/validation';
import { JobRunService } from './JobRunService';
import { TaskChangeService } from './TaskChangeService';

/** An admin records work only on a job that they are assigned to. */
@Controller('jobs/:id')
export class JobRunController {
  constructor(
    private readonly runService: JobRunService,
    private readonly taskService: TaskChangeService,
  ) {}

  @Post('start')
  @Roles('admin', 'cleaner')
  @AllowLapsed()
  @Responds(200, jobSchema)
  startJob(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: stampSchema }) body: Stamp,
  ): Promise<Job> {
    return this.runService.startJob(actor, id, body);
  }

  @Patch('task-entries')
  @Roles('admin', 'cleaner')
  @AllowLapsed()
  @Responds(200, changeTasksResultSchema)
  changeTasks(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: changeTasksSchema }) body: ChangeTasks,
  ): Promise<ChangeTasksResult> {
    return this.taskService.changeTasks(actor, id, body.changes);
  }

  @Post('complete')
  @Roles('admin', 'cleaner')
  @AllowLapsed()
  @Responds(200, jobSchema)
  completeJob(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: completeJobSchema }) body: CompleteJob,
  ): Promise<Job> {
    return this.runService.completeJob(actor, id, body);
  }

  @Post('close')
  @Roles('admin')
  @Responds(200, jobSchema)
  closeJob(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: closeJobSchema }) body: CloseJob,
  ): Promise<Job> {
    return this.runService.closeJob(actor, id, body);
  }
}
