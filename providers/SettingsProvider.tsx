import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Settings } from '../lib/settings/settings';
import { createSettingsStore, type SettingsState } from '../lib/settings/settingsStore';
import type { LoadedValue } from '../lib/storage/storedValue';
import type { UnitSystem } from '../lib/units/units';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';
import { useAppStateChange } from './useAppStateChange';

const [SettingsContext, useSettingsStore] =
  createRequiredContext<StoreApi<SettingsState>>('SettingsProvider');
export { useSettingsStore };

export function useSettings(): SettingsState {
  return useStore(useSettingsStore());
}

export function useUnitSystem(): UnitSystem {
  return useStore(useSettingsStore(), (state) => state.settings.unitSystem);
}

export function SettingsProvider({
  initialSettings,
  children,
}: PropsWithChildren<{ initialSettings: LoadedValue<Settings> }>): ReactElement {
  const { keyValueStore } = useServices();
  const [store] = useState(() => createSettingsStore(keyValueStore, initialSettings));
  useAppStateChange(() => void store.getState().reloadSettings());
  return <SettingsContext value={store}>{children}</SettingsContext>;
}
