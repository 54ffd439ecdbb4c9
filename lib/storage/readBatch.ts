import type { KeyValueStore } from './keyValueStore';
import { addTimeouts, TimeoutError } from './timeout';

/** Small enough to decode between frames, so that input is handled between batches. */
export const BATCH_SIZE = 25;

export interface StoredText {
  key: string;
  text: string;
}

export interface TextBatch {
  /** A key that no longer exists is left out. */
  items: StoredText[];
  failedKeys: string[];
}

/** Rejects only if several keys all time out, which means that the store itself has stalled. */
async function readEachKey(store: KeyValueStore, keys: readonly string[]): Promise<TextBatch> {
  const batch: TextBatch = { items: [], failedKeys: [] };
  let timeoutCount = 0;
  await Promise.all(
    keys.map(async (key) => {
      try {
        const text = await store.getItem(key);
        if (text !== null) batch.items.push({ key, text });
      } catch (error) {
        batch.failedKeys.push(key);
        if (error instanceof TimeoutError) timeoutCount += 1;
      }
    }),
  );
  if (keys.length > 1 && timeoutCount === keys.length)
    throw new TimeoutError(`All ${keys.length} keys of a batch timed out`);
  return batch;
}

/** `multiGet` rejects as a whole, so after a rejection each key is read separately. */
export async function readBatch(store: KeyValueStore, keys: readonly string[]): Promise<TextBatch> {
  const timedStore = addTimeouts(store);
  try {
    const pairs = await timedStore.multiGet(keys);
    const items = pairs.flatMap(([key, text]) => (text === null ? [] : [{ key, text }]));
    return { items, failedKeys: [] };
  } catch {
    return readEachKey(timedStore, keys);
  }
}

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
