import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface QueryStatus {
  isLoading: boolean;
  error: unknown;
  refetch: () => unknown;
}

interface Props {
  query: QueryStatus;
  /** True while there is nothing to show. Cached data is shown despite an error. */
  isEmpty: boolean;
  empty?: ReactNode;
  skeleton?: ReactNode;
  compact?: boolean;
  children?: ReactNode;
}

/** Picks the content, or the loading, offline, error or empty state of a query. */
export function QueryState({
  query,
  isEmpty,
  empty,
  skeleton = <Skeleton />,
  compact,
  children,
}: Props): ReactNode {
  if (!isEmpty) {
    return children;
  }
  if (query.error) {
    return (
      <ErrorState
        compact={compact}
        error={query.error}
        onRetry={() => query.refetch()}
      />
    );
  }
  return query.isLoading ? skeleton : empty;
}
