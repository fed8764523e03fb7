import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  type CreateIrregularity,
  createIrregularitySchema,
  createPageSchema,
  type Irregularity,
  type IrregularityQuery,
  irregularityQuerySchema,
  irregularitySchema,
  type Page,
  type ResolveIrregularity,
  resolveIrregularitySchema,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { AllowLapsed, CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { IdParam } from '../../http/validation';
import { IrregularitiesService } from './IrregularitiesService';

@Controller('irregularities')
export class IrregularitiesController {
  constructor(private readonly service: IrregularitiesService) {}

  @Get()
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, createPageSchema(irregularitySchema))
  listIrregularities(
    @CurrentActor() actor: UserActor,
    @Query({ schema: irregularityQuerySchema }) query: IrregularityQuery,
  ): Promise<Page<Irregularity>> {
    return this.service.listIrregularities(actor, query);
  }

  @Get(':id')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, irregularitySchema)
  getIrregularity(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<Irregularity> {
    return this.service.getIrregularity(actor, id);
  }

  @Post()
  @Roles('admin', 'cleaner')
  @AllowLapsed()
  @Responds(201, irregularitySchema)
  createIrregularity(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createIrregularitySchema }) body: CreateIrregularity,
  ): Promise<Irregularity> {
    return this.service.createIrregularity(actor, body);
  }

  @Patch(':id')
  @Roles('admin')
  @Responds(200, irregularitySchema)
  resolveIrregularity(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: resolveIrregularitySchema }) body: ResolveIrregularity,
  ): Promise<Irregularity> {
    return this.service.resolveIrregularity(actor, id, body);
  }
}
