import type { Coordinates } from '@spruceline/contract';
import { useApi } from '../core/useApi';

/** Returns a function that resolves to null when no address is found or the lookup fails. */
export function useFindAddress(): (
  position: Coordinates,
) => Promise<string | null> {
  const api = useApi();
  return ({ lat, lng }) =>
    api.post<{ address: string | null }>('/geocode/reverse', { lat, lng }).then(
      reply => reply.address,
      () => null,
    );
}
