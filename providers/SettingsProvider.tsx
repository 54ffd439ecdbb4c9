import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { readValue, SETTINGS, writeValue, type Settings } from '../lib/storage/storedValues';
import { createTaskQueue } from '../lib/storage/taskQueue';
import type { UnitSystem } from '../lib/units/units';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';

interface SettingsContextValue {
  settings: Settings;
  /** Resolves to false, with the settings unchanged, if they could not be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
}

const [SettingsContext, useSettings] =
  createRequiredContext<SettingsContextValue>('SettingsProvider');
export { useSettings };

export function useUnitSystem(): UnitSystem {
  return useSettings().settings.unitSystem;
}

export function SettingsProvider({
  initialSettings,
  children,
}: PropsWithChildren<{ initialSettings: Settings }>): ReactElement {
  const { keyValueStore } = useServices();
  const [settings, setSettings] = useState(initialSettings);
  const [enqueue] = useState(createTaskQueue);

  const value = useMemo<SettingsContextValue>(() => {
    // Merges into the stored value, because the one in memory is a default after a failed read.
    async function storeChanges(changes: Partial<Settings>): Promise<boolean> {
      const nextSettings = { ...(await readValue(keyValueStore, SETTINGS)), ...changes };
      await writeValue(keyValueStore, SETTINGS, nextSettings);
      setSettings(nextSettings);
      return true;
    }
    return {
      settings,
      updateSettings: (changes) => enqueue(() => storeChanges(changes)).catch(() => false),
    };
  }, [settings, keyValueStore, enqueue]);

  return <SettingsContext value={value}>{children}</SettingsContext>;
}
