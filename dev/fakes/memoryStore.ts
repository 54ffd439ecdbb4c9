import type { KeyValueStore } from '../../lib/storage/keyValueStore';

type KeyPredicate = (key: string) => boolean;

/** Reassign the predicates to change the faults. */
export interface MemoryStore extends KeyValueStore {
  readonly items: Map<string, string>;
  /** Keys for which these return true make the call reject. */
  failsRead: KeyPredicate;
  failsWrite: KeyPredicate;
  /** Keys for which these return true make the call never settle. */
  stallsRead: KeyPredicate;
  stallsWrite: KeyPredicate;
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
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

  async function writeItem(key: string, value: string | null): Promise<void> {
    if (store.stallsWrite(key)) return createPendingPromise();
    if (store.failsWrite(key)) throw new Error(`Simulated write failure for key ${key}`);
    if (value === null) items.delete(key);
    else items.set(key, value);
  }

  const store: MemoryStore = {
    items,
    failsRead: () => false,
    failsWrite: () => false,
    stallsRead: () => false,
    stallsWrite: () => false,
    getItem: async (key) => (store.stallsRead(key) ? createPendingPromise() : readItem(key)),
    multiGet: async (keys) =>
      keys.some(store.stallsRead)
        ? createPendingPromise()
        : keys.map((key) => [key, readItem(key)]),
    getAllKeys: async () => [...items.keys()],
    setItem: writeItem,
    removeItem: (key) => writeItem(key, null),
  };
  return store;
}
