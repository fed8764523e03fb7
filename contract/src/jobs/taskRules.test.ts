import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { TaskEntry } from './records';
import type { TaskChange } from './requests';
import type { JobState } from './statusRules';
import {
  decideTaskChange,
  groupTasksByArea,
  isDoneAtSignOff,
} from './taskRules';
import {
  createCompletedJob,
  createContext,
  createRunningJob,
  createTask,
  toInstant,
} from './testRecords';

type Change = Partial<TaskChange> & { userId: string; done: boolean };

const brunosTask = createTask({
  done: true,
  doneBy: 'bruno',
  doneAt: toInstant('18:20'),
});

function decideChange(
  job: JobState,
  task: TaskEntry,
  { userId, ...fields }: Change,
) {
  const change = {
    writeId: 'write',
    id: task.id,
    at: toInstant('18:40'),
    ...fields,
  };
  return decideTaskChange(job, task, change, createContext(userId));
}

function applyChanges(
  job: JobState,
  initialTask: TaskEntry,
  changes: Change[],
) {
  return changes.reduce((task, change) => {
    const decision = decideChange(job, task, change);
    return decision.outcome === 'apply' ? { ...task, ...decision.patch } : task;
  }, initialTask);
}

describe('on a running job', () => {
  const job = createRunningJob();

  test('a second tick leaves the first', () => {
    expect(
      decideChange(job, brunosTask, { userId: 'ana', done: true }),
    ).toEqual({ outcome: 'ignore' });
  });

  test('a tick clears the reason', () => {
    const task = createTask({ notDoneReason: 'Room in use' });

    expect(
      applyChanges(job, task, [{ userId: 'ana', done: true }]),
    ).toMatchObject({ done: true, notDoneReason: null });
  });

  test("an untick removes a partner's tick that the device showed", () => {
    const untick = {
      userId: 'ana',
      done: false,
      expectedDoneAt: brunosTask.doneAt,
    };

    expect(applyChanges(job, brunosTask, [untick])).toEqual(createTask());
  });

  test("an untick stamped before a partner's tick leaves it", () => {
    const untick = { userId: 'ana', done: false, at: toInstant('18:10') };

    expect(decideChange(job, brunosTask, untick)).toEqual({
      outcome: 'ignore',
    });
  });

  test("a reason given offline leaves a partner's tick", () => {
    const change = {
      userId: 'ana',
      done: false,
      expectedDoneAt: null,
      notDoneReason: 'No time',
    };

    expect(decideChange(job, brunosTask, change)).toEqual({
      outcome: 'ignore',
    });
  });
});

describe('on a completed job', () => {
  const job = createCompletedJob();

  test("a partner's tick stamped before the finish is marked as after sign-off", () => {
    expect(
      applyChanges(job, createTask(), [{ userId: 'bruno', done: true }]),
    ).toMatchObject({ done: true, afterSignOff: true });
  });

  test.each<[string, Change]>([
    ["the finisher's tick", { userId: 'ana', done: true }],
    [
      'a tick after the finish',
      { userId: 'bruno', done: true, at: toInstant('19:01') },
    ],
    ['a reason', { userId: 'bruno', done: false, notDoneReason: 'No time' }],
  ])('%s is refused', (_name, change) => {
    expect(decideChange(job, createTask(), change)).toEqual({
      outcome: 'refuse',
      code: 'job_completed',
    });
  });

  const changeSequence = fc.array(
    fc.record({
      userId: fc.constantFrom('ana', 'bruno', 'chidi'),
      done: fc.boolean(),
      at: fc.constantFrom('18:25', '18:59', '19:05').map(toInstant),
      notDoneReason: fc.constantFrom(undefined, null, 'No time'),
    }),
  );

  test('no sequence of changes alters a signed tick', () => {
    fc.assert(
      fc.property(changeSequence, changes => {
        const task = applyChanges(job, brunosTask, changes);

        expect([isDoneAtSignOff(task), task.doneBy, task.doneAt]).toEqual([
          true,
          'bruno',
          brunosTask.doneAt,
        ]);
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  test('no sequence of changes alters a task signed as not done', () => {
    fc.assert(
      fc.property(changeSequence, changes => {
        const task = applyChanges(
          job,
          createTask({ notDoneReason: 'Locked' }),
          changes,
        );

        expect([isDoneAtSignOff(task), task.notDoneReason]).toEqual([
          false,
          'Locked',
        ]);
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

test('groupTasksByArea counts the signed state of each area', () => {
  const lateTask = createTask({
    areaId: 'toilets',
    done: true,
    afterSignOff: true,
  });

  expect(groupTasksByArea([brunosTask, createTask(), lateTask])).toMatchObject([
    { areaId: 'kitchen', doneCount: 1 },
    { areaId: 'toilets', doneCount: 0 },
  ]);
});
