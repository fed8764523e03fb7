import { expect, test } from 'vitest';
import { auditWrites } from './auditWrites';

const createWrite = (at, done) => ({
  id: at,
  kind: 'job.task',
  body: { id: 'task', at, done },
});
const createEvent = (at, done, doneBy = 'ana') => ({
  at,
  taskId: 'task',
  task: { done, doneBy, doneAt: at },
});
const tick = createWrite('18:00', true);
const untick = createWrite('18:01', false);

test.each([
  ['a tick without an event', [tick], [], ['lost']],
  [
    'a tick with two events',
    [tick],
    [createEvent('18:00', true), createEvent('18:00', true)],
    ['doubled'],
  ],
  [
    "a tick after a partner's",
    [tick],
    [createEvent('17:59', true, 'bruno')],
    ['superseded'],
  ],
  [
    'an untick without an event',
    [tick, untick],
    [createEvent('18:00', true)],
    ['applied', 'lost'],
  ],
  [
    'events in the wrong order',
    [tick, untick],
    [createEvent('18:01', false), createEvent('18:00', true)],
    ['applied', 'lost'],
  ],
])('judges %s', (_, writes, events, expected) => {
  expect(auditWrites(writes, 'ana', events, new Set())).toEqual(expected);
});
