import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Connection {
  /** `live`: the channel is joined and every missed event is delivered. */
  status: 'live' | 'reconnecting' | 'offline';
  /** Epoch milliseconds of the last contact. Null unless `status` is offline. */
  offlineSince: number | null;
}

export function createConnectionStore(): StoreApi<Connection> {
  return createStore<Connection>(() => ({
    status: 'reconnecting',
    offlineSince: null,
  }));
}
