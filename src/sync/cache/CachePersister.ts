import { DAY_MS } from '@spruceline/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { CacheStorage, Unsubscribe } from '../../device/Device';
import { deserializeValue, serializeValue } from '../../store/storedValue';
import { isPinned } from './queryUpdates';

const SAVE_DELAY_MS = 500;
const MAX_UNPINNED_AGE_MS = 7 * DAY_MS;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  savedAt: number;
  isPinned: boolean;
}

/** Mirrors the data of each query to its own key of the device's cache. */
export class CachePersister {
  /** The stored data by query hash, to detect changes by identity. */
  private readonly savedData = new Map<string, unknown>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastSave: Promise<void> = Promise.resolve();
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: CacheStorage,
    private readonly keyPrefix: string,
  ) {}

  async restore(): Promise<void> {
    const keys = await this.listKeys();
    await Promise.all(keys.map(key => this.restoreQuery(key)));
  }

  start(): void {
    this.unsubscribe = this.queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' || event.type === 'removed') {
        // A failed save is repeated with the next change.
        this.timer ??= setTimeout(
          () => this.flush().catch(noop),
          SAVE_DELAY_MS,
        );
      }
    });
  }

  /** Resolves when every change made before the call is stored. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.lastSave = this.lastSave.catch(noop).then(() => this.saveChanges());
    return this.lastSave;
  }

  stop(): void {
    clearTimeout(this.timer);
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  async clear(): Promise<void> {
    await this.lastSave.catch(noop);
    const keys = await this.listKeys();
    await Promise.all(keys.map(key => this.storage.removeItem(key)));
  }

  private async listKeys(): Promise<string[]> {
    const keys = await this.storage.listKeys();
    return keys.filter(key => key.startsWith(this.keyPrefix));
  }

  private async restoreQuery(key: string): Promise<void> {
    const stored = deserializeValue<StoredQuery>(
      await this.storage.getItem(key),
    );
    if (
      stored === null ||
      (!stored.isPinned && Date.now() - stored.savedAt > MAX_UNPINNED_AGE_MS)
    ) {
      await this.storage.removeItem(key);
      return;
    }
    const query = this.queryClient.getQueryCache().build(this.queryClient, {
      queryKey: stored.queryKey,
      ...(stored.isPinned && { gcTime: Infinity }),
    });
    query.setData(stored.data, { updatedAt: stored.savedAt, manual: true });
    query.invalidate();
    this.savedData.set(query.queryHash, query.state.data);
  }

  private async saveChanges(): Promise<void> {
    if (this.unsubscribe === null) {
      return;
    }
    const queryCache = this.queryClient.getQueryCache();
    const queries = queryCache.getAll();
    const removedHashes = [...this.savedData.keys()].filter(
      queryHash => queryCache.get(queryHash)?.state.data === undefined,
    );
    for (const queryHash of removedHashes) {
      await this.storage.removeItem(this.keyPrefix + queryHash);
      this.savedData.delete(queryHash);
    }
    for (const query of queries) {
      const { queryHash, queryKey, meta } = query;
      const { data } = query.state;
      if (meta?.persist !== false && data !== this.savedData.get(queryHash)) {
        const stored: StoredQuery = {
          queryKey,
          data,
          savedAt: Date.now(),
          isPinned: isPinned(query),
        };
        const key = this.keyPrefix + queryHash;
        await this.storage.setItem(key, serializeValue(stored));
        this.savedData.set(queryHash, data);
      }
    }
  }
}
