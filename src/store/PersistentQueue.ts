import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage, Unsubscribe } from '../device/Device';
import { readValue, writeValue } from './storedValue';

export interface QueueItem {
  id: string;
  /** Orders the queue. A counter, because the device's clock can go back. */
  sequence: number;
}

function compareItems(first: QueueItem, second: QueueItem): number {
  return first.sequence - second.sequence;
}

/**
 * An ordered list that stores each item under its own key, so that the cost of
 * appending is independent of its length and tabs never overwrite each other.
 */
export class PersistentQueue<Item extends QueueItem> {
  readonly store: StoreApi<{ items: readonly Item[] }>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {
    const items: readonly Item[] = storage
      .listKeys()
      .filter(key => key.startsWith(keyPrefix))
      .flatMap(key => readValue<Item>(storage, key) ?? [])
      .sort(compareItems);
    this.store = createStore(() => ({ items }));
  }

  getItems(): readonly Item[] {
    return this.store.getState().items;
  }

  /** Stores all of `newItems`, or none and throws StorageFullError. */
  append(newItems: readonly Omit<Item, 'sequence'>[]): void {
    const firstSequence = (this.getItems().at(-1)?.sequence ?? 0) + 1;
    const items = newItems.map(
      (item, index) => ({ ...item, sequence: firstSequence + index }) as Item,
    );
    try {
      items.forEach(item => this.saveItem(item));
    } catch (error) {
      items.forEach(({ id }) => this.storage.removeItem(this.keyPrefix + id));
      throw error;
    }
    this.store.setState({ items: [...this.getItems(), ...items] });
  }

  /** Changes items in memory only. A restart reverts the change. */
  updateInMemory(
    ids: readonly string[],
    getPatch: (item: Item) => Partial<Item>,
  ): Item[] {
    const idSet = new Set(ids);
    const items = this.getItems().map(item =>
      idSet.has(item.id) ? { ...item, ...getPatch(item) } : item,
    );
    const changedItems = items.filter(item => idSet.has(item.id));
    if (changedItems.length > 0) {
      this.store.setState({ items });
    }
    return changedItems;
  }

  update(
    ids: readonly string[],
    getPatch: (item: Item) => Partial<Item>,
  ): void {
    const changedItems = this.updateInMemory(ids, getPatch);
    try {
      changedItems
        // Another tab may have removed the item.
        .filter(({ id }) => this.storage.getItem(this.keyPrefix + id) !== null)
        .forEach(item => this.saveItem(item));
    } catch {
      // The stored item stays valid, and a full device must keep sending.
    }
  }

  /** Stores `item` in place of the one with its id, or throws StorageFullError. */
  replace(item: Item): void {
    this.saveItem(item);
    this.store.setState({
      items: this.getItems().map(other =>
        other.id === item.id ? item : other,
      ),
    });
  }

  remove(ids: readonly string[]): void {
    if (ids.length === 0) {
      return;
    }
    const idSet = new Set(ids);
    ids.forEach(id => this.storage.removeItem(this.keyPrefix + id));
    this.store.setState({
      items: this.getItems().filter(item => !idSet.has(item.id)),
    });
  }

  /** Mirrors other tabs. `replaceRemoved` can keep an item they removed in memory. */
  watchOtherTabs(replaceRemoved?: (item: Item) => Item | null): Unsubscribe {
    return this.storage.onExternalChange(key => {
      if (!key.startsWith(this.keyPrefix)) {
        return;
      }
      const id = key.slice(this.keyPrefix.length);
      const previousItem = this.getItems().find(item => item.id === id);
      const otherItems = this.getItems().filter(item => item.id !== id);
      const item =
        readValue<Item>(this.storage, key) ??
        (previousItem && replaceRemoved?.(previousItem));
      this.store.setState({
        items: item ? [...otherItems, item].sort(compareItems) : otherItems,
      });
    });
  }

  private saveItem(item: Item): void {
    writeValue(this.storage, this.keyPrefix + item.id, item);
  }
}
