import { Controller, Get, Query } from '@nestjs/common';
import {
  createPageSchema,
  type FeedEvent,
  feedEventSchema,
  type FeedQuery,
  feedQuerySchema,
  type Page,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { FeedService } from './FeedService';

@Controller('feed')
export class FeedController {
  constructor(private readonly feedService: FeedService) {}

  @Get()
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, createPageSchema(feedEventSchema))
  listEvents(
    @CurrentActor() actor: UserActor,
    @Query({ schema: feedQuerySchema }) query: FeedQuery,
  ): Promise<Page<FeedEvent>> {
    return this.feedService.listEvents(actor, query);
  }
}
