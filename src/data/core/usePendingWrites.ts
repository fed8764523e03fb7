import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Write } from '../../store/Write';
import { useUserContext } from './clientContexts';

/** Returns the writes that satisfy `predicate` and have not failed, oldest first. */
export function usePendingWrites(
  predicate: (write: Write) => boolean,
): Write[] {
  return useStore(
    useUserContext().outbox.store,
    useShallow(({ items }) =>
      items.filter(write => !write.failure && predicate(write)),
    ),
  );
}
