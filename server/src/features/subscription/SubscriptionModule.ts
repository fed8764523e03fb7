import { Module } from '@nestjs/common';
import { SubscriptionController } from './SubscriptionController';
import { SubscriptionService } from './SubscriptionService';

@Module({
  controllers: [SubscriptionController],
  providers: [SubscriptionService],
})
export class SubscriptionModule {}
