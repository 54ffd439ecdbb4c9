import { calculationSchema, type SavedCalculation } from './calculationSchema';
import { decodeValue, encodeValue } from './codec';
import type { KeyValueStore } from './keyValueStore';
import { createTaskQueue } from './taskQueue';

export const FREE_HISTORY_LIMIT = 10;

const KEY_PREFIX = 'truebore/calculation/';
/** Small enough to decode within a frame, so that taps are answered between batches. */
const BATCH_SIZE = 25;

export interface CalculationBatch {
  calculations: SavedCalculation[];
  unreadableCount: number;
}

/** Every method rejects if the store does. */
export interface CalculationRepository {
  /** Reads every record, newest first. Unreadable records are counted and left untouched. */
  readAll(onBatch: (batch: CalculationBatch) => void): Promise<void>;
  /** Writes a record unless `maxCount` others are stored already. A null `maxCount` is no limit. */
  write(calculation: SavedCalculation, maxCount: number | null): Promise<'saved' | 'limit-reached'>;
  remove(id: string): Promise<void>;
}

export function getCalculationKey(id: string): string {
  return KEY_PREFIX + id;
}

/** One key per calculation and no index, so that each write is atomic and independent. */
export function createCalculationRepository(store: KeyValueStore): CalculationRepository {
  // Writes are serialized so that two saves cannot both pass the limit check.
  const enqueue = createTaskQueue();

  async function listKeys(): Promise<string[]> {
    return (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function readBatch(keys: string[]): Promise<CalculationBatch> {
    const batch: CalculationBatch = { calculations: [], unreadableCount: 0 };
    for (const [key, text] of await store.multiGet(keys)) {
      // The record was deleted after the keys were listed.
      if (text === null) continue;
      const calculation = decodeValue(calculationSchema, text);
      if (calculation && getCalculationKey(calculation.id) === key)
        batch.calculations.push(calculation);
      else batch.unreadableCount += 1;
    }
    return batch;
  }

  return {
    async readAll(onBatch) {
      // Ids are version 7 UUIDs, which sort by creation time.
      const keys = (await listKeys()).sort().reverse();
      for (let start = 0; start < keys.length; start += BATCH_SIZE) {
        onBatch(await readBatch(keys.slice(start, start + BATCH_SIZE)));
      }
    },

    write: (calculation, maxCount) =>
      enqueue(async () => {
        const key = getCalculationKey(calculation.id);
        if (maxCount !== null) {
          const keys = await listKeys();
          if (keys.length >= maxCount && !keys.includes(key)) return 'limit-reached';
        }
        await store.setItem(key, encodeValue(calculation));
        return 'saved';
      }),

    remove: (id) => enqueue(() => store.removeItem(getCalculationKey(id))),
  };
}
