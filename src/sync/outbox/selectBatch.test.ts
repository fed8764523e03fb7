import { DAY_MS } from '@spruceline/contract';
import { expect, test } from 'vitest';
import { selectBatch } from './selectBatch';

const BLOCKING_FAILURE = { code: 'conflict', isBlocking: true };

function selectIds(writes, skippedRecordIds = []) {
  return selectBatch(writes, new Set(skippedRecordIds))?.map(write => write.id);
}

test("joins a job's ticks across the writes of other records", () => {
  expect(
    selectIds([
      { id: '1', recordId: 'job', kind: 'job.task' },
      { id: '2', recordId: 'other', kind: 'job.task' },
      { id: '3', recordId: 'job', kind: 'job.task' },
    ]),
  ).toEqual(['1', '3']);
});

test('does not move a tick ahead of another write of its job', () => {
  expect(
    selectIds([
      { id: '1', recordId: 'job', kind: 'job.task' },
      { id: '2', recordId: 'job', kind: 'job.irregularity' },
      { id: '3', recordId: 'job', kind: 'job.task' },
    ]),
  ).toEqual(['1']);
});

test('holds the writes that depend on a failed one, also indirectly', () => {
  expect(
    selectIds([
      { id: '1', recordId: 'customer', failure: BLOCKING_FAILURE },
      { id: '2', recordId: 'site', dependsOn: ['customer'] },
      { id: '3', recordId: 'area', dependsOn: ['site'] },
      { id: '4', recordId: 'template' },
    ]),
  ).toEqual(['4']);
});

test("holds a job's edit behind an unsent write that changes several jobs", () => {
  const writes = [
    { id: '1', recordId: 'invoicing', previews: [{ id: 'job' }] },
    { id: '2', recordId: 'job' },
  ];

  expect(selectIds(writes, ['invoicing'])).toBeUndefined();
});

test('holds a change to a record that an unsent write depends on', () => {
  const writes = [
    { id: '1', recordId: 'job', dependsOn: ['worker'] },
    { id: '2', recordId: 'worker' },
  ];

  expect(selectIds(writes, ['job'])).toBeUndefined();
});

test('sends a job that only shares a dependency with an unsent one', () => {
  const writes = [
    { id: '1', recordId: 'job', dependsOn: ['worker'] },
    { id: '2', recordId: 'other', dependsOn: ['worker'] },
  ];

  expect(selectIds(writes, ['job'])).toEqual(['2']);
});

test('holds a write that waits for a fix, and the writes behind it', () => {
  expect(
    selectIds([
      { id: '1', recordId: 'job', heldUntil: Date.now() + 9000 },
      { id: '2', recordId: 'job' },
    ]),
  ).toBeUndefined();
});

test('releases a held write after the clock was set back', () => {
  expect(
    selectIds([{ id: '1', recordId: 'job', heldUntil: Date.now() + DAY_MS }]),
  ).toEqual(['1']);
});
