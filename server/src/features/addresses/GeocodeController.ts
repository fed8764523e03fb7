import { Body, Controller, Post } from '@nestjs/common';
import {
  type Coordinates,
  type ReverseGeocodeResult,
  reverseGeocodeResultSchema,
  reverseGeocodeSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { GeocodeService } from './GeocodeService';

@Controller('geocode')
export class GeocodeController {
  constructor(private readonly service: GeocodeService) {}

  @Post('reverse')
  @Roles('admin', 'cleaner')
  @Responds(200, reverseGeocodeResultSchema)
  findAddress(
    @CurrentActor() actor: UserActor,
    @Body({ schema: reverseGeocodeSchema }) body: Coordinates,
  ): Promise<ReverseGeocodeResult> {
    return this.service.findAddress(actor, body);
  }
}
