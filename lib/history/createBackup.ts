import { findRecordProblem } from '../calculation/record';
import { encodeBackup, MAX_BACKUP_BYTES, type BackupContent } from '../export/backup/backupFile';
import type { ReportProgress } from '../export/backup/files';
import type { KeyValueStore } from '../storage/keyValueStore';
import { readBatch, splitIntoBatches, type StoredText } from '../storage/readBatch';
import { decodeItem } from './historyItem';
import { isProjectValid } from './project';

export type BackupOutcome =
  /** `failedCount` keys could not be read, and are not in the file. */
  | { status: 'created'; text: string; calculationCount: number; failedCount: number }
  | { status: 'too-large' }
  | { status: 'failed' };

/** Anything that a restore would refuse goes to `unreadable`, so that it cannot block the file. */
function addItem(content: BackupContent, storedText: StoredText): void {
  const item = decodeItem(storedText);
  if (item.kind === 'calculation' && findRecordProblem(item.calculation) === null)
    content.calculationTexts.push(storedText.text);
  else if (item.kind === 'project' && isProjectValid(item.project))
    content.projectTexts.push(storedText.text);
  else content.unreadable.push(storedText);
}

/** Builds the backup file of `keys`. Never rejects. */
export async function createBackup(
  store: KeyValueStore,
  keys: readonly string[],
  header: Pick<BackupContent, 'scope' | 'createdAt' | 'preparedBy'>,
  onProgress: ReportProgress,
): Promise<BackupOutcome> {
  const content: BackupContent = {
    ...header,
    projectTexts: [],
    calculationTexts: [],
    unreadable: [],
  };
  const encoder = new TextEncoder();
  const batches = splitIntoBatches(keys);
  let failedCount = 0;
  let sizeBytes = 0;

  try {
    for (const [index, batchKeys] of batches.entries()) {
      const { items, failedKeys } = await readBatch(store, batchKeys);
      failedCount += failedKeys.length;
      for (const item of items) {
        addItem(content, item);
        sizeBytes += encoder.encode(item.text).length;
      }
      // The 1% allows for the header, the separators and the escapes in unreadable texts.
      if (sizeBytes > MAX_BACKUP_BYTES * 0.99) return { status: 'too-large' };
      onProgress((index + 1) / batches.length);
    }
    if (failedCount > 0 && failedCount === keys.length) return { status: 'failed' };
    const calculationCount = content.calculationTexts.length;
    return { status: 'created', text: encodeBackup(content), calculationCount, failedCount };
  } catch {
    return { status: 'failed' };
  }
}
