import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  addLiveEvents,
  addOlderEvents,
  RETAINED_EVENT_COUNT,
} from './feedWindow';

function createWindow(seqs) {
  return {
    events: seqs.map(seq => ({ seq })),
    hasOlderEvents: false,
    hasNewerEvents: false,
  };
}

function receiveEvents(feed, seqs, pausedSeq = null) {
  return seqs.reduce(
    (current, seq) => addLiveEvents(current, [{ seq }], pausedSeq),
    feed,
  );
}

function getSeqs(feed) {
  return feed.events.map(event => event.seq);
}

test('skips live events that the fetched page already holds', () => {
  expect(getSeqs(receiveEvents(createWindow([2, 1]), [2, 3]))).toEqual([
    3, 2, 1,
  ]);
});

test('a followed feed stays bounded, and can page back to what it dropped', () => {
  const feed = receiveEvents(createWindow([]), range(1, 10_001));

  expect(feed.events.length).toBeLessThan(2 * RETAINED_EVENT_COUNT);
  expect(getSeqs(feed)).toEqual(range(10_000, 10_000 - feed.events.length, -1));
  expect(feed.hasOlderEvents).toBe(true);
});

test("a paused feed keeps the reader's rows and bounds its backlog", () => {
  const feed = receiveEvents(
    createWindow(range(3000, 0, -1)),
    range(3001, 10_001),
    3000,
  );

  expect(getSeqs(feed)).toEqual(range(3000 + RETAINED_EVENT_COUNT, 0, -1));
  expect(feed.hasNewerEvents).toBe(true);
});

test('adds no live event after a gap', () => {
  const feed = { ...createWindow([1]), hasNewerEvents: true };

  expect(getSeqs(receiveEvents(feed, [900]))).toEqual([1]);
});

test('discards an older page that no longer adjoins the window', () => {
  expect(
    getSeqs(addOlderEvents(createWindow([9, 8]), createWindow([2, 1]), 3)),
  ).toEqual([9, 8]);
});
