import { useEffect } from 'react';
import { useStore } from 'zustand';

import {
  BACKUP_STATUS,
  updateBackupStatus,
  type BackupStatus,
} from '../../lib/history/backupStatus';
import { loadValue } from '../../lib/storage/storedValue';
import { useHistory } from '../../providers/HistoryProvider';

/** Null until it has been read. */
export function useBackupStatus(): BackupStatus | null {
  const { store, backupStatusStore } = useHistory();
  useEffect(() => {
    if (backupStatusStore.getState()) return;
    void loadValue(store.keyValueStore, BACKUP_STATUS).then(({ value }) =>
      backupStatusStore.setState((current) => current ?? value, true),
    );
  }, [store, backupStatusStore]);
  return useStore(backupStatusStore);
}

export function useUpdateBackupStatus(): (
  update: (status: BackupStatus) => BackupStatus,
) => Promise<void> {
  const { store, backupStatusStore } = useHistory();
  return async (update) =>
    backupStatusStore.setState(await updateBackupStatus(store.keyValueStore, update), true);
}
