import { readBackup, type Backup, type FileProblem } from '../export/backup/backupFile';
import type { PickedFile, ReportProgress } from '../export/backup/files';
import type { KeyValueStore } from '../storage/keyValueStore';
import { readBatch, splitIntoBatches } from '../storage/readBatch';
import { listHistoryKeys } from './historyKeys';
import { createConflictCopy, hasSameContent } from './mergeItem';
import { validateBackup, type ContentProblem, type IncomingItem } from './validateBackup';

export interface RestoreProblem extends Pick<ContentProblem, 'name'> {
  problem: FileProblem | ContentProblem['problem'] | 'storage-failed';
}

export interface PlannedItem extends IncomingItem {
  /** True for the file's version of an item whose stored version differs. */
  isCopy: boolean;
}

export interface RestorePlan extends Pick<Backup, 'scope' | 'createdAt' | 'preparedBy'> {
  /** Only keys that do not exist, so applying the plan changes no stored value. */
  items: PlannedItem[];
  /** Items of the file that are stored already. */
  existingCount: number;
  isHistoryEmpty: boolean;
}

async function planItems(
  store: KeyValueStore,
  storedKeys: ReadonlySet<string>,
  incomingItems: readonly IncomingItem[],
  onProgress: ReportProgress,
): Promise<PlannedItem[]> {
  const plannedByKey = new Map<string, PlannedItem>();
  const isKeyFree = (key: string): boolean => !storedKeys.has(key) && !plannedByKey.has(key);
  const batches = splitIntoBatches(incomingItems);

  for (const [index, batch] of batches.entries()) {
    const keys = batch.map(({ key }) => key).filter((key) => storedKeys.has(key));
    const storedItems = keys.length > 0 ? (await readBatch(store, keys)).items : [];
    for (const item of batch) {
      if (isKeyFree(item.key)) {
        plannedByKey.set(item.key, { ...item, isCopy: false });
        continue;
      }
      // Undefined if the stored value could not be read, which counts as a difference.
      const existing =
        plannedByKey.get(item.key) ?? storedItems.find(({ key }) => key === item.key);
      if (existing && hasSameContent(existing, item)) continue;
      const copy = createConflictCopy(item);
      if (isKeyFree(copy.key)) plannedByKey.set(copy.key, { ...item, ...copy, isCopy: true });
    }
    onProgress((index + 1) / batches.length);
  }
  return Array.from(plannedByKey.values());
}

/** Reads and validates the file, and compares it with the store. Never writes, and never rejects. */
export async function planRestore(
  store: KeyValueStore,
  file: PickedFile,
  onProgress: ReportProgress,
): Promise<{ plan: RestorePlan } | RestoreProblem> {
  const createStageProgress = (stageIndex: number): ReportProgress => {
    return (fraction) => onProgress((stageIndex + fraction) / 3);
  };
  const read = await readBackup(file, createStageProgress(0));
  if ('problem' in read) return read;
  const { scope, createdAt, preparedBy } = read.backup;
  const validated = await validateBackup(read.backup, createStageProgress(1));
  if ('problem' in validated) return validated;

  try {
    const storedKeys = new Set(await listHistoryKeys(store));
    const items = await planItems(store, storedKeys, validated.items, createStageProgress(2));
    const existingCount = validated.items.length - items.length;
    const isHistoryEmpty = storedKeys.size === 0;
    return { plan: { scope, createdAt, preparedBy, items, existingCount, isHistoryEmpty } };
  } catch {
    return { problem: 'storage-failed' };
  }
}
