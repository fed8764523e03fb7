import { useCallback } from 'react';
import type { NewWrite } from '../../store/Write';
import { enqueueWrites } from '../../sync/outbox/outboxActions';
import { useUserContext } from './clientContexts';

/**
 * Returns a function that stores all of its writes in the outbox and returns
 * their ids, or stores none and throws StorageFullError.
 */
export function useEnqueueWrite(): (...writes: NewWrite[]) => string[] {
  const context = useUserContext();
  return useCallback((...writes) => enqueueWrites(context, writes), [context]);
}
