import { expect, test, vi } from 'vitest';
import { createMemoryDevice } from '../../test/support/createMemoryDevice';
import { StorageFullError } from '../types/StorageFullError';
import { PersistentQueue } from './PersistentQueue';

function createQueue(storage = createMemoryDevice().storage) {
  const queue = new PersistentQueue(storage, 'queue|');
  return {
    queue,
    storage,
    getIds: () => queue.getItems().map(item => item.id),
  };
}

test('restores the order of appending, whatever order the storage lists', () => {
  const { queue, storage } = createQueue();
  queue.append([{ id: 'b' }, { id: 'c' }]);
  queue.append([{ id: 'a' }]);

  const restored = createQueue({
    ...storage,
    listKeys: () => storage.listKeys().sort(),
  });

  expect(restored.getIds()).toEqual(['b', 'c', 'a']);
});

test('stores no item of an append that fills the device', () => {
  const { queue, storage, getIds } = createQueue();
  const { setItem } = storage;
  storage.setItem = vi
    .fn()
    .mockImplementationOnce(setItem)
    .mockThrow(new Error('No space'));

  expect(() => queue.append([{ id: 'a' }, { id: 'b' }])).toThrow(
    StorageFullError,
  );

  expect([...getIds(), ...storage.listKeys()]).toEqual([]);
});

test.each([
  ['a corrupt item', '{"version":1,"val'],
  [
    'an item of a later format',
    '{"version":2,"value":{"id":"b","sequence":2}}',
  ],
])('skips %s and leaves it stored', (_, text) => {
  const { queue, storage } = createQueue();
  queue.append([{ id: 'a' }]);
  storage.setItem('queue|b', text);

  expect(createQueue(storage).getIds()).toEqual(['a']);
  expect(storage.getItem('queue|b')).toBe(text);
});

test('an update does not bring back an item that another tab removed', () => {
  const { queue, storage } = createQueue();
  queue.append([{ id: 'a' }]);
  createQueue(storage).queue.remove(['a']);

  queue.update(['a'], () => ({ sequence: 2 }));

  expect(storage.listKeys()).toEqual([]);
});
