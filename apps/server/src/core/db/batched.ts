import type { Db } from './database';
import { isDatabaseAway } from './failures';
import type { Statement } from './prepared';

const LARGEST_BATCH = 64;

interface Batching<Item> {
  /** How many batches may be under way. */
  atOnce: number;
  /** Items with the same key are never under way together, and keep their order. */
  keyOf?(item: Item): string;
}

interface Call<Item, Result> {
  item: Item;
  key: string | undefined;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

class Batcher<Item, Result> {
  private waiting: Call<Item, Result>[] = [];
  private readonly busyKeys = new Set<string | undefined>();
  private underWay = 0;
  private starting: NodeJS.Immediate | undefined;

  constructor(
    private readonly runAll: (items: Item[]) => Promise<Result[]>,
    private readonly batching: Batching<Item>,
  ) {}

  add(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ item, key: this.batching.keyOf?.(item), resolve, reject });
      this.startSoon();
    });
  }

  // Waits for the other requests that this turn of the event loop has read.
  private startSoon(): void {
    this.starting ??= setImmediate(() => {
      this.starting = undefined;
      this.startBatch();
    });
  }

  private startBatch(): void {
    if (this.underWay >= this.batching.atOnce) return;
    const batch: Call<Item, Result>[] = [];
    for (const call of this.waiting.splice(0)) {
      const mustWait = batch.length === LARGEST_BATCH || this.busyKeys.has(call.key);
      (mustWait ? this.waiting : batch).push(call);
      if (!mustWait && call.key !== undefined) this.busyKeys.add(call.key);
    }
    if (batch.length > 0) void this.run(batch);
  }

  private async run(batch: Call<Item, Result>[]): Promise<void> {
    this.underWay++;
    try {
      const results = await this.runAll(batch.map((call) => call.item));
      batch.forEach((call, index) => call.resolve(results[index] as Result));
    } catch (error) {
      // In an outage, those behind would otherwise wait out one time-out after another.
      const behind = isDatabaseAway(error) ? this.waiting.splice(0) : [];
      for (const call of [...batch, ...behind]) call.reject(error);
    }
    for (const call of batch) this.busyKeys.delete(call.key);
    this.underWay--;
    if (this.waiting.length > 0) this.startSoon();
  }
}

/**
 * Lets the calls of a rush share a statement, which answers in the order of its items. A lone call
 * runs at once. None joins a statement that has begun, so each sees all that was committed before it.
 */
export function batched<Item, Result>(
  statement: Statement<Item[], Result[]>,
  batching: Batching<Item>,
): Statement<Item, Result> {
  const batchers = new WeakMap<Db, Batcher<Item, Result>>();
  return (db, item) => {
    const batcher = batchers.get(db) ?? new Batcher((items) => statement(db, items), batching);
    batchers.set(db, batcher);
    return batcher.add(item);
  };
}
