import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { Adapters } from './adapters/Adapters';
import { Database } from './db/Database';
import { WorkQueue } from './db/WorkQueue';
import { AccountsModule } from './features/accounts/AccountsModule';
import { CustomersModule } from './features/customers/CustomersModule';
import { FeedModule } from './features/feed/FeedModule';
import { JobsModule } from './features/jobs/JobsModule';
import { ReportsModule } from './features/reports/ReportsModule';
import { AccessGuard } from './http/AccessGuard';
import { Authenticator } from './http/Authenticator';
import { HealthController } from './http/HealthController';
import { ProblemFilter } from './http/ProblemFilter';
import { createValidationPipe } from './http/validation';
import { Settings } from './settings';

interface Infrastructure {
  settings: Settings;
  adapters: Adapters;
  database: Database;
  workQueue: WorkQueue;
}

@Module({
  imports: [
    AccountsModule,
    CustomersModule,
    FeedModule,
    JobsModule,
    ReportsModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static register({
    settings,
    adapters,
    database,
    workQueue,
  }: Infrastructure): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [
        { provide: Settings, useValue: settings },
        { provide: Adapters, useValue: adapters },
        { provide: Database, useValue: database },
        { provide: WorkQueue, useValue: workQueue },
        { provide: APP_GUARD, useClass: AccessGuard },
        { provide: APP_FILTER, useClass: ProblemFilter },
        { provide: APP_PIPE, useFactory: createValidationPipe },
        Authenticator,
      ],
      exports: [Settings, Adapters, Database, WorkQueue, Authenticator],
    };
  }
}
