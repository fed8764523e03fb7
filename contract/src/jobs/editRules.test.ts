import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  decideJobEdit,
  diffPlannedTasks,
  mergePlannedTasks,
} from './editRules';
import type { UpdateJob } from './requests';
import { createCompletedJob, createJob, createRunningJob } from './testRecords';

const task = { id: 'first', areaId: 'kitchen', label: 'Empty bins' };

test('merging the difference of two task lists gives the second', () => {
  const taskList = fc.uniqueArray(
    fc.record({
      id: fc.nat(9).map(String),
      areaId: fc.constantFrom('kitchen', 'toilets'),
      label: fc.constantFrom('Mop', 'Dust'),
    }),
    { selector: ({ id }) => id },
  );

  fc.assert(
    fc.property(taskList, taskList, (current, next) => {
      expect(
        new Set(mergePlannedTasks(current, diffPlannedTasks(current, next))),
      ).toEqual(new Set(next));
    }),
    { seed: 4 },
  );
});

test.each<[UpdateJob, string]>([
  [{ workerIds: ['bruno'] }, 'apply'],
  [{ tasks: [task, { ...task, id: 'second' }] }, 'apply'],
  [{ date: '2027-01-07' }, 'apply'],
  [{ timeNote: 'Checked' }, 'apply'],
  [{ date: '2027-01-08' }, 'refuse'],
  [{ tasks: [{ ...task, label: 'Mop' }] }, 'refuse'],
  [{ removedTaskIds: ['first'] }, 'refuse'],
  [{ invoiced: true }, 'refuse'],
])('the edit %j of a running job is %s', (edit, outcome) => {
  expect(decideJobEdit(createRunningJob(), [task], edit).outcome).toBe(outcome);
});

test.each<[UpdateJob, string]>([
  [{ invoiced: true }, 'apply'],
  [{ timeNote: 'Checked' }, 'apply'],
  [{ workerIds: [] }, 'refuse'],
  [{ invoiced: true, note: 'Late' }, 'refuse'],
])('the edit %j of a completed job is %s', (edit, outcome) => {
  expect(decideJobEdit(createCompletedJob(), [task], edit).outcome).toBe(
    outcome,
  );
});

test('the plan of a cancelled job cannot be edited', () => {
  expect(
    decideJobEdit(createJob({ status: 'cancelled' }), [task], { note: 'Late' }),
  ).toEqual({ outcome: 'refuse', code: 'job_cancelled' });
});
