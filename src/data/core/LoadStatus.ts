import type { ApiError } from '../../api/ApiError';

export interface LoadStatus {
  /** True while there is neither data nor an error. */
  isLoading: boolean;
  /** The error of the latest request. Cached data may still be present. */
  error: ApiError | null;
  refetch(): Promise<unknown>;
}
