import { LIMITS } from '@spruceline/contract';
import { takeWhile } from 'es-toolkit';
import type { Write } from '../../store/Write';
import { isTaskWrite } from '../jobs/jobWrites';
import { FIRST_FIX_TIMEOUT_MS } from '../LocationTracker';
import { getFailuresByWriteId, RecordLocks } from './writeOrder';

/** The writes of one request. */
export type Batch = [Write, ...Write[]];

/** Returns how long `write` still waits for a location fix. */
export function getHoldMs({ heldUntil }: Write): number {
  const remainingMs = heldUntil === undefined ? 0 : heldUntil - Date.now();
  // A longer hold means that the clock was set back.
  return remainingMs > FIRST_FIX_TIMEOUT_MS ? 0 : Math.max(0, remainingMs);
}

function createBatch(first: Write, laterWrites: readonly Write[]): Batch {
  if (!isTaskWrite(first)) {
    return [first];
  }
  const taskWrites = takeWhile(
    laterWrites.filter(
      write => write.recordId === first.recordId && !write.isConfirmed,
    ),
    write => !write.failure && isTaskWrite(write),
  );
  return [first, ...taskWrites.slice(0, LIMITS.taskChangesPerRequest - 1)];
}

/** Selects the oldest write that no earlier write of a related record precedes. */
export function selectBatch(
  writes: readonly Write[],
  skippedRecordIds: ReadonlySet<string>,
): Batch | null {
  const failures = getFailuresByWriteId(writes);
  const locks = new RecordLocks();
  for (const [index, write] of writes.entries()) {
    if (write.isConfirmed || failures.has(write.id)) {
      continue;
    }
    const mustWait =
      skippedRecordIds.has(write.recordId) ||
      locks.blocksWrite(write) ||
      getHoldMs(write) > 0;
    if (!mustWait) {
      return createBatch(write, writes.slice(index + 1));
    }
    locks.addWrite(write);
  }
  return null;
}
