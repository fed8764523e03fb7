import type { FeedEvent } from '@spruceline/contract';
import {
  redactIrregularity,
  redactJobSummary,
  redactName,
  redactTask,
  type Viewer,
} from '../jobs/redaction';
import type { EventPayload } from './EventRecorder';

export interface StoredEvent {
  seq: number;
  payload: EventPayload;
}

/** Returns the event in the form of the viewer's role, for REST and socket alike. */
export function toViewerEvent(
  { seq, payload }: StoredEvent,
  viewer: Viewer,
): FeedEvent {
  if (payload.type === 'job_removed') {
    return { seq, ...payload };
  }
  const actorName = payload.actorName && redactName(payload.actorName, viewer);
  const event = { seq, ...payload, actorName };
  switch (event.type) {
    case 'task_done':
    case 'task_undone':
      return { ...event, task: redactTask(event.task, viewer) };
    case 'irregularity_created':
    case 'irregularity_resolved':
      return {
        ...event,
        irregularity: redactIrregularity(event.irregularity, viewer),
      };
    case 'job_started':
    case 'job_completed':
    case 'job_changed':
      return { ...event, job: redactJobSummary(event.job, viewer) };
  }
}
