import { MINUTE_MS } from '@spruceline/contract';
import type { JobEntity } from '../../../server/src/features/jobs/entities';
import {
  type DemoIrregularity,
  IRREGULARITIES,
  LEAKING_TAP,
} from '../content/irregularities';
import { type DemoSite, SHOWCASE_SITE_NAME } from '../content/sites';
import { seedRandom } from './random';
import type { SeedContext } from './SeedContext';
import { toTimestamp } from './toTimestamp';

const NOT_DONE_REASONS = ['Room in use', 'Room locked', 'Out of supplies'];
const RUNNING_MINUTES_PER_TASK = 3.2;
/** The last task in the toilets of the showcase site. */
const LEAKING_TAP_TASK_INDEX = 10;

/** What happens on one job. */
export interface JobScript {
  /** `refused`: worked offline while an admin cancelled the job. */
  outcome: 'worked' | 'unworked' | 'cancelled' | 'refused';
  startAt: number;
  taskMinutes: number[];
  /** The time from the last task to the finish. */
  finishMinutes: number;
  /** Entries made in the toilets are received late. */
  losesSignal: boolean;
  isSigned: boolean;
  notDone?: { taskIndex: number; reason: string };
  irregularity?: DemoIrregularity & {
    taskIndex: number;
    staysOpen?: boolean;
    isPhotoLost?: boolean;
  };
}

export function createJobScript(
  { now, today, zoneOffsets }: SeedContext,
  job: JobEntity,
  site: DemoSite,
): JobScript {
  const { number, datatype, helpers } = seedRandom(
    `${job.siteName} ${job.date}`,
  );
  const plannedStart = toTimestamp(
    job.date,
    job.startTime ?? site.startTime,
    zoneOffsets,
  );
  const taskIndex = number.int(job.taskCount - 1);
  const script: JobScript = {
    outcome: 'worked',
    startAt: plannedStart + number.float({ min: -4, max: 11 }) * MINUTE_MS,
    taskMinutes: helpers.multiple(() => number.float({ min: 1.5, max: 6.5 }), {
      count: job.taskCount,
    }),
    finishMinutes: number.float({ min: 1, max: 4 }),
    losesSignal: datatype.boolean(0.1),
    isSigned: datatype.boolean(0.8),
    notDone: helpers.maybe(
      () => ({ taskIndex, reason: helpers.arrayElement(NOT_DONE_REASONS) }),
      { probability: 0.15 },
    ),
    irregularity: helpers.maybe(
      () => ({ taskIndex, ...helpers.objectValue(IRREGULARITIES) }),
      { probability: 0.04 },
    ),
  };
  if (job.date !== today || site.doneCountToday === undefined) {
    return script;
  }
  if (site.doneCountToday === 0) {
    return { ...script, outcome: 'unworked' };
  }
  const isShowcase = site.name === SHOWCASE_SITE_NAME;
  return {
    ...script,
    startAt:
      now - (site.doneCountToday * RUNNING_MINUTES_PER_TASK + 1) * MINUTE_MS,
    taskMinutes: script.taskMinutes.map(() => RUNNING_MINUTES_PER_TASK),
    losesSignal: isShowcase,
    notDone: undefined,
    irregularity: isShowcase
      ? { ...LEAKING_TAP, taskIndex: LEAKING_TAP_TASK_INDEX }
      : undefined,
  };
}
