import { useMemo } from 'react';
import { useUserContext } from './clientContexts';

interface DraftHandle<Draft> {
  /** The draft that was stored when the component mounted. */
  initialDraft: Draft | null;
  /** Stores synchronously and does not re-render. Throws StorageFullError. */
  saveDraft(draft: Draft): void;
  clearDraft(): void;
}

/** A JSON value of the signed-in user that survives restarts and signing out. */
export function useDraft<Draft>(name: string): DraftHandle<Draft> {
  const { drafts } = useUserContext();
  return useMemo(
    () => ({
      initialDraft: drafts.read<Draft>(name),
      saveDraft: draft => drafts.save(name, draft),
      clearDraft: () => drafts.remove(name),
    }),
    [drafts, name],
  );
}
