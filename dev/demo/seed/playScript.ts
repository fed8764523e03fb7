import { randomUUID } from 'node:crypto';
import {
  addDays,
  getCompanyDate,
  HOUR_MS,
  MINUTE_MS,
} from '@spruceline/contract';
import { uniq } from 'es-toolkit';
import { locateAtSite } from '../../../server/src/features/addresses/siteLocation';
import { CUSTOMERS } from '../content/customers';
import type { DemoSite } from '../content/sites';
import type { Entry, JobRecorder } from './JobRecorder';
import type { JobScript } from './jobScripts';
import type { SeedContext } from './SeedContext';
import { toTimestamp } from './toTimestamp';

/** Records each step of `script` that lies in the past and that the job still lacks. */
export function playScript(
  { now, zoneOffsets, admin }: SeedContext,
  recorder: JobRecorder,
  script: JobScript,
  site: DemoSite,
): void {
  const { job, tasks, workers } = recorder;
  const fix = { lat: site.lat, lng: site.lng, accuracy: 14 };
  const location = locateAtSite(fix, site);
  const areaIds = uniq(tasks.map(task => task.areaId));

  function createEntry(
    at: number,
    author: { userId: string; name: string } = admin,
    receivedAt = at,
  ): Entry {
    return {
      ...fix,
      location,
      zoneOffsets,
      user: { id: author.userId, name: author.name },
      at: new Date(at).toISOString(),
      receivedAt: new Date(receivedAt).toISOString(),
    };
  }

  if (script.outcome === 'cancelled' || script.outcome === 'refused') {
    recorder.cancelJob(createEntry(script.startAt - HOUR_MS));
  }
  const isStarted = job.lastEntryAt !== null && job.status === 'in_progress';
  if (!isStarted && (script.outcome !== 'worked' || script.startAt > now)) {
    return;
  }
  if (!isStarted) {
    recorder.startJob(createEntry(script.startAt, workers[0]));
  }

  let clock = Date.parse(job.lastEntryAt ?? '');
  const steps = [...tasks.entries()]
    .filter(([, task]) => !task.done && task.notDoneReason === null)
    .map(([taskIndex, task]) => {
      clock += (script.taskMinutes[taskIndex] ?? 0) * MINUTE_MS;
      return { taskIndex, task, at: clock };
    });
  const finishAt = clock + script.finishMinutes * MINUTE_MS;
  const hasSignal = ({ task }: (typeof steps)[number]): boolean =>
    !script.losesSignal || task.areaType !== 'toilet';

  for (const [stepIndex, { taskIndex, task, at }] of steps.entries()) {
    const receivedAt = steps.slice(stepIndex).find(hasSignal)?.at ?? finishAt;
    if (receivedAt > now) {
      return;
    }
    // Partners take turns by area.
    const worker = workers[areaIds.indexOf(task.areaId) % workers.length];
    const entry = createEntry(at, worker, receivedAt);
    const isSkipped =
      taskIndex === script.notDone?.taskIndex && job.doneCount > 0;
    recorder.changeTask(
      task,
      entry,
      isSkipped ? script.notDone?.reason : undefined,
    );
    if (taskIndex === script.irregularity?.taskIndex) {
      recorder.reportIrregularity(script.irregularity, entry);
    }
  }
  if (finishAt > now || job.doneCount === 0) {
    return;
  }

  const signerName = CUSTOMERS[site.customer].contacts[0].name;
  recorder.completeJob(
    script.isSigned
      ? { signature: { id: randomUUID(), signerName } }
      : { skipReason: 'Nobody on site' },
    createEntry(finishAt, workers[0]),
  );

  const nextDay = addDays(getCompanyDate(finishAt, zoneOffsets), 1);
  const resolveAt =
    toTimestamp(nextDay, '08:00', zoneOffsets) + (finishAt % (2 * HOUR_MS));
  if (
    recorder.irregularity &&
    script.irregularity &&
    !script.irregularity.staysOpen &&
    resolveAt < now
  ) {
    recorder.resolveIrregularity(
      recorder.irregularity,
      script.irregularity.resolutionNote,
      createEntry(resolveAt),
    );
  }
}
