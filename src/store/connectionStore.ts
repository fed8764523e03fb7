import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Connection {
  /** `live`: the channel is joined and every missed event is delivered. */
  status: 'live' | 'reconnecting' | 'offline';
  /** While offline, epoch milliseconds of the last contact since the launch. */
  offlineSince: number | null;
}

export function createConnectionStore(): StoreApi<Connection> {
  return createStore<Connection>(() => ({
    status: 'reconnecting',
    offlineSince: null,
  }));
}
