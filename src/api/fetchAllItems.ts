import { LIMITS, type Page } from '@spruceline/contract';
import type { ApiClient, QueryParams } from './ApiClient';

/** Reads every page of a list route. */
export async function fetchAllItems<Item>(
  api: ApiClient,
  path: string,
  params?: QueryParams,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api.get(path, {
      ...params,
      limit: LIMITS.pageSize,
      cursor,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
