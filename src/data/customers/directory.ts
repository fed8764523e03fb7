import {
  type Customer,
  type CustomerChanges,
  LIMITS,
} from '@spruceline/contract';
import type { ApiClient } from '../../api/ApiClient';
import { ApiError } from '../../api/ApiError';
import { getSearchText, sortCustomers } from './customerSearch';

/** The device's copy of the company's customers. */
export interface Directory {
  cursor: string;
  /** Sorted by name. */
  customers: Customer[];
}

async function applyChanges(
  api: ApiClient,
  previous?: Directory,
): Promise<Directory> {
  const customersById = new Map(
    previous?.customers.map(customer => [customer.id, customer]),
  );
  let cursor = previous?.cursor;
  let changes: CustomerChanges;
  do {
    changes = await api.get('/customers/changes', {
      cursor,
      limit: LIMITS.pageSize,
    });
    changes.items.forEach(customer => customersById.set(customer.id, customer));
    changes.deletedIds.forEach(id => customersById.delete(id));
    // Fills the search cache page by page, so that the first keystroke does not.
    changes.items.forEach(getSearchText);
    cursor = changes.cursor;
  } while (changes.hasMore);
  return cursor === previous?.cursor
    ? previous
    : { cursor, customers: sortCustomers([...customersById.values()]) };
}

/** Downloads only what changed since `previous`. Unchanged customers keep their identity. */
export async function fetchDirectory(
  api: ApiClient,
  previous?: Directory,
): Promise<Directory> {
  try {
    return await applyChanges(api, previous);
  } catch (error) {
    // The server was restored from a backup that is older than this copy.
    if (error instanceof ApiError && error.code === 'invalid_cursor') {
      return applyChanges(api);
    }
    throw error;
  }
}
