import type { SavedCalculation } from '../calculation/record';
import { readBatch, splitIntoBatches } from '../storage/readBatch';
import { decodeItem, encodeCalculation } from './historyItem';
import { CALCULATION_PREFIX, getCalculationKey, listHistoryKeys } from './historyKeys';
import type { HistoryStore } from './historyStore';

export const FREE_HISTORY_LIMIT = 10;

export type SaveOutcome = 'saved' | 'limit-reached' | 'failed';

/** Adds a record, unless `maxCount` readable records are stored. A null `maxCount` is no limit. */
export type AddCalculation = (
  calculation: SavedCalculation,
  maxCount: number | null,
) => Promise<SaveOutcome>;

/** Null if the record is absent or unreadable. */
export async function readCalculation(
  store: HistoryStore,
  id: string,
): Promise<SavedCalculation | null> {
  const item = await store.readItem(getCalculationKey(id));
  return item?.kind === 'calculation' ? item.calculation : null;
}

/** Applies `update` to the stored records, and resolves to the number that were written. */
export function updateCalculations(
  store: HistoryStore,
  ids: readonly string[],
  update: (calculation: SavedCalculation) => SavedCalculation,
): Promise<number> {
  return store.updateItems(ids.map(getCalculationKey), (item) =>
    item.kind === 'calculation' ? encodeCalculation(update(item.calculation)) : null,
  );
}

/** Reads no record below `maxCount` keys, and stops once `maxCount` readable ones are found. */
async function listCountedKeys(
  { keyValueStore }: HistoryStore,
  maxCount: number,
): Promise<string[]> {
  const keys = await listHistoryKeys(keyValueStore, [CALCULATION_PREFIX]);
  if (keys.length < maxCount) return keys;

  const readableKeys: string[] = [];
  for (const batchKeys of splitIntoBatches(keys)) {
    const { items, failedKeys } = await readBatch(keyValueStore, batchKeys);
    if (failedKeys.length >= maxCount)
      throw new Error(`${failedKeys.length} failed reads leave the record count unknown`);
    for (const item of items) {
      if (decodeItem(item).kind === 'calculation') readableKeys.push(item.key);
    }
    if (readableKeys.length >= maxCount) break;
  }
  return readableKeys;
}

export function createCalculationAdder(store: HistoryStore): AddCalculation {
  // Keys that passed the limit check during the current series of overlapping saves. They count
  // before their writes resolve, so no save has to wait for another.
  const admittedKeys = new Set<string>();
  let activeCount = 0;

  const addCalculation: AddCalculation = async (calculation, maxCount) => {
    const item = encodeCalculation(calculation);
    if (maxCount !== null) {
      const countedKeys = new Set([...(await listCountedKeys(store, maxCount)), ...admittedKeys]);
      if (countedKeys.size >= maxCount && !countedKeys.has(item.key)) return 'limit-reached';
      admittedKeys.add(item.key);
    }
    if ((await store.writeItems([item])) === 1) return 'saved';
    admittedKeys.delete(item.key);
    return 'failed';
  };

  return async (calculation, maxCount) => {
    activeCount += 1;
    const outcome = await addCalculation(calculation, maxCount).catch(() => 'failed' as const);
    activeCount -= 1;
    if (activeCount === 0) admittedKeys.clear();
    return outcome;
  };
}
