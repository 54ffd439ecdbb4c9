import { v7 as createUuid } from 'uuid';

import { decodeValue, encodeValue, type DecodeOutcome, type StoredFormat } from './format';
import type { KeyValueStore } from './keyValueStore';
import { addTimeouts, TimeoutError } from './timeout';

/** A value of which there is one per install. */
export interface StoredValue<Value> {
  key: string;
  format: StoredFormat<Value>;
  createDefault: () => Value;
}

/** `failed` means that the store rejected the read or timed out. */
export type ReadStatus = DecodeOutcome<unknown>['status'] | 'failed';

export interface LoadedValue<Value> {
  /** The default, unless `status` is `read`. */
  value: Value;
  status: ReadStatus;
}

/** Reads `key`, with one more attempt after a rejection other than a timeout. */
export function readText(store: KeyValueStore, key: string): Promise<string | null> {
  const { getItem } = addTimeouts(store);
  return getItem(key).catch((error: unknown) => {
    if (error instanceof TimeoutError) throw error;
    return getItem(key);
  });
}

/** Never rejects. */
export async function loadValue<Value>(
  store: KeyValueStore,
  { key, format, createDefault }: StoredValue<Value>,
): Promise<LoadedValue<Value>> {
  const outcome = await readText(store, key).then(
    (text) => decodeValue(format, text),
    () => ({ status: 'failed' as const }),
  );
  return outcome.status === 'read' ? outcome : { status: outcome.status, value: createDefault() };
}

/** The start of the keys that hold preserved copies of `key`. */
export function getPreservedKeyPrefix(key: string): string {
  return `${key}/preserved/`;
}

/**
 * Returns a function that writes the value and rejects on failure. Unless `readStatus` shows that
 * the caller has seen what the key holds, the first write copies that text to a preserved key, and
 * fails if it cannot.
 */
export function createValueWriter<Value extends object>(
  store: KeyValueStore,
  { key, format }: StoredValue<Value>,
  readStatus: ReadStatus,
): (value: Value) => Promise<void> {
  const { setItem } = addTimeouts(store);
  let isOverwritable = readStatus === 'read' || readStatus === 'absent';

  return async (value) => {
    if (!isOverwritable) {
      const text = await readText(store, key);
      if (text !== null) await setItem(getPreservedKeyPrefix(key) + createUuid(), text);
      isOverwritable = true;
    }
    await setItem(key, encodeValue(format, value));
  };
}
