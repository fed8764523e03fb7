import { Module } from '@nestjs/common';
import { AddressBackfill } from '../addresses/AddressBackfill';
import { EntryLocator } from '../addresses/EntryLocator';
import { GeocodeController } from '../addresses/GeocodeController';
import { GeocodeService } from '../addresses/GeocodeService';
import { AttentionController } from '../attention/AttentionController';
import { AttentionService } from '../attention/AttentionService';
import { SyncProblemsController } from '../attention/SyncProblemsController';
import { SyncProblemsService } from '../attention/SyncProblemsService';
import { UnsyncedWorkMarker } from '../attention/UnsyncedWorkMarker';
import { FeedModule } from '../feed/FeedModule';
import { IrregularitiesController } from '../irregularities/IrregularitiesController';
import { IrregularitiesService } from '../irregularities/IrregularitiesService';
import { IrregularityAlerts } from '../irregularities/IrregularityAlerts';
import { MailModule } from '../mail/MailModule';
import { RepeatGenerator } from '../repeats/RepeatGenerator';
import { RepeatJobUpdater } from '../repeats/RepeatJobUpdater';
import { RepeatsController } from '../repeats/RepeatsController';
import { RepeatsService } from '../repeats/RepeatsService';
import { UploadsController } from '../uploads/UploadsController';
import { UploadsService } from '../uploads/UploadsService';
import { JobReadController } from './JobReadController';
import { JobReadService } from './JobReadService';
import { JobWriter } from './JobWriter';
import { JobCascades } from './planning/JobCascades';
import { JobPlanner } from './planning/JobPlanner';
import { JobPlanningController } from './planning/JobPlanningController';
import { JobPlanningService } from './planning/JobPlanningService';
import { JobRunController } from './run/JobRunController';
import { JobRunService } from './run/JobRunService';
import { TaskChangeService } from './run/TaskChangeService';

/** Jobs, and the features whose writes take a job's lock and raise its revision. */
@Module({
  imports: [FeedModule, MailModule],
  controllers: [
    AttentionController,
    GeocodeController,
    IrregularitiesController,
    JobPlanningController,
    JobReadController,
    JobRunController,
    RepeatsController,
    SyncProblemsController,
    UploadsController,
  ],
  providers: [
    AddressBackfill,
    AttentionService,
    EntryLocator,
    GeocodeService,
    IrregularitiesService,
    IrregularityAlerts,
    JobCascades,
    JobPlanner,
    JobPlanningService,
    JobReadService,
    JobRunService,
    JobWriter,
    RepeatGenerator,
    RepeatJobUpdater,
    RepeatsService,
    SyncProblemsService,
    TaskChangeService,
    UnsyncedWorkMarker,
    UploadsService,
  ],
  exports: [GeocodeService, JobCascades, RepeatGenerator],
})
export class JobsModule {}
