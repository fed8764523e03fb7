import { Module } from '@nestjs/common';
import { MinutesService } from './MinutesService';
import { ReportExportService } from './ReportExportService';
import { ReportsController } from './ReportsController';

@Module({
  controllers: [ReportsController],
  providers: [MinutesService, ReportExportService],
})
export class ReportsModule {}
