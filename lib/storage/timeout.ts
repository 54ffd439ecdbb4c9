import type { KeyValueStore } from './keyValueStore';

export const STORAGE_TIMEOUT_MS = 5000;

export class TimeoutError extends Error {}

/** Rejects with a TimeoutError if `promise` has not settled in time. The work is not canceled. */
export function limitDuration<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`No result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/**
 * A store whose calls reject instead of stalling. A write that timed out can still complete, but
 * not after a later one, because AsyncStorage runs its calls in order.
 */
export function addTimeouts(store: KeyValueStore): KeyValueStore {
  return {
    getItem: (key) => limitDuration(store.getItem(key), STORAGE_TIMEOUT_MS),
    setItem: (key, value) => limitDuration(store.setItem(key, value), STORAGE_TIMEOUT_MS),
    removeItem: (key) => limitDuration(store.removeItem(key), STORAGE_TIMEOUT_MS),
    getAllKeys: () => limitDuration(store.getAllKeys(), STORAGE_TIMEOUT_MS),
    multiGet: (keys) => limitDuration(store.multiGet(keys), STORAGE_TIMEOUT_MS),
  };
}
