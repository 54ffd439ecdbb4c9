import type { KeyValueStore } from '../storage/keyValueStore';
import { readBatch, splitIntoBatches, type StoredText } from '../storage/readBatch';
import { readText } from '../storage/storedValue';
import { createKeyedTaskQueue } from '../storage/taskQueue';
import { addTimeouts } from '../storage/timeout';
import {
  buildHistoryContent,
  createIndexItem,
  type HistoryContent,
  type IndexItem,
} from './historyIndex';
import { decodeItem, type HistoryItem } from './historyItem';
import { listHistoryKeys } from './historyKeys';

export type LoadStatus = 'idle' | 'loading' | 'ready' | 'failed';

/** While `status` is `loading`, the content holds the newest records only. */
export interface HistorySnapshot extends HistoryContent {
  status: LoadStatus;
}

/**
 * The history keys, and an index of them in memory. The index changes only after the matching
 * write has succeeded. Each key has its own queue, and every call to the store has a timeout.
 */
export class HistoryStore {
  private readonly itemsByKey = new Map<string, IndexItem>();
  /** Keys changed since `load` started. A batch read before that change holds a stale value. */
  private readonly changedKeys = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private readonly enqueue = createKeyedTaskQueue();
  private status: LoadStatus = 'idle';
  /** Null after a change. It is rebuilt on demand, so a save does not sort the records. */
  private snapshot: HistorySnapshot | null = null;

  constructor(readonly keyValueStore: KeyValueStore) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getSnapshot = (): HistorySnapshot =>
    (this.snapshot ??= { status: this.status, ...buildHistoryContent(this.itemsByKey) });

  /** Does nothing while loading or once loaded. */
  async load(): Promise<void> {
    if (this.status !== 'ready') await this.reload();
  }

  async reload(): Promise<void> {
    if (this.status === 'loading') return;
    this.changedKeys.clear();
    this.publish('loading');
    const isLoaded = await this.indexAllKeys().catch(() => false);
    this.publish(isLoaded ? 'ready' : 'failed');
  }

  /** Null if `key` does not exist. Never rejects. */
  readItem(key: string): Promise<HistoryItem | null> {
    return readText(this.keyValueStore, key).then(
      (text) => (text === null ? null : decodeItem({ key, text })),
      () => ({ kind: 'unreadable', cause: 'read-failed' }),
    );
  }

  /** Writes new keys, and resolves to the number written. It stops once a whole batch fails. */
  async writeItems(
    items: readonly StoredText[],
    onProgress?: (fraction: number) => void,
  ): Promise<number> {
    const batches = splitIntoBatches(items);
    let writtenCount = 0;
    for (const [index, batch] of batches.entries()) {
      const successCount = await this.countSuccesses(
        batch.map((item) => this.enqueue(item.key, () => this.writeItem(item))),
      );
      if (successCount === 0) break;
      writtenCount += successCount;
      onProgress?.((index + 1) / batches.length);
    }
    this.publish();
    return writtenCount;
  }

  /**
   * Replaces each stored item with the result of `update`, and resolves to the number replaced.
   * `update` returns null to refuse an item, which it must do for an unreadable one.
   */
  async updateItems(
    keys: readonly string[],
    update: (item: HistoryItem) => StoredText | null,
  ): Promise<number> {
    const updateItem = async (key: string): Promise<void> => {
      const item = await this.readItem(key);
      const updated = item && update(item);
      if (!updated) throw new Error(`Key ${key} is absent or unreadable`);
      await this.writeItem(updated);
    };
    let updatedCount = 0;
    for (const batch of splitIntoBatches(keys)) {
      updatedCount += await this.countSuccesses(
        batch.map((key) => this.enqueue(key, () => updateItem(key))),
      );
    }
    this.publish();
    return updatedCount;
  }

  /**
   * Removes the keys in order, and resolves to their texts for Undo. After a failure it writes back
   * those already removed, and resolves to null.
   */
  async removeItems(keys: readonly string[]): Promise<StoredText[] | null> {
    const removedItems: StoredText[] = [];
    try {
      for (const key of keys) {
        await this.enqueue(key, async () => {
          const text = await readText(this.keyValueStore, key);
          await this.removeKey(key);
          if (text !== null) removedItems.push({ key, text });
        });
      }
    } catch {
      await this.writeItems(removedItems);
      return null;
    }
    this.publish();
    return removedItems;
  }

  /** Removes keys without reading them, and resolves to whether all were removed. */
  async discardItems(keys: readonly string[]): Promise<boolean> {
    const removedCount = await this.countSuccesses(
      keys.map((key) => this.enqueue(key, () => this.removeKey(key))),
    );
    this.publish();
    return removedCount === keys.length;
  }

  /** Resolves to false if there are keys and every read failed. */
  private async indexAllKeys(): Promise<boolean> {
    const keys = await listHistoryKeys(this.keyValueStore);
    let failedCount = 0;
    let hasPublishedEntries = false;
    for (const batchKeys of splitIntoBatches(keys)) {
      const { items, failedKeys } = await readBatch(this.keyValueStore, batchKeys);
      const decodedItems = items.map((item) => [item.key, decodeItem(item)] as const);
      for (const [key, item] of decodedItems) this.indexUnlessChanged(key, item);
      for (const key of failedKeys)
        this.indexUnlessChanged(key, { kind: 'unreadable', cause: 'read-failed' });
      failedCount += failedKeys.length;

      if (!hasPublishedEntries && decodedItems.some(([, item]) => item.kind === 'calculation')) {
        hasPublishedEntries = true;
        this.publish();
      }
    }
    return failedCount === 0 || failedCount < keys.length;
  }

  private indexUnlessChanged(key: string, item: HistoryItem): void {
    if (!this.changedKeys.has(key)) this.itemsByKey.set(key, createIndexItem(item));
  }

  private async writeItem(item: StoredText): Promise<void> {
    await addTimeouts(this.keyValueStore).setItem(item.key, item.text);
    this.changedKeys.add(item.key);
    if (this.status !== 'idle') this.itemsByKey.set(item.key, createIndexItem(decodeItem(item)));
  }

  private async removeKey(key: string): Promise<void> {
    await addTimeouts(this.keyValueStore).removeItem(key);
    this.changedKeys.add(key);
    this.itemsByKey.delete(key);
  }

  private async countSuccesses(tasks: Promise<void>[]): Promise<number> {
    const outcomes = await Promise.allSettled(tasks);
    return outcomes.filter(({ status }) => status === 'fulfilled').length;
  }

  private publish(status = this.status): void {
    this.status = status;
    this.snapshot = null;
    this.listeners.forEach((listener) => listener());
  }
}
