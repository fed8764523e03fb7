import type { ApiClient } from '../../api/ApiClient';
import { useUserContext } from './clientContexts';

/** Returns the signed-in user's HTTP client. */
export function useApi(): ApiClient {
  return useUserContext().api;
}
