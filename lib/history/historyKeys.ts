import { DRAFT_KEY } from '../calculation/draft';
import type { KeyValueStore } from '../storage/keyValueStore';
import { getPreservedKeyPrefix } from '../storage/storedValue';
import { addTimeouts } from '../storage/timeout';

export const CALCULATION_PREFIX = 'truebore/calculation/';
export const PROJECT_PREFIX = 'truebore/project/';
export const PRESERVED_DRAFT_PREFIX = getPreservedKeyPrefix(DRAFT_KEY);

/** In the order of loading, so that the first rows already show their projects. */
const HISTORY_PREFIXES = [PROJECT_PREFIX, PRESERVED_DRAFT_PREFIX, CALCULATION_PREFIX];

export function getCalculationKey(id: string): string {
  return CALCULATION_PREFIX + id;
}

export function getProjectKey(id: string): string {
  return PROJECT_PREFIX + id;
}

export function isHistoryKey(key: string): boolean {
  return HISTORY_PREFIXES.some((prefix) => key.startsWith(prefix));
}

/** Newest first within each prefix: ids are version 7 UUIDs, which sort by creation time. */
export async function listHistoryKeys(
  store: KeyValueStore,
  prefixes: readonly string[] = HISTORY_PREFIXES,
): Promise<string[]> {
  const keys = await addTimeouts(store).getAllKeys();
  return prefixes.flatMap((prefix) =>
    keys
      .filter((key) => key.startsWith(prefix))
      .sort()
      .reverse(),
  );
}
