import { availableParallelism } from 'node:os';
import { once, Semaphore } from 'es-toolkit';

/** A step occupies about two cores, with PostgreSQL's share and the garbage collector's. */
export const BULK_SLOT_COUNT = Math.ceil(availableParallelism() / 4);
/** A longer step continues without its slot, so that a large PDF stalls no import or export. */
const MAX_SLOT_HOLD_MS = 500;

const semaphore = new Semaphore(BULK_SLOT_COUNT);

/** PDFs, imports and exports take turns step by step, which leaves half of the cores to requests and the feed. */
export async function runBulkStep<Result>(
  step: () => Promise<Result>,
): Promise<Result> {
  await semaphore.acquire();
  const releaseSlot = once(() => semaphore.release());
  const timer = setTimeout(releaseSlot, MAX_SLOT_HOLD_MS);
  try {
    return await step();
  } finally {
    clearTimeout(timer);
    releaseSlot();
  }
}
