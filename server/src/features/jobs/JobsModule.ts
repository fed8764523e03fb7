import { Module } from '@nestjs/common';
import { FeedModule } from '../feed/FeedModule';

@Module({ imports: [FeedModule] })
export class JobsModule {}
