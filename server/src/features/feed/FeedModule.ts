import { Module } from '@nestjs/common';
import { OverviewModule } from '../overview/OverviewModule';
import { EventRecorder } from './EventRecorder';
import { FeedController } from './FeedController';
import { FeedService } from './FeedService';
import { FanOut } from './socket/FanOut';
import { FeedConnection } from './socket/FeedConnection';
import { FeedGateway } from './socket/FeedGateway';

@Module({
  imports: [OverviewModule],
  controllers: [FeedController],
  providers: [EventRecorder, FanOut, FeedConnection, FeedGateway, FeedService],
  exports: [EventRecorder],
})
export class FeedModule {}
