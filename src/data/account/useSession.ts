import type { Session } from '@spruceline/contract';
import { useStore } from 'zustand';
import { useUserContext } from '../core/clientContexts';

/** Requires a signed-in user. */
export function useSession(): Session {
  return useStore(useUserContext().session);
}
