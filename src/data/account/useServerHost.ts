import { useServerUrl } from './useServerUrl';

/** Returns the server's address without its scheme. */
export function useServerHost(): string {
  return useServerUrl().replace(/^https?:\/\//, '');
}
