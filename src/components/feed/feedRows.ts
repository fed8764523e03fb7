import { DAY_MS, isReceivedLate, type TaskEvent } from '@spruceline/contract';
import { groupBy, partition, uniqBy } from 'es-toolkit';
import type {
  ActivityEvent,
  AreaRow,
  EventRow,
  FeedRow,
} from '../../types/FeedRow';

const MAX_PLAUSIBLE_DELAY_MS = 30 * DAY_MS;
const MIN_LATE_GROUP_SIZE = 3;

interface RowOptions {
  toDate: (instant: string) => string;
  expandedKeys: readonly string[];
  lastVisitSeq: number | null;
  /** Starts a heading at each change of site too, for a feed that mixes several. */
  showsSite: boolean;
}

interface Entry {
  row: EventRow | AreaRow;
  time: string;
  /** The highest number among the row's events. */
  seq: number;
}

export function isLate(event: ActivityEvent): boolean {
  return isReceivedLate(event.at, event.receivedAt);
}

export function getLatestEvent(row: EventRow | AreaRow): ActivityEvent {
  return row.type === 'area' ? row.events[0] : row.event;
}

/** A wrong device clock must not pin a row to the top or bury it. */
function getSortTime(event: ActivityEvent): string {
  const delayMs = Date.parse(event.receivedAt) - Date.parse(event.at);
  return delayMs < 0 || delayMs > MAX_PLAUSIBLE_DELAY_MS
    ? event.receivedAt
    : event.at;
}

/** Drops each untick together with the ticks before it. `events` is newest first. */
export function omitRevertedTicks(
  events: readonly ActivityEvent[],
): ActivityEvent[] {
  return uniqBy(events, event =>
    'task' in event ? event.taskId : event.seq,
  ).filter(event => event.type !== 'task_undone');
}

function createEventEntry(event: ActivityEvent, { toDate }: RowOptions): Entry {
  const time = getSortTime(event);
  return {
    time,
    seq: event.seq,
    row: {
      type: 'event',
      key: String(event.seq),
      date: toDate(time),
      event,
      isNested: false,
    },
  };
}

/** `areaEvents` holds the ticks and unticks of one area of one job, newest first. */
function createAreaEntries(
  key: string,
  areaEvents: TaskEvent[],
  options: RowOptions,
): Entry[] {
  const ticks = omitRevertedTicks(areaEvents) as TaskEvent[];
  const { areaDoneCount, areaTaskCount } = areaEvents[0] as TaskEvent;
  const isFinished = areaTaskCount > 1 && areaDoneCount === areaTaskCount;
  const [foldedTicks, otherTicks] = partition(
    ticks,
    tick => isFinished || isLate(tick),
  );
  const seq = foldedTicks[0]?.seq;
  if (
    seq === undefined ||
    (!isFinished && foldedTicks.length < MIN_LATE_GROUP_SIZE)
  ) {
    return ticks.map(tick => createEventEntry(tick, options));
  }

  const events = foldedTicks.sort(
    (a, b) => Date.parse(b.at) - Date.parse(a.at),
  ) as AreaRow['events'];
  const time = getSortTime(events[0]);
  const row: AreaRow = {
    type: 'area',
    key,
    date: options.toDate(time),
    events,
    // Earlier ticks of a finished area may be on a page that is not loaded yet.
    taskCount: isFinished ? areaTaskCount : events.length,
    isFinished,
    isExpanded: options.expandedKeys.includes(key),
  };
  return [
    { row, time, seq },
    ...otherTicks.map(tick => createEventEntry(tick, options)),
  ];
}

function compareNewestFirst(a: Entry, b: Entry): number {
  if (a.time === b.time) {
    return b.seq - a.seq;
  }
  return a.time < b.time ? 1 : -1;
}

/** Turns events (highest `seq` first) into rows, ordered by when the work was done. */
export function buildFeedRows(
  events: readonly ActivityEvent[],
  options: RowOptions,
): FeedRow[] {
  const [taskEvents, otherEvents] = partition(events, event => 'task' in event);
  const areas = groupBy(
    taskEvents,
    event => `${event.jobId}/${event.task.areaId}`,
  );
  const entries = [
    ...otherEvents.map(event => createEventEntry(event, options)),
    ...Object.entries(areas).flatMap(([key, areaEvents]) =>
      createAreaEntries(key, areaEvents, options),
    ),
  ].sort(compareNewestFirst);
  const lastUnseenEntry = entries
    .filter(entry => entry.seq > (options.lastVisitSeq ?? Infinity))
    .at(-1);

  const getSiteName = (row: Entry['row']): string | undefined =>
    options.showsSite ? getLatestEvent(row).siteName : undefined;
  const rows: FeedRow[] = [];
  entries.forEach(({ row }, index) => {
    const previousEntry = entries[index - 1];
    const { date } = row;
    if (previousEntry && previousEntry === lastUnseenEntry) {
      rows.push({ type: 'lastVisit', key: 'lastVisit' });
    }
    const siteName = getSiteName(row);
    if (
      date !== previousEntry?.row.date ||
      siteName !== getSiteName(previousEntry.row)
    ) {
      rows.push({ type: 'heading', key: `heading/${row.key}`, date, siteName });
    }
    rows.push(row);
    if (row.type === 'area' && row.isExpanded) {
      row.events.forEach(event =>
        rows.push({
          type: 'event',
          key: String(event.seq),
          date,
          event,
          isNested: true,
        }),
      );
    }
  });
  return rows;
}
