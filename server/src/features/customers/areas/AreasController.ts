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
  type Area,
  type AreaQuery,
  areaQuerySchema,
  areaSchema,
  type CreateArea,
  createAreaSchema,
  createPageSchema,
  type Page,
  type UpdateArea,
  updateAreaSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { CurrentActor, Roles } from '../../../http/access';
import { Responds } from '../../../http/Responds';
import { IdParam } from '../../../http/validation';
import { AreasService } from './AreasService';

@Controller('areas')
export class AreasController {
  constructor(private readonly areas: AreasService) {}

  @Get()
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, createPageSchema(areaSchema))
  listAreas(
    @CurrentActor() actor: UserActor,
    @Query({ schema: areaQuerySchema }) query: AreaQuery,
  ): Promise<Page<Area>> {
    return this.areas.listAreas(actor, query);
  }

  @Get(':id')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, areaSchema)
  getArea(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<Area> {
    return this.areas.getArea(actor, id);
  }

  @Post()
  @Roles('admin')
  @Responds(201, areaSchema)
  createArea(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createAreaSchema }) body: CreateArea,
  ): Promise<Area> {
    return this.areas.createArea(actor, body);
  }

  @Patch(':id')
  @Roles('admin')
  @Responds(200, areaSchema)
  updateArea(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: updateAreaSchema }) body: UpdateArea,
  ): Promise<Area> {
    return this.areas.updateArea(actor, id, body);
  }

  @Delete(':id')
  @Roles('admin')
  @Responds(204)
  deleteArea(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.areas.deleteArea(actor, id);
  }
}
