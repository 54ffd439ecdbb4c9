import type { Entitlement } from '../billing/entitlement';
import type { CalculatorFormValues } from '../form/formValues';
import type { KeyValueStore } from './keyValueStore';
import {
  DRAFT,
  ENTITLEMENT,
  readValue,
  SETTINGS,
  type Settings,
  type StoredValue,
} from './storedValues';

export interface LaunchState {
  settings: Settings;
  entitlement: Entitlement;
  draft: CalculatorFormValues;
  /** True if the store rejected a read, so that a default replaces a stored value. */
  hasReadFailure: boolean;
}

/** Reads what the first screen needs. The calculator works without storage, so this never rejects. */
export async function loadLaunchState(store: KeyValueStore): Promise<LaunchState> {
  let hasReadFailure = false;
  const readOrDefault = <Value>(storedValue: StoredValue<Value>): Promise<Value> =>
    readValue(store, storedValue).catch(() => {
      hasReadFailure = true;
      return storedValue.createDefault();
    });

  const [settings, entitlement, draft] = await Promise.all([
    readOrDefault(SETTINGS),
    readOrDefault(ENTITLEMENT),
    readOrDefault(DRAFT),
  ]);
  return { settings, entitlement, draft, hasReadFailure };
}
