import * as v from 'valibot';

import type { KeyValueStore } from '../storage/keyValueStore';
import { createValueWriter, loadValue, type StoredValue } from '../storage/storedValue';
import type { HistoryContent } from './historyIndex';
import type { RestorePlan } from './planRestore';

const backupStatusSchema = v.object({
  lastBackupAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  /** Items restored since the last backup whose `updatedAt` is before it. */
  restoredCount: v.number(),
});

export type BackupStatus = v.InferOutput<typeof backupStatusSchema>;

export const BACKUP_STATUS: StoredValue<BackupStatus> = {
  key: 'truebore/backup-status',
  format: { version: 1, schema: backupStatusSchema, migrations: {} },
  createDefault: () => ({ lastBackupAt: null, restoredCount: 0 }),
};

/** Never rejects: a status that is not stored only makes the reminder appear too early. */
export async function updateBackupStatus(
  store: KeyValueStore,
  update: (status: BackupStatus) => BackupStatus,
): Promise<BackupStatus> {
  const { value, status } = await loadValue(store, BACKUP_STATUS);
  const updated = update(value);
  await createValueWriter(store, BACKUP_STATUS, status)(updated).catch(() => undefined);
  return updated;
}

/** The calculations and projects whose present state is not in the last backup. */
export function countChangesSinceBackup(
  { entries, projects }: Pick<HistoryContent, 'entries' | 'projects'>,
  { lastBackupAt, restoredCount }: BackupStatus,
): number {
  const items = [...entries, ...projects.map(({ project }) => project)];
  const changedItems = items.filter(({ updatedAt }) => updatedAt > (lastBackupAt ?? ''));
  return Math.min(items.length, changedItems.length + restoredCount);
}

/** A whole backup restored into an empty history is itself the last backup. */
export function applyRestoreToStatus(status: BackupStatus, plan: RestorePlan): BackupStatus {
  if (plan.scope === 'all' && plan.isHistoryEmpty)
    return { lastBackupAt: plan.createdAt, restoredCount: 0 };
  const olderItems = plan.items.filter(
    ({ updatedAt }) => updatedAt !== null && updatedAt <= (status.lastBackupAt ?? ''),
  );
  return { ...status, restoredCount: status.restoredCount + olderItems.length };
}
