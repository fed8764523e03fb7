import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { EventSequencer } from './EventSequencer';

/** Joins at `firstSeq`, after which the stored feed has the events 1 to `storedSeq`. */
async function createJoinedSequencer(firstSeq: number, storedSeq: number) {
  const storedEvents = range(1, storedSeq + 1).map(seq => ({ seq }));
  const api = {
    get: async (_path, { after, limit }) => ({
      items:
        after === undefined
          ? storedEvents.slice(-limit)
          : storedEvents.slice(after, after + limit),
      nextCursor: after + limit < storedSeq ? 'next' : null,
    }),
  };
  const deliveredSeqs: number[] = [];
  const onCaughtUp = vi.fn();
  const sequencer = new EventSequencer(api, {
    onEvents: events => deliveredSeqs.push(...events.map(event => event.seq)),
    onCaughtUp,
  });
  onTestFinished(() => sequencer.stop());
  async function join(seq: number, socketSeqs: number[] = []) {
    onCaughtUp.mockClear();
    sequencer.handleJoin(seq);
    socketSeqs.forEach(socketSeq => sequencer.handleEvent({ seq: socketSeq }));
    const [hasGap] = await vi.waitUntil(() => onCaughtUp.mock.lastCall);
    return { hasGap, deliveredSeqs };
  }
  await join(firstSeq);
  return join;
}

test('an event from both the catch-up and the socket is delivered once', async () => {
  const rejoin = await createJoinedSequencer(10, 13);

  expect(await rejoin(12, [13, 14])).toEqual({
    hasGap: false,
    deliveredSeqs: [11, 12, 13, 14],
  });
});

test('a server process that lags repeats no event', async () => {
  const rejoin = await createJoinedSequencer(10, 11);

  expect((await rejoin(8, [9, 10, 11])).deliveredSeqs).toEqual([11]);
});

test('events flow again after the database is restored from a backup', async () => {
  const rejoin = await createJoinedSequencer(500, 20);

  expect(await rejoin(20, [21])).toEqual({ hasGap: true, deliveredSeqs: [21] });
});

test('a catch-up stops at 5,000 events and reports the gap', async () => {
  const rejoin = await createJoinedSequencer(0, 20_000);

  const { hasGap, deliveredSeqs } = await rejoin(20_000);

  expect(hasGap).toBe(true);
  expect(deliveredSeqs).toHaveLength(5000);
});
