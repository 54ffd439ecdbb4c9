import { useRef, useState } from 'react';

import { isPreparerBlank, type Preparer } from '../../lib/export/preparer';
import { applyRestoreToStatus } from '../../lib/history/backupStatus';
import { planRestore, type RestorePlan, type RestoreProblem } from '../../lib/history/planRestore';
import { useHistory } from '../../providers/HistoryProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useSettingsStore } from '../../providers/SettingsProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { playErrorHaptic, playSuccessHaptic } from '../ui/haptics';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { throttleProgress } from './throttleProgress';
import { useUpdateBackupStatus } from './useBackupStatus';

export interface RestoreChanges {
  plan: RestorePlan;
  /** The file's "Prepared by", if this phone has none. */
  preparer: Preparer | null;
}

export type RestoreState =
  | { stage: 'checking' | 'restoring'; progress: number }
  | { stage: 'refused'; problem: RestoreProblem }
  | { stage: 'preview' | 'restored'; changes: RestoreChanges }
  | { stage: 'failed'; changes: RestoreChanges; writtenCount: number };

export interface Restore {
  state: RestoreState | null;
  chooseFile: () => void;
  applyChanges: (changes: RestoreChanges) => void;
  closeSheet: () => void;
}

export function useRestore(): Restore {
  const { keyValueStore, pickFile } = useServices();
  const { store } = useHistory();
  const settingsStore = useSettingsStore();
  const updateBackupStatus = useUpdateBackupStatus();
  const showToast = useShowToast();
  const { runTask } = useExclusiveTask();
  const [state, setState] = useState<RestoreState | null>(null);
  const isClosed = useRef(false);

  function showState(nextState: RestoreState): void {
    if (!isClosed.current) setState(nextState);
    // Closing the sheet does not stop the writes, so their outcome is still reported.
    else if (nextState.stage === 'restored') showToast('Restored');
    else if (nextState.stage === 'failed') showToast('Could not restore everything. Try again.');
  }

  async function chooseFile(): Promise<void> {
    isClosed.current = false;
    const file = await pickFile();
    if (!file) return;
    const reportProgress = throttleProgress((progress) =>
      showState({ stage: 'checking', progress }),
    );
    reportProgress(0);
    const outcome = await planRestore(keyValueStore, file, reportProgress);
    if ('problem' in outcome) return showState({ stage: 'refused', problem: outcome });

    const { plan } = outcome;
    const isPreparerNew =
      plan.preparedBy !== null &&
      !isPreparerBlank(plan.preparedBy) &&
      isPreparerBlank(settingsStore.getState().settings.preparedBy);
    const preparer = isPreparerNew ? plan.preparedBy : null;
    showState({ stage: 'preview', changes: { plan, preparer } });
  }

  async function applyChanges(changes: RestoreChanges): Promise<void> {
    const { plan, preparer } = changes;
    const reportProgress = throttleProgress((progress) =>
      showState({ stage: 'restoring', progress }),
    );
    reportProgress(0);
    const writtenCount = await store.writeItems(plan.items, reportProgress);
    const isPreparerStored =
      !preparer || (await settingsStore.getState().updateSettings({ preparedBy: preparer }));
    if (writtenCount < plan.items.length || !isPreparerStored) {
      playErrorHaptic();
      return showState({ stage: 'failed', changes, writtenCount });
    }
    await updateBackupStatus((status) => applyRestoreToStatus(status, plan));
    playSuccessHaptic();
    showState({ stage: 'restored', changes });
  }

  return {
    state,
    chooseFile: () =>
      runTask(() =>
        chooseFile().catch(() =>
          showState({ stage: 'refused', problem: { problem: 'read-failed' } }),
        ),
      ),
    applyChanges: (changes) => runTask(() => applyChanges(changes)),
    closeSheet() {
      isClosed.current = true;
      setState(null);
    },
  };
}
