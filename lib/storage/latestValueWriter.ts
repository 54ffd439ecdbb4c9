import type { KeyValueStore } from './keyValueStore';
import { writeValue, type StoredValue } from './storedValues';

export interface LatestValueWriter<Value> {
  write(value: Value): void;
  /** Tries again to write a value whose write failed. */
  retry(): void;
}

/**
 * Writes at once, with no debounce, so a force-quit loses nothing that had time to reach the disk.
 * Values that arrive during a write collapse into the latest. `onFailure` is called once for each
 * unbroken series of failures.
 */
export function createLatestValueWriter<Value extends object>(
  store: KeyValueStore,
  storedValue: StoredValue<Value>,
  onFailure?: () => void,
): LatestValueWriter<Value> {
  let unwritten: { value: Value } | null = null;
  let isWriting = false;
  let isFailing = false;

  async function flushPendingValue(): Promise<void> {
    if (isWriting || !unwritten) return;
    const attempted = unwritten;
    isWriting = true;
    try {
      await writeValue(store, storedValue, attempted.value);
      isFailing = false;
      if (unwritten === attempted) unwritten = null;
    } catch {
      if (!isFailing) onFailure?.();
      isFailing = true;
    }
    isWriting = false;
    if (unwritten !== attempted) void flushPendingValue();
  }

  return {
    write(value) {
      unwritten = { value };
      void flushPendingValue();
    },
    retry: () => void flushPendingValue(),
  };
}
