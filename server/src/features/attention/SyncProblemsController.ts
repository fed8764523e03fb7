import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import {
  createPageSchema,
  type Page,
  type ReportSyncProblem,
  reportSyncProblemSchema,
  type SyncProblem,
  type SyncProblemQuery,
  syncProblemQuerySchema,
  syncProblemSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { AllowLapsed, CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { IdParam } from '../../http/validation';
import { SyncProblemsService } from './SyncProblemsService';

@Controller('sync-problems')
export class SyncProblemsController {
  constructor(private readonly service: SyncProblemsService) {}

  @Get()
  @Roles('admin')
  @Responds(200, createPageSchema(syncProblemSchema))
  listProblems(
    @CurrentActor() actor: UserActor,
    @Query({ schema: syncProblemQuerySchema }) query: SyncProblemQuery,
  ): Promise<Page<SyncProblem>> {
    return this.service.listProblems(actor, query);
  }

  @Post()
  @Roles('admin', 'cleaner')
  @AllowLapsed()
  @Responds(204)
  reportProblem(
    @CurrentActor() actor: UserActor,
    @Body({ schema: reportSyncProblemSchema }) body: ReportSyncProblem,
  ): Promise<void> {
    return this.service.reportProblem(actor, body);
  }

  @Delete(':id')
  @Roles('admin', 'cleaner')
  @AllowLapsed()
  @Responds(204)
  withdrawProblem(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.service.withdrawProblem(actor, id);
  }

  @Post(':id/dismiss')
  @Roles('admin')
  @Responds(200, syncProblemSchema)
  dismissProblem(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<SyncProblem> {
    return this.service.dismissProblem(actor, id);
  }
}
