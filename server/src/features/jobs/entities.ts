import type {
  AreaType,
  IrregularityCategory,
  JobStatus,
  RepeatTask,
  Severity,
  SiteProximity,
  TimeFlag,
} from '@spruceline/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { CompanyRecord } from '../../db/CompanyRecord';
import { InstantColumn } from '../../db/InstantColumn';

/** A job is reinstated when its cause is reverted, unless the cause is `admin`. */
export type CancelCause = 'admin' | 'site_inactive' | 'repeat_changed';

@Entity('jobs')
export class JobEntity extends CompanyRecord {
  @Column('uuid') customerId!: string;
  @Column('uuid') siteId!: string;
  @Column('text') customerName!: string;
  @Column('text') siteName!: string;
  @Column('text') siteAddress!: string;
  @Column('date') date!: string;
  @Column('text') startTime!: string | null;
  @Column('text') note!: string;
  @Column('text') status!: JobStatus;
  @Column('integer') revision!: number;
  @Column('integer') taskCount!: number;
  @Column('integer') doneCount!: number;
  @InstantColumn() startedAt!: string | null;
  @Column('uuid') startedBy!: string | null;
  @InstantColumn() startReceivedAt!: string | null;
  @Column('float8') startLat!: number | null;
  @Column('float8') startLng!: number | null;
  @Column('float8') startAccuracy!: number | null;
  @Column('text') address!: string | null;
  @Column('text') siteProximity!: SiteProximity;
  @InstantColumn() lastEntryAt!: string | null;
  @InstantColumn() finishedAt!: string | null;
  @Column('uuid') finishedBy!: string | null;
  @InstantColumn() finishReceivedAt!: string | null;
  @Column('integer') minutes!: number | null;
  @Column('uuid') signatureId!: string | null;
  @Column('text') signatureSkipReason!: string | null;
  @Column('boolean') invoiced!: boolean;
  @Column('uuid') repeatId!: string | null;
  @Column('date') occurrenceDate!: string | null;
  @Column('text') cancelCause!: CancelCause | null;
  @Column('text', { array: true }) timeFlags!: TimeFlag[];
  @Column('text') timeNote!: string | null;
}

@Entity('job_workers')
export class JobWorkerEntity {
  @PrimaryColumn('uuid') jobId!: string;
  @PrimaryColumn('uuid') userId!: string;
  @Column('uuid') companyId!: string;
  @Column('uuid') customerId!: string;
  @Column('uuid') siteId!: string;
  @Column('date') date!: string;
  @Column('text') name!: string;
}

abstract class JobChildRecord extends CompanyRecord {
  @Column('uuid') customerId!: string;
  @Column('uuid') jobId!: string;
}

abstract class LocatedRecord extends JobChildRecord {
  @Column('float8') lat!: number | null;
  @Column('float8') lng!: number | null;
  @Column('float8') accuracy!: number | null;
  @Column('text') address!: string | null;
  @Column('text') siteProximity!: SiteProximity;
}

@Entity('task_entries')
export class TaskEntryEntity extends LocatedRecord {
  @Column('uuid') areaId!: string;
  @Column('text') areaName!: string;
  @Column('text') areaType!: AreaType;
  @Column('text') label!: string;
  @Column('integer') sortOrder!: number;
  @Column('boolean') done!: boolean;
  @InstantColumn() doneAt!: string | null;
  @Column('uuid') doneBy!: string | null;
  @Column('text') doneByName!: string | null;
  @InstantColumn() receivedAt!: string | null;
  @Column('text') notDoneReason!: string | null;
  @Column('boolean') afterSignOff!: boolean;
  @InstantColumn() undoneAt!: string | null;
}

@Entity('irregularities')
export class IrregularityEntity extends LocatedRecord {
  @Column('uuid') siteId!: string;
  @Column('text') category!: IrregularityCategory;
  @Column('text') severity!: Severity;
  @Column('text') description!: string;
  @Column('boolean') hasPhoto!: boolean;
  @Column('text') photoUrl!: string | null;
  @InstantColumn() at!: string;
  @InstantColumn() receivedAt!: string;
  @Column('uuid') reportedBy!: string;
  @Column('text') reportedByName!: string;
  @Column('boolean') resolved!: boolean;
  @InstantColumn() resolvedAt!: string | null;
  @Column('text') resolutionNote!: string | null;
  @Column('boolean') afterSignOff!: boolean;
}

@Entity('signatures')
export class SignatureEntity extends JobChildRecord {
  @Column('text') signerName!: string;
  @Column('text') imageUrl!: string | null;
  @InstantColumn() signedAt!: string;
  @InstantColumn() receivedAt!: string;
  @Column('uuid') collectedBy!: string;
  @Column('boolean') afterSignOff!: boolean;
}

@Entity('images')
export class ImageEntity extends JobChildRecord {
  @Column('text') contentType!: string;
  @Column('bytea') content!: Buffer;
}

@Entity('repeats')
export class RepeatEntity extends CompanyRecord {
  @Column('uuid') customerId!: string;
  @Column('uuid') siteId!: string;
  @Column('integer', { array: true }) weekdays!: number[];
  @Column('integer') intervalWeeks!: number;
  @Column('date') startDate!: string;
  @Column('date') endDate!: string | null;
  @Column('date') anchorDate!: string;
  @Column('text') startTime!: string | null;
  @Column('text') note!: string;
  @Column('uuid', { array: true }) workerIds!: string[];
  @Column('jsonb') tasks!: RepeatTask[];
  @Column('date') generatedUntil!: string;
}

export const JOB_ENTITIES = [
  RepeatEntity,
  JobEntity,
  JobWorkerEntity,
  TaskEntryEntity,
  IrregularityEntity,
  SignatureEntity,
  ImageEntity,
];
