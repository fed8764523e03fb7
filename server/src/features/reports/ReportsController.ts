import { Controller, Get, Query, StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  type MinutesCsvQuery,
  minutesCsvQuerySchema,
  type MinutesQuery,
  minutesQuerySchema,
  type MinutesReport,
  minutesReportSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { MinutesService } from './MinutesService';
import { ReportExportService } from './ReportExportService';

@Controller('reports')
export class ReportsController {
  constructor(
    private readonly minutesService: MinutesService,
    private readonly exportService: ReportExportService,
  ) {}

  @Get('minutes')
  @Roles('admin')
  @Responds(200, minutesReportSchema)
  getMinutes(
    @CurrentActor() actor: UserActor,
    @Query({ schema: minutesQuerySchema }) query: MinutesQuery,
  ): Promise<MinutesReport> {
    return this.minutesService.getReport(actor, query);
  }

  @Get('minutes.csv')
  @Roles('admin')
  @ApiProduces('text/csv')
  @Responds(200)
  exportTotals(
    @CurrentActor() actor: UserActor,
    @Query({ schema: minutesCsvQuerySchema }) query: MinutesCsvQuery,
  ): Promise<StreamableFile> {
    return this.exportService.exportTotals(actor, query);
  }

  @Get('jobs.csv')
  @Roles('admin')
  @ApiProduces('text/csv')
  @Responds(200)
  exportJobs(
    @CurrentActor() actor: UserActor,
    @Query({ schema: minutesCsvQuerySchema }) query: MinutesCsvQuery,
  ): Promise<StreamableFile> {
    return this.exportService.exportJobs(actor, query);
  }

  @Get('timesheet.csv')
  @Roles('admin')
  @ApiProduces('text/csv')
  @Responds(200)
  exportTimesheet(
    @CurrentActor() actor: UserActor,
    @Query({ schema: minutesCsvQuerySchema }) query: MinutesCsvQuery,
  ): Promise<StreamableFile> {
    return this.exportService.exportTimesheet(actor, query);
  }
}
