import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  createPageSchema,
  type CreateSite,
  createSiteSchema,
  type OrderAreas,
  orderAreasSchema,
  type Page,
  type Site,
  type SiteQuery,
  siteQuerySchema,
  siteSchema,
  type SiteView,
  siteViewSchema,
  type UpdateSite,
  updateSiteSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { CurrentActor, Roles } from '../../../http/access';
import { Responds } from '../../../http/Responds';
import { IdParam } from '../../../http/validation';
import { SitesService } from './SitesService';

@Controller('sites')
export class SitesController {
  constructor(private readonly sites: SitesService) {}

  @Get()
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, createPageSchema(siteViewSchema))
  listSites(
    @CurrentActor() actor: UserActor,
    @Query({ schema: siteQuerySchema }) query: SiteQuery,
  ): Promise<Page<SiteView>> {
    return this.sites.listSites(actor, query);
  }

  @Get(':id')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, siteViewSchema)
  getSite(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<SiteView> {
    return this.sites.getSite(actor, id);
  }

  @Post()
  @Roles('admin')
  @Responds(201, siteSchema)
  createSite(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createSiteSchema }) body: CreateSite,
  ): Promise<Site> {
    return this.sites.createSite(actor, body);
  }

  @Patch(':id')
  @Roles('admin')
  @Responds(200, siteSchema)
  updateSite(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: updateSiteSchema }) body: UpdateSite,
  ): Promise<Site> {
    return this.sites.updateSite(actor, id, body);
  }

  @Patch(':id/area-order')
  @Roles('admin')
  @Responds(200, siteSchema)
  orderAreas(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: orderAreasSchema }) body: OrderAreas,
  ): Promise<Site> {
    return this.sites.orderAreas(actor, id, body);
  }

  @Delete(':id')
  @Roles('admin')
  @Responds(204)
  deleteSite(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.sites.deleteSite(actor, id);
  }
}
