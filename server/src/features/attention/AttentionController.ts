import { Controller, Get } from '@nestjs/common';
import {
  type Attention,
  attentionSchema,
  type Dashboard,
  dashboardSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { AttentionService } from './AttentionService';

@Controller()
export class AttentionController {
  constructor(private readonly service: AttentionService) {}

  @Get('dashboard')
  @Roles('admin')
  @Responds(200, dashboardSchema)
  getDashboard(@CurrentActor() actor: UserActor): Promise<Dashboard> {
    return this.service.getDashboard(actor);
  }

  @Get('attention')
  @Roles('admin')
  @Responds(200, attentionSchema)
  getAttention(@CurrentActor() actor: UserActor): Promise<Attention> {
    return this.service.getAttention(actor);
  }
}
