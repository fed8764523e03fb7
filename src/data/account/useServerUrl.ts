import { useStore } from 'zustand';
import { useClient } from '../core/clientContexts';

export function useServerUrl(): string {
  return useStore(useClient().account, state => state.serverUrl);
}
