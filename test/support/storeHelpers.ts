import type { MemoryStore } from '../../dev/fakes/memoryStore';
import { getCalculationKey } from '../../lib/history/historyKeys';

export function countRecords(store: MemoryStore): number {
  return [...store.items.keys()].filter((key) => key.startsWith(getCalculationKey(''))).length;
}

/** Makes every write and removal take `delayMs` on the fake clock. */
export function delayWrites(store: MemoryStore, delayMs: number): void {
  const { setItem, removeItem } = store;
  const waitForDelay = () => new Promise((resolve) => setTimeout(resolve, delayMs));
  store.setItem = (key, value) => waitForDelay().then(() => setItem(key, value));
  store.removeItem = (key) => waitForDelay().then(() => removeItem(key));
}
