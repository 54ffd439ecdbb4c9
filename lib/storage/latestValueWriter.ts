import type { KeyValueStore } from './keyValueStore';
import { createValueWriter, type ReadStatus, type StoredValue } from './storedValue';

export interface LatestValueWriter<Value> {
  write(value: Value): void;
  /** Starts a write that is delayed, or that failed. Call it whenever the app changes state. */
  flush(): void;
}

interface WriterOptions {
  /** The status of the read that gave the initial value. */
  readStatus: ReadStatus;
  /** The longest time that a value waits for later ones. By default it is written at once. */
  delayMs?: number;
  /** Called once for each unbroken series of failures. */
  onFailure?: () => void;
}

/** Coalesces the values that arrive during the delay, or during a write, into the latest. */
export function createLatestValueWriter<Value extends object>(
  store: KeyValueStore,
  storedValue: StoredValue<Value>,
  { readStatus, delayMs = 0, onFailure }: WriterOptions,
): LatestValueWriter<Value> {
  const writeValue = createValueWriter(store, storedValue, readStatus);
  let pending: { value: Value } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWriting = false;
  let isFailing = false;

  async function writePendingValue(): Promise<void> {
    if (isWriting || !pending) return;
    const attempted = pending;
    isWriting = true;
    try {
      await writeValue(attempted.value);
      isFailing = false;
      if (pending === attempted) pending = null;
    } catch {
      if (!isFailing) onFailure?.();
      isFailing = true;
    }
    isWriting = false;
    if (pending !== attempted && timer === undefined) void writePendingValue();
  }

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    void writePendingValue();
  }

  return {
    flush,
    write(value) {
      pending = { value };
      if (delayMs === 0) flush();
      else timer ??= setTimeout(flush, delayMs);
    },
  };
}
