import { Module } from '@nestjs/common';
import { LiveOverviewService } from './LiveOverviewService';
import { OverviewController } from './OverviewController';
import { SiteOverviewService } from './SiteOverviewService';

@Module({
  controllers: [OverviewController],
  providers: [LiveOverviewService, SiteOverviewService],
})
export class OverviewModule {}
