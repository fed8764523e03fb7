import { Controller, Get, Query } from '@nestjs/common';
import {
  createPageSchema,
  type LoginEvent,
  type LoginEventQuery,
  loginEventQuerySchema,
  loginEventSchema,
  type Page,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { CurrentActor, Roles } from '../../../http/access';
import { Responds } from '../../../http/Responds';
import { LoginEventsService } from './LoginEventsService';

@Controller('login-events')
export class LoginEventsController {
  constructor(private readonly loginEvents: LoginEventsService) {}

  @Get()
  @Roles('admin')
  @Responds(200, createPageSchema(loginEventSchema))
  listLoginEvents(
    @CurrentActor() actor: UserActor,
    @Query({ schema: loginEventQuerySchema }) query: LoginEventQuery,
  ): Promise<Page<LoginEvent>> {
    return this.loginEvents.listLoginEvents(actor, query);
  }
}
