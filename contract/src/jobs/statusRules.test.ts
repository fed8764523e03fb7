import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../common/companyTime';
import {
  decideCancellation,
  decideClosure,
  decideCompletion,
  decideReinstatement,
  decideStart,
  type JobState,
} from './statusRules';
import {
  createCompletedJob,
  createContext,
  createJob,
  createRunningJob,
  toInstant,
} from './testRecords';

const ana = createContext('ana');
const bruno = createContext('bruno');
const YEAR_2000 = '2000-01-01T00:00:00.000Z';
const signature = { id: 'signature', signerName: 'Maya' };

function applyStart(job: JobState, at: string) {
  const decision = decideStart(job, { at }, bruno);
  return decision.outcome === 'apply' ? { ...job, ...decision.patch } : job;
}

describe('decideStart', () => {
  test('keeps the earliest unflagged start in any order of arrival', () => {
    const validStart = fc
      .nat(240)
      .map(minutes =>
        new Date(
          Date.parse(toInstant('17:00')) + minutes * MINUTE_MS,
        ).toISOString(),
      );
    const flaggedStarts = [YEAR_2000, '2030-01-01T00:00:00.000Z'];
    const arrivals = fc
      .array(validStart, { minLength: 1 })
      .chain(validStarts => {
        const starts = [...validStarts, ...flaggedStarts];
        return fc.tuple(
          fc.constant(validStarts),
          fc.shuffledSubarray(starts, { minLength: starts.length }),
        );
      });

    fc.assert(
      fc.property(arrivals, ([validStarts, starts]) => {
        expect(starts.reduce(applyStart, createJob()).startedAt).toBe(
          [...validStarts].sort()[0],
        );
      }),
      { seed: 1 },
    );
  });

  test('refuses a cancelled job', () => {
    expect(
      decideStart(
        createJob({ status: 'cancelled' }),
        { at: toInstant('18:00') },
        ana,
      ),
    ).toEqual({ outcome: 'refuse', code: 'job_cancelled' });
  });

  test("only flags a completed job for a partner's earlier start", () => {
    expect(
      decideStart(createCompletedJob(), { at: toInstant('17:40') }, bruno),
    ).toEqual({
      outcome: 'apply',
      patch: { timeFlags: ['earlier_start'], timeNote: null },
    });
  });

  test("ignores a partner's start between the start and the finish", () => {
    expect(
      decideStart(createCompletedJob(), { at: toInstant('18:10') }, bruno),
    ).toEqual({ outcome: 'ignore' });
  });

  test('refuses a start after the finish', () => {
    expect(
      decideStart(createCompletedJob(), { at: toInstant('19:10') }, bruno),
    ).toEqual({ outcome: 'refuse', code: 'job_completed' });
  });
});

describe('decideCompletion', () => {
  const request = { at: toInstant('19:30'), signature };

  test('stores the minutes and the signature', () => {
    expect(decideCompletion(createRunningJob(), request, ana)).toMatchObject({
      patch: {
        job: { status: 'completed', minutes: 90, signatureId: 'signature' },
        signature: { afterSignOff: false },
      },
    });
  });

  test.each([
    ['job_not_started', createJob()],
    ['job_cancelled', createRunningJob({ status: 'cancelled' })],
    ['no_task_done', createRunningJob({ doneCount: 0 })],
  ])('refuses with %s', (code, job) => {
    expect(decideCompletion(job, request, ana)).toEqual({
      outcome: 'refuse',
      code,
    });
  });

  test('ignores a second signed finish', () => {
    expect(
      decideCompletion(
        createCompletedJob({ signatureId: 'first' }),
        request,
        bruno,
      ),
    ).toEqual({ outcome: 'ignore' });
  });

  test('adds only the signature after a skip', () => {
    expect(decideCompletion(createCompletedJob(), request, bruno)).toEqual({
      outcome: 'apply',
      patch: {
        job: { signatureId: 'signature' },
        signature: expect.objectContaining({ afterSignOff: true }),
      },
    });
  });
});

test('decideClosure ends the job at its last entry', () => {
  expect(
    decideClosure(
      createRunningJob(),
      { reason: 'Phone lost' },
      createContext('admin'),
    ),
  ).toMatchObject({
    patch: {
      job: {
        finishedAt: toInstant('18:30'),
        signatureSkipReason: 'Phone lost',
      },
    },
  });
});

test.each([
  ['scheduled', 'apply', createJob()],
  ['started without a tick', 'apply', createRunningJob({ doneCount: 0 })],
  ['started with a tick', 'refuse', createRunningJob()],
  ['completed', 'refuse', createCompletedJob()],
  ['cancelled', 'ignore', createJob({ status: 'cancelled' })],
])('decideCancellation of a job that is %s is %s', (_name, outcome, job) => {
  expect(decideCancellation(job).outcome).toBe(outcome);
});

test.each([createJob(), createRunningJob()])(
  'decideReinstatement restores the status $status',
  job => {
    expect(decideReinstatement({ ...job, status: 'cancelled' })).toEqual({
      outcome: 'apply',
      patch: { status: job.status },
    });
  },
);
