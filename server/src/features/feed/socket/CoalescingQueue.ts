import { setImmediate } from 'node:timers/promises';

/** Processes one batch at a time. Items added meanwhile form the next batch, once each. */
export class CoalescingQueue<Item> {
  private readonly items = new Set<Item>();
  private isDraining = false;

  /** `processBatch` must not reject. */
  constructor(
    private readonly processBatch: (items: Item[]) => Promise<void>,
  ) {}

  addItem(item: Item): void {
    this.items.add(item);
    if (!this.isDraining) {
      void this.drainItems();
    }
  }

  private async drainItems(): Promise<void> {
    this.isDraining = true;
    while (this.items.size > 0) {
      // Lets the remaining I/O callbacks of this turn add their items.
      await setImmediate();
      const batch = [...this.items];
      this.items.clear();
      await this.processBatch(batch);
    }
    this.isDraining = false;
  }
}
