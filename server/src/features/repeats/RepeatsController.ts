import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  type CancelRepeat,
  cancelRepeatSchema,
  createPageSchema,
  type CreateRepeat,
  createRepeatSchema,
  type Page,
  type Repeat,
  type RepeatQuery,
  repeatQuerySchema,
  repeatSchema,
  type UpdateRepeat,
  updateRepeatSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { IdParam } from '../../http/validation';
import { RepeatsService } from './RepeatsService';

@Controller('repeats')
export class RepeatsController {
  constructor(private readonly service: RepeatsService) {}

  @Get()
  @Roles('admin')
  @Responds(200, createPageSchema(repeatSchema))
  listRepeats(
    @CurrentActor() actor: UserActor,
    @Query({ schema: repeatQuerySchema }) query: RepeatQuery,
  ): Promise<Page<Repeat>> {
    return this.service.listRepeats(actor, query);
  }

  @Get(':id')
  @Roles('admin')
  @Responds(200, repeatSchema)
  getRepeat(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<Repeat> {
    return this.service.getRepeat(actor, id);
  }

  @Post()
  @Roles('admin')
  @Responds(201, repeatSchema)
  createRepeat(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createRepeatSchema }) body: CreateRepeat,
  ): Promise<Repeat> {
    return this.service.createRepeat(actor, body);
  }

  @Patch(':id')
  @Roles('admin')
  @Responds(200, repeatSchema)
  updateRepeat(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: updateRepeatSchema }) body: UpdateRepeat,
  ): Promise<Repeat> {
    return this.service.updateRepeat(actor, id, body);
  }

  @Post(':id/cancel')
  @Roles('admin')
  @Responds(200, repeatSchema)
  cancelRepeat(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: cancelRepeatSchema }) body: CancelRepeat,
  ): Promise<Repeat> {
    return this.service.cancelRepeat(actor, id, body);
  }
}
