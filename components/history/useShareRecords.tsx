import { useRef, useState, type ReactElement } from 'react';

import { BACKUP_MIME_TYPE, MAX_BACKUP_MB } from '../../lib/export/backup/backupFile';
import { createFileName } from '../../lib/export/fileName';
import { createBackup, type BackupOutcome } from '../../lib/history/createBackup';
import { listHistoryKeys } from '../../lib/history/historyKeys';
import { BATCH_SIZE } from '../../lib/storage/readBatch';
import { formatCount } from '../../lib/units/formatNumber';
import { useServices } from '../../providers/ServicesProvider';
import { useSettingsStore } from '../../providers/SettingsProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { Overlay } from '../ui/Overlay';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { throttleProgress } from './throttleProgress';
import { useUpdateBackupStatus } from './useBackupStatus';

interface ShareRecords {
  shareBackup: () => void;
  /** Shares the calculations and projects under `keys`, in a file named after `title`. */
  sendRecords: (title: string, keys: readonly string[]) => void;
  isSharing: boolean;
  progressSheet: ReactElement | null;
}

type Header = Parameters<typeof createBackup>[2];

export function useShareRecords(): ShareRecords {
  const { keyValueStore, shareFile } = useServices();
  const settingsStore = useSettingsStore();
  const updateBackupStatus = useUpdateBackupStatus();
  const showToast = useShowToast();
  const { isRunning, runTask } = useExclusiveTask();
  const [progress, setProgress] = useState<number | null>(null);
  const isCanceled = useRef(false);

  /** Null if the user closed the progress sheet, which one batch of keys does not open. */
  async function createFile(
    keys: readonly string[],
    header: Header,
  ): Promise<BackupOutcome | null> {
    isCanceled.current = false;
    const reportProgress = throttleProgress((fraction) => {
      if (keys.length > BATCH_SIZE && !isCanceled.current) setProgress(fraction);
    });
    const outcome = await createBackup(keyValueStore, keys, header, reportProgress);
    setProgress(null);
    return isCanceled.current ? null : outcome;
  }

  async function shareText(title: string, text: string): Promise<boolean> {
    const fileName = createFileName(title, new Date(), 'json');
    return (await shareFile({ fileName, mimeType: BACKUP_MIME_TYPE, text })) === 'shared';
  }

  async function shareBackup(): Promise<void> {
    const createdAt = new Date().toISOString();
    const { preparedBy } = settingsStore.getState().settings;
    const keys = await listHistoryKeys(keyValueStore);
    const outcome = await createFile(keys, { scope: 'all', createdAt, preparedBy });
    if (!outcome) return;
    if (outcome.status === 'too-large')
      return void showToast(
        `A backup would be over ${MAX_BACKUP_MB} MB. Send each project instead.`,
      );
    if (outcome.status === 'failed') throw new Error(`None of ${keys.length} keys could be read`);
    if (!(await shareText('backup', outcome.text))) return;

    const { calculationCount, failedCount } = outcome;
    if (failedCount > 0)
      return void showToast(
        `Backed up, except ${formatCount(failedCount, 'record')} that could not be read`,
      );
    await updateBackupStatus(() => ({ lastBackupAt: createdAt, restoredCount: 0 }));
    showToast(`Backed up ${formatCount(calculationCount, 'calculation')}`);
  }

  async function sendRecords(title: string, keys: readonly string[]): Promise<void> {
    const createdAt = new Date().toISOString();
    const outcome = await createFile(keys, { scope: 'selection', createdAt, preparedBy: null });
    if (!outcome) return;
    if (outcome.status === 'too-large')
      return void showToast(
        `This would be over ${MAX_BACKUP_MB} MB. Split the project to send it.`,
      );
    if (outcome.status === 'failed' || outcome.failedCount > 0)
      throw new Error(`Some of ${keys.length} keys could not be read`);
    if (await shareText(title, outcome.text))
      showToast('Sent. It opens in Truebore with Restore from file.');
  }

  function cancelSharing(): void {
    isCanceled.current = true;
    setProgress(null);
  }

  return {
    isSharing: isRunning,
    shareBackup: () =>
      runTask(() => shareBackup().catch(() => showToast('Could not make the backup. Try again.'))),
    sendRecords: (title, keys) =>
      runTask(() => sendRecords(title, keys).catch(() => showToast('Could not send. Try again.'))),
    progressSheet:
      progress === null ? null : (
        <Overlay>
          <Sheet title="Preparing the file" onClose={cancelSharing}>
            <ProgressBar
              label="Preparing the file"
              caption="Collecting your calculations…"
              progress={progress}
            />
          </Sheet>
        </Overlay>
      ),
  };
}
