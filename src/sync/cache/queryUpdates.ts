import {
  hashKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { noop, uniq, uniqBy } from 'es-toolkit';
import { isRefusal } from '../../api/ApiError';

/** A query with `gcTime: Infinity` is kept current for offline use. */
export function isPinned(query: Pick<Query, 'gcTime'>): boolean {
  return query.gcTime === Infinity;
}

/**
 * Changes a query's data. A response in flight may predate the change, so
 * `update` is applied to that response too and must be idempotent.
 */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const query = queryClient.getQueryCache().get<Data>(hashKey(queryKey));
  if (!query) {
    return;
  }
  const applyUpdate = (): void => {
    const { data } = query.state;
    const updatedData = data === undefined ? data : update(data);
    if (updatedData !== data) {
      query.setState({ data: updatedData });
    }
  };
  if (query.state.fetchStatus === 'fetching') {
    query.promise?.then(applyUpdate, noop);
  }
  applyUpdate();
}

/** Returns each query under one of `keyPrefixes` once. */
export function findQueries(
  queryClient: QueryClient,
  keyPrefixes: readonly QueryKey[],
): Query[] {
  return uniq(
    uniqBy(keyPrefixes, queryKey => hashKey(queryKey)).flatMap(queryKey =>
      queryClient.getQueryCache().findAll({ queryKey }),
    ),
  );
}

async function refreshQuery(query: Query): Promise<void> {
  // react-query joins a first fetch instead of restarting it.
  if (query.state.data === undefined) {
    await query.promise?.catch(noop);
  }
  query.invalidate();
  // A restored query has no `queryFn` until its feature has used it.
  const canFetch = query.options.queryFn !== undefined && !query.isDisabled();
  if (canFetch && (query.isActive() || isPinned(query))) {
    await query.fetch(undefined, { cancelRefetch: true });
  }
}

/**
 * Marks `queries` stale and refetches the active and pinned ones. Resolves to
 * false if one of them should be tried again.
 */
export async function refreshQueries(
  queries: readonly Query[],
): Promise<boolean> {
  const results = await Promise.allSettled(queries.map(refreshQuery));
  return results.every(
    result => result.status === 'fulfilled' || isRefusal(result.reason),
  );
}
