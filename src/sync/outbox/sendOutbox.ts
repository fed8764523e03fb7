import { noop } from 'es-toolkit';
import type { Write } from '../../store/Write';
import { isPinned, refreshQueries, findQueries } from '../cache/queryUpdates';
import { jobKeys } from '../jobs/jobKeys';
import type { UserContext } from '../UserContext';
import { selectBatch } from './selectBatch';
import { sendBatch } from './sendBatch';

/**
 * A confirmed write stays in the outbox until the stored cache has its effect,
 * so that neither a slow refetch nor a restart shows the state before it.
 */
async function removeConfirmedWrites(context: UserContext): Promise<void> {
  const writes = context.outbox.getItems().filter(write => write.isConfirmed);
  if (writes.length === 0) {
    return;
  }
  const queries = findQueries(
    context.queryClient,
    writes.flatMap(write => write.invalidates ?? []),
  );
  // These are not refetched, and would show their old data when mounted again.
  queries
    .filter(query => query.getObserversCount() === 0 && !isPinned(query))
    .forEach(query => context.queryClient.getQueryCache().remove(query));
  if (!(await refreshQueries(queries))) {
    throw new Error('A query of a confirmed write could not be refetched');
  }
  // On a full device, removing the writes and their images is what frees space.
  await context.cachePersister.flush().catch(noop);
  context.outbox.remove(writes.map(write => write.id));
}

/** Sends every write that is due. Rejects if any must be tried again. */
export async function sendOutbox(context: UserContext): Promise<void> {
  const skippedRecordIds = new Set<string>();
  let batch = selectBatch(context.outbox.getItems(), skippedRecordIds);
  while (batch !== null) {
    try {
      await sendBatch(context, batch);
    } catch {
      skippedRecordIds.add(batch[0].recordId);
    }
    batch = selectBatch(context.outbox.getItems(), skippedRecordIds);
  }
  await removeConfirmedWrites(context);
  if (skippedRecordIds.size > 0) {
    throw new Error(`Writes of ${skippedRecordIds.size} records were not sent`);
  }
}

/** Another tab got the reply to `write`, so this tab refetches in its place. */
export function confirmWithoutReply(write: Write): Write {
  const { recordId, invalidates = [] } = write;
  return {
    ...write,
    isConfirmed: true,
    invalidates: [...invalidates, jobKeys.detail(recordId)],
  };
}
