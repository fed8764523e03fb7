import { useStore } from 'zustand';
import type { Connection } from '../../store/connectionStore';
import { useUserSync } from './clientContexts';

export function useConnection(): Connection {
  return useStore(useUserSync().liveFeed.connection);
}
