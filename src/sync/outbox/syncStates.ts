import type { PendingUpload } from '../../store/PendingUpload';
import type { Write } from '../../store/Write';
import type { SyncState } from '../../types/SyncState';

export interface UnsentWork {
  writes: readonly Write[];
  uploads: readonly PendingUpload[];
}

/** Returns the state of each record that is not synced, by id. */
export function getSyncStates(work: UnsentWork): Map<string, SyncState> {
  const states = new Map<string, SyncState>();
  const addState = (recordId: string, isFailed: boolean): void => {
    if (isFailed || !states.has(recordId)) {
      states.set(recordId, isFailed ? 'failed' : 'pending');
    }
  };
  for (const { recordId, previews, failure, isConfirmed } of work.writes) {
    if (!isConfirmed) {
      addState(recordId, failure !== undefined);
      previews?.forEach(({ id }) => addState(id, failure !== undefined));
    }
  }
  for (const { jobId, failure } of work.uploads) {
    addState(jobId, failure !== undefined);
  }
  return states;
}
