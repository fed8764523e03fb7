import { isJobWrite, type JobWrite } from '../../../src/sync/jobs/jobWrites';
import type { TestPhone } from '../../support/TestPhone';
import type { WorkStep } from './steps';

async function performAction(
  phone: TestPhone,
  jobId: string,
  { action, taskIndex }: WorkStep,
) {
  const job = phone.getJob(jobId);
  if (job?.status !== 'scheduled' && job?.status !== 'in_progress') {
    return;
  }
  const actions = phone.getActions(jobId);
  const task = job.tasks[taskIndex]!;
  if (action === 'irregularity' || action === 'photo') {
    await phone.reportIrregularity(jobId, { hasPhoto: action === 'photo' });
  } else if (job.status === 'scheduled') {
    actions.startJob();
  } else if (action === 'tick_all') {
    actions.setTasksDone(
      job.tasks.filter(({ done }) => !done).map(({ id }) => id),
      true,
    );
  } else if (action === 'reason' && !task.done) {
    actions.setNotDoneReason(task.id, 'Room in use');
  } else if (action === 'sign' && job.doneCount > 0) {
    await phone.signJob(jobId);
  } else if (action === 'skip' && job.doneCount > 0) {
    actions.completeJob({ skipReason: 'Nobody on site' });
  } else {
    actions.setTaskDone(task.id, !task.done);
  }
}

/** Does what the job's screen would allow for `step`, and returns the new writes. */
export async function performWork(
  phone: TestPhone,
  jobId: string,
  step: WorkStep,
): Promise<JobWrite[]> {
  const previousIds = new Set(phone.writes.map(write => write.id));
  await performAction(phone, jobId, step);
  return phone.writes
    .filter(isJobWrite)
    .filter(write => !previousIds.has(write.id));
}
