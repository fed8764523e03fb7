import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useUserContext } from './clientContexts';

/** Reads a draft that another screen edits, again each time this screen gains focus. */
export function useDraftOnFocus<Draft>(name: string): Draft | null {
  const { drafts } = useUserContext();
  const [draft, setDraft] = useState(() => drafts.read<Draft>(name));
  useFocusEffect(
    useCallback(() => setDraft(drafts.read<Draft>(name)), [drafts, name]),
  );
  return draft;
}
