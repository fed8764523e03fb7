import type { FeedEvent, TaskEvent } from '@spruceline/contract';

/** The events that the customer's feed shows or takes back. */
export type ActivityEvent = Exclude<
  FeedEvent,
  { type: 'job_changed' | 'job_removed' }
>;

export interface EventRow {
  type: 'event';
  key: string;
  /** The day heading that the row is under. */
  date: string;
  event: ActivityEvent;
  /** True for a task of an expanded area. */
  isNested: boolean;
}

/** The ticks of a finished area, or those of an area that arrived late. */
export interface AreaRow {
  type: 'area';
  key: string;
  date: string;
  /** Newest first. */
  events: [TaskEvent, ...TaskEvent[]];
  taskCount: number;
  isFinished: boolean;
  isExpanded: boolean;
}

export type FeedRow =
  | EventRow
  | AreaRow
  | { type: 'heading'; key: string; date: string; siteName?: string }
  | { type: 'lastVisit'; key: string };
