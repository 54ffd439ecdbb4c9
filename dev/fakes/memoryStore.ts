import type { KeyValueStore } from '../../lib/storage/keyValueStore';

export interface MemoryStore extends KeyValueStore {
  readonly items: Map<string, string>;
  /** Keys for which these return true make the call reject. Reassign them to change the faults. */
  failsRead: (key: string) => boolean;
  failsWrite: (key: string) => boolean;
}

/** An in-memory store that can be made to fail. */
export function createMemoryStore(
  initialItems: Iterable<readonly [string, string]> = [],
): MemoryStore {
  const items = new Map(initialItems);

  function readItem(key: string): string | null {
    if (store.failsRead(key)) throw new Error(`Simulated read failure for key ${key}`);
    return items.get(key) ?? null;
  }

  function checkWrite(key: string): void {
    if (store.failsWrite(key)) throw new Error(`Simulated write failure for key ${key}`);
  }

  const store: MemoryStore = {
    items,
    failsRead: () => false,
    failsWrite: () => false,
    getItem: async (key) => readItem(key),
    multiGet: async (keys) => keys.map((key) => [key, readItem(key)]),
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      checkWrite(key);
      items.set(key, value);
    },
    async removeItem(key) {
      checkWrite(key);
      items.delete(key);
    },
  };
  return store;
}
