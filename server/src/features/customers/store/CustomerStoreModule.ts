import { Module } from '@nestjs/common';
import { JobsModule } from '../../jobs/JobsModule';
import { CustomerStore } from './CustomerStore';

@Module({
  imports: [JobsModule],
  providers: [CustomerStore],
  exports: [CustomerStore],
})
export class CustomerStoreModule {}
