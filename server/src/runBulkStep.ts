import { availableParallelism } from 'node:os';
import { Semaphore } from 'es-toolkit';

/** A step occupies about two cores, with PostgreSQL's share and the garbage collector's. */
const CORES_PER_STEP = 4;

const semaphore = new Semaphore(
  Math.ceil(availableParallelism() / CORES_PER_STEP),
);

/**
 * PDFs, imports and exports take turns step by step, which leaves half of the
 * cores to requests and the feed. `step` must not wait for a database connection.
 */
export async function runBulkStep<Result>(
  step: () => Promise<Result>,
): Promise<Result> {
  await semaphore.acquire();
  try {
    return await step();
  } finally {
    semaphore.release();
  }
}
