import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  type JobProofQuery,
  jobProofQuerySchema,
  type SiteProofCsvQuery,
  siteProofCsvQuerySchema,
  type SiteProofQuery,
  siteProofQuerySchema,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { IdParam } from '../../http/validation';
import { ProofsService } from './ProofsService';

@Controller()
export class ProofsController {
  constructor(private readonly proofsService: ProofsService) {}

  @Get('jobs/:id/report.pdf')
  @Roles('admin', 'cleaner', 'customer')
  @ApiProduces('application/pdf')
  @Responds(200)
  getJobPdf(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Query({ schema: jobProofQuerySchema }) query: JobProofQuery,
  ): Promise<StreamableFile> {
    return this.proofsService.getJobPdf(actor, id, query);
  }

  @Get('sites/:id/proof.pdf')
  @Roles('admin', 'customer')
  @ApiProduces('application/pdf')
  @Responds(200)
  getSitePdf(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Query({ schema: siteProofQuerySchema }) query: SiteProofQuery,
  ): Promise<StreamableFile> {
    return this.proofsService.getSitePdf(actor, id, query);
  }

  @Get('sites/:id/proof.csv')
  @Roles('admin', 'customer')
  @ApiProduces('text/csv')
  @Responds(200)
  getSiteCsv(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Query({ schema: siteProofCsvQuerySchema }) query: SiteProofCsvQuery,
  ): Promise<StreamableFile> {
    return this.proofsService.getSiteCsv(actor, id, query);
  }
}
