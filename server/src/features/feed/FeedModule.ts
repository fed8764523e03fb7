import { Module } from '@nestjs/common';
import { OverviewModule } from '../overview/OverviewModule';
import { ProofsModule } from '../proofs/ProofsModule';
import { EventRecorderModule } from './EventRecorderModule';
import { FeedController } from './FeedController';
import { FeedService } from './FeedService';
import { FanOut } from './socket/FanOut';
import { FeedConnection } from './socket/FeedConnection';
import { FeedGateway } from './socket/FeedGateway';

@Module({
  imports: [EventRecorderModule, OverviewModule, ProofsModule],
  controllers: [FeedController],
  providers: [FanOut, FeedConnection, FeedGateway, FeedService],
  exports: [EventRecorderModule],
})
export class FeedModule {}
