import { DAY_MS } from '@spruceline/contract';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createMemoryDevice } from '../../../test/support/createMemoryDevice';
import { CachePersister } from './CachePersister';
import { createQueryClient } from './createQueryClient';

afterEach(() => {
  vi.useRealTimers();
});

async function openCache(storage = createMemoryDevice().cache) {
  const queryClient = createQueryClient();
  const persister = new CachePersister(queryClient, storage, 'user|');
  await persister.restore();
  persister.start();
  onTestFinished(() => {
    persister.stop();
    queryClient.clear();
  });
  async function addQuery(name, options = {}) {
    await queryClient.fetchQuery({
      queryKey: [name],
      queryFn: () => name,
      ...options,
    });
    await persister.flush();
  }
  async function readRestoredData() {
    const restored = await openCache(storage);
    return restored.queryClient.getQueriesData({}).map(([, data]) => data);
  }
  return { storage, queryClient, persister, addQuery, readRestoredData };
}

test('restores every query that has not opted out', async () => {
  const { addQuery, readRestoredData } = await openCache();

  await addQuery('customers');
  await addQuery('feed', { meta: { persist: false } });

  expect(await readRestoredData()).toEqual(['customers']);
});

test('after a month restores the pinned queries only', async () => {
  const { addQuery, readRestoredData } = await openCache();
  await addQuery('customers', { gcTime: Infinity });
  await addQuery('logins');

  vi.setSystemTime(Date.now() + 30 * DAY_MS);

  expect(await readRestoredData()).toEqual(['customers']);
});

test('writes only the queries that changed', async () => {
  const { storage, addQuery } = await openCache();
  await addQuery('customers');
  const setItem = vi.spyOn(storage, 'setItem');

  await addQuery('job');

  expect(setItem).toHaveBeenCalledExactlyOnceWith(
    'user|["job"]',
    expect.any(String),
  );
});

test('deletes the stored copy of a removed query', async () => {
  const { storage, queryClient, persister, addQuery } = await openCache();
  await addQuery('job');

  queryClient.removeQueries();
  await persister.flush();

  expect(await storage.listKeys()).toEqual([]);
});
