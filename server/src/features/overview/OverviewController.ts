import { Controller, Get, Query } from '@nestjs/common';
import {
  createPageSchema,
  type LiveOverview,
  type LiveOverviewQuery,
  liveOverviewQuerySchema,
  liveOverviewSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  type SiteOverview,
  siteOverviewSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { LiveOverviewService } from './LiveOverviewService';
import { SiteOverviewService } from './SiteOverviewService';

@Controller('overview')
export class OverviewController {
  constructor(
    private readonly liveService: LiveOverviewService,
    private readonly siteService: SiteOverviewService,
  ) {}

  @Get('live')
  @Roles('customer')
  @Responds(200, liveOverviewSchema)
  getLiveOverview(
    @CurrentActor() actor: UserActor,
    @Query({ schema: liveOverviewQuerySchema }) query: LiveOverviewQuery,
  ): Promise<LiveOverview> {
    return this.liveService.getOverview(actor, query.siteId);
  }

  @Get('sites')
  @Roles('customer')
  @Responds(200, createPageSchema(siteOverviewSchema))
  listSites(
    @CurrentActor() actor: UserActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<SiteOverview>> {
    return this.siteService.listSites(actor, query);
  }
}
