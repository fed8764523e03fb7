import { setTimeout } from 'node:timers/promises';

/** Enlarges the batches under load. An item added to an idle queue does not wait. */
const BATCH_INTERVAL_MS = 5;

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
      const batch = [...this.items];
      this.items.clear();
      await this.processBatch(batch);
      await setTimeout(BATCH_INTERVAL_MS);
    }
    this.isDraining = false;
  }
}
