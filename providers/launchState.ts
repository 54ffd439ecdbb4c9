import type { Entitlement } from '../lib/billing/entitlement';
import { ENTITLEMENT } from '../lib/billing/storedEntitlement';
import { getStoredDraft, type Draft } from '../lib/calculation/draft';
import { SETTINGS, type Settings } from '../lib/settings/settings';
import type { KeyValueStore } from '../lib/storage/keyValueStore';
import { createValueWriter, loadValue, type LoadedValue } from '../lib/storage/storedValue';
import { getDeviceUnitSystem, getNumberLocale } from '../lib/units/locale';

export interface LaunchState {
  settings: LoadedValue<Settings>;
  entitlement: LoadedValue<Entitlement>;
  draft: LoadedValue<Draft>;
  /** True if a default replaces a value that is, or may be, stored. */
  hasReadFailure: boolean;
}

/** The settings are stored at once, because a later launch can no longer be identified as new. */
function createFirstLaunchSettings(store: KeyValueStore): LoadedValue<Settings> {
  const value = { ...SETTINGS.createDefault(), unitSystem: getDeviceUnitSystem() };
  createValueWriter(store, SETTINGS, 'absent')(value).catch(() => undefined);
  return { status: 'absent', value };
}

/** Reads what the first screen needs. The calculator works without storage, so this never rejects. */
export async function loadLaunchState(store: KeyValueStore): Promise<LaunchState> {
  const [settings, entitlement, draft] = await Promise.all([
    loadValue(store, SETTINGS),
    loadValue(store, ENTITLEMENT),
    loadValue(store, getStoredDraft(getNumberLocale().decimalSeparator)),
  ]);
  // Release 1.0 stored no settings until one was changed. Its users have a draft, and had US units.
  const isFirstLaunch = settings.status === 'absent' && draft.status === 'absent';
  return {
    settings: isFirstLaunch ? createFirstLaunchSettings(store) : settings,
    entitlement,
    draft,
    hasReadFailure: [settings, entitlement, draft].some(
      ({ status }) => status !== 'read' && status !== 'absent',
    ),
  };
}
