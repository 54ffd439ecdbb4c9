import { createStore, type StoreApi } from 'zustand/vanilla';

import { isPreparerBlank } from '../export/preparer';
import type { KeyValueStore } from '../storage/keyValueStore';
import { createValueWriter, loadValue, type LoadedValue } from '../storage/storedValue';
import { createTaskQueue } from '../storage/taskQueue';
import { SETTINGS, type Settings } from './settings';

export interface SettingsState {
  settings: Settings;
  /** True while `settings` holds defaults because the store rejected the read. */
  hasReadFailure: boolean;
  /** Reads the settings again, if the last read failed. */
  reloadSettings: () => Promise<void>;
  /** Resolves to false, without applying `changes`, if they could not be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
}

export function createSettingsStore(
  keyValueStore: KeyValueStore,
  initialSettings: LoadedValue<Settings>,
): StoreApi<SettingsState> {
  const enqueue = createTaskQueue();
  let writeSettings = createValueWriter(keyValueStore, SETTINGS, initialSettings.status);

  return createStore<SettingsState>((setState, getState) => {
    async function reloadAfterFailure(): Promise<void> {
      if (!getState().hasReadFailure) return;
      const { status, value } = await loadValue(keyValueStore, SETTINGS);
      if (status === 'failed') return;
      writeSettings = createValueWriter(keyValueStore, SETTINGS, status);
      setState({ hasReadFailure: false, ...(status === 'read' && { settings: value }) });
    }

    async function storeChanges(
      changes: Partial<Settings>,
      hadReadFailure: boolean,
    ): Promise<boolean> {
      await reloadAfterFailure();
      const { settings, hasReadFailure } = getState();
      // A preparer edited from the defaults would replace stored text that was never displayed.
      const isStale = hadReadFailure && changes.preparedBy && !isPreparerBlank(settings.preparedBy);
      if (hasReadFailure || isStale) return false;

      const nextSettings = { ...settings, ...changes };
      await writeSettings(nextSettings);
      setState({ settings: nextSettings });
      return true;
    }

    return {
      settings: initialSettings.value,
      hasReadFailure: initialSettings.status === 'failed',
      reloadSettings: () => enqueue(reloadAfterFailure),
      updateSettings(changes) {
        const { hasReadFailure } = getState();
        return enqueue(() => storeChanges(changes, hasReadFailure)).catch(() => false);
      },
    };
  });
}
