import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createEventSource } from '../../../test/support/createTestEvents';
import { createTestJob, TOILETS } from '../../../test/support/createTestJob';
import { createTestSession } from '../../../test/support/createTestSession';
import { buildFeedRows } from './feedRows';

const job = createTestJob(createTestSession('customer'), {
  status: 'in_progress',
  tasks: [
    { label: 'Basins', ...TOILETS },
    { label: 'Mirrors', ...TOILETS },
    ...['Sink', 'Bins', 'Floor', 'Fridge'].map(label => ({ label })),
  ],
});

function createTimes(time, receivedTime = time) {
  return {
    at: `2027-01-07T${time}:00.000Z`,
    receivedAt: `2027-01-07T${receivedTime}:00.000Z`,
  };
}

/** Takes `events` in the order of their arrival. */
function describeRows(events, options = {}) {
  const rows = buildFeedRows([...events].reverse(), {
    toDate: instant => instant.slice(0, 10),
    expandedKeys: [],
    lastVisitSeq: null,
    ...options,
  });
  return rows.map(row => {
    if (row.type === 'heading') {
      return row.siteName ?? row.date;
    }
    if (row.type === 'event') {
      return row.event.task?.label ?? row.event.type;
    }
    return row.type === 'area'
      ? `${row.events[0].task.areaName} x${row.taskCount}`
      : row.key;
  });
}

test('lists rows newest first under day headings', () => {
  const { startJob, tickTask } = createEventSource(job);
  const events = [
    startJob({ at: '2027-01-06T23:50:00.000Z' }),
    tickTask(2, createTimes('00:05')),
    tickTask(3, createTimes('00:09')),
  ];

  expect(describeRows(events)).toEqual([
    '2027-01-07',
    'Bins',
    'Sink',
    '2027-01-06',
    'job_started',
  ]);
});

test('starts a heading where the site changes', () => {
  const { tickTask } = createEventSource(job);
  const depotEvent = createEventSource(
    { ...job, siteName: 'Depot' },
    3,
  ).startJob(createTimes('18:05'));
  const events = [
    tickTask(2, createTimes('18:00')),
    tickTask(3, createTimes('18:01')),
    depotEvent,
  ];

  expect(describeRows(events, { showsSite: true })).toEqual([
    'Depot',
    'job_started',
    'Harbour House',
    'Bins',
    'Sink',
  ]);
});

test('folds a finished area into one row at its last tick', () => {
  const { tickTask } = createEventSource(job);
  const events = [
    tickTask(0, createTimes('18:00')),
    tickTask(2, createTimes('18:01')),
    tickTask(1, createTimes('18:02')),
  ];

  expect(describeRows(events).slice(1)).toEqual(['Toilets x2', 'Sink']);
});

test('counts every task of a finished area whose first ticks are not loaded', () => {
  const { tickTask } = createEventSource(job);
  tickTask(0);

  expect(describeRows([tickTask(1)]).slice(1)).toEqual(['Toilets x2']);
});

test('unfolds an area when one of its ticks is taken back', () => {
  const { tickTask, untickTask } = createEventSource(job);

  expect(
    describeRows([tickTask(0), tickTask(1), untickTask(1)]).slice(1),
  ).toEqual(['Basins']);
});

test('places a late tick at the time it was done', () => {
  const { tickTask } = createEventSource(job);
  const events = [
    tickTask(2, createTimes('18:30')),
    tickTask(3, createTimes('18:10', '18:40')),
  ];

  expect(describeRows(events).slice(1)).toEqual(['Sink', 'Bins']);
});

test('groups the late ticks of an unfinished area', () => {
  const { tickTask } = createEventSource(job);

  expect(
    describeRows(
      [2, 3, 4].map(index => tickTask(index, createTimes('18:10', '18:40'))),
    ).slice(1),
  ).toEqual(['Kitchen x3']);
});

test.each(['2000-01-01T00:00:00.000Z', '2031-01-01T00:00:00.000Z'])(
  'places a tick stamped %s by its receive time',
  at => {
    const { tickTask } = createEventSource(job);
    const events = [
      tickTask(2, createTimes('18:00')),
      tickTask(3, { ...createTimes('18:01'), at }),
      tickTask(4, createTimes('18:02')),
    ];

    expect(describeRows(events)).toEqual([
      '2027-01-07',
      'Floor',
      'Bins',
      'Sink',
    ]);
  },
);

test('puts the last-visit line under every unseen row, late ones too', () => {
  const { tickTask } = createEventSource(job);
  const events = [
    tickTask(2, createTimes('18:00')),
    tickTask(3, createTimes('18:30')),
    tickTask(0, createTimes('18:10', '18:40')),
  ];

  expect(describeRows(events, { lastVisitSeq: 2 }).slice(1)).toEqual([
    'Bins',
    'Basins',
    'lastVisit',
    'Sink',
  ]);
});

test('draws no last-visit line when nothing is new', () => {
  expect(
    describeRows([createEventSource(job).tickTask(2)], { lastVisitSeq: 1 }),
  ).not.toContain('lastVisit');
});

test('shows exactly the tasks that are done, once each, after any ticks and unticks', () => {
  const change = fc.record({
    taskIndex: fc.nat(job.tasks.length - 1),
    done: fc.boolean(),
    minute: fc.integer({ min: 10, max: 16 }),
  });
  const expandedKeys = job.tasks.map(task => `${job.id}/${task.areaId}`);
  const labels = job.tasks.map(task => task.label);

  fc.assert(
    fc.property(fc.array(change, { maxLength: 30 }), changes => {
      const { tickTask, untickTask } = createEventSource(job);
      const events = changes.map(({ taskIndex, done, minute }) =>
        (done ? tickTask : untickTask)(
          taskIndex,
          createTimes(`18:${minute}`, '18:16'),
        ),
      );
      const expectedLabels = labels.filter(
        (_, index) =>
          changes.findLast(({ taskIndex }) => taskIndex === index)?.done,
      );

      const shownLabels = describeRows(events, { expandedKeys }).filter(text =>
        labels.includes(text),
      );

      expect(shownLabels.sort()).toEqual(expectedLabels.sort());
    }),
    { seed: 1 },
  );
});
