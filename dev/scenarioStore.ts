import { createPurchased } from '../lib/billing/billing';
import { applyEntitlementStatus, NO_ENTITLEMENT } from '../lib/billing/entitlement';
import { ENTITLEMENT } from '../lib/billing/storedEntitlement';
import { getStoredDraft } from '../lib/calculation/draft';
import { BACKUP_STATUS } from '../lib/history/backupStatus';
import { encodeCalculation, encodeProject } from '../lib/history/historyItem';
import {
  CALCULATION_PREFIX,
  getCalculationKey,
  PRESERVED_DRAFT_PREFIX,
} from '../lib/history/historyKeys';
import { SETTINGS } from '../lib/settings/settings';
import { encodeValue } from '../lib/storage/format';
import type { KeyValueStore } from '../lib/storage/keyValueStore';
import type { StoredText } from '../lib/storage/readBatch';
import type { StoredValue } from '../lib/storage/storedValue';
import { createMemoryStore, type MemoryStore } from './fakes/memoryStore';
import { createOutdatedRecord, createSampleProjects } from './sampleProjects';
import { createSampleHistory } from './samples/history';
import type { Scenario } from './scenarios';

const DAY_MS = 86_400_000;

function createHistoryItems(scenario: Scenario): StoredText[] {
  const items = createSampleHistory(scenario.recordCount ?? 0).map(encodeCalculation);
  if (scenario.hasProjects) {
    const { projects, calculations } = createSampleProjects();
    items.push(...projects.map(encodeProject), ...calculations.map(encodeCalculation));
  }
  if (scenario.hasOutdatedRecord) items.push(encodeCalculation(createOutdatedRecord()));
  if (scenario.hasUnreadableRecord)
    items.push({ key: getCalculationKey('unreadable'), text: '{"schemaVersion":1,"id":' });
  return items;
}

/** An in-memory store that holds the scenario's data and has its faults. */
export function createScenarioStore(scenario: Scenario): MemoryStore {
  const { isPro, settings, draft, preservedDraft, hasProjects, storageFault } = scenario;
  const store = createMemoryStore(createHistoryItems(scenario).map(({ key, text }) => [key, text]));
  const storedDraft = getStoredDraft('.');

  function setValue<Value extends object>({ key, format }: StoredValue<Value>, value: Value): void {
    store.items.set(key, encodeValue(format, value));
  }

  if (isPro) {
    const purchase = createPurchased('sample-transaction');
    setValue(ENTITLEMENT, applyEntitlementStatus(NO_ENTITLEMENT, purchase, new Date()));
  }
  if (settings) setValue(SETTINGS, { ...SETTINGS.createDefault(), ...settings });
  if (draft) setValue(storedDraft, { document: draft, recordId: null });
  if (preservedDraft) {
    const key = `${PRESERVED_DRAFT_PREFIX}sample`;
    setValue({ ...storedDraft, key }, { document: preservedDraft, recordId: null });
  }
  if (hasProjects) {
    const lastBackupAt = new Date(Date.now() - 2 * DAY_MS).toISOString();
    setValue(BACKUP_STATUS, { lastBackupAt, restoredCount: 0 });
  }

  if (storageFault === 'write') store.failsWrite = () => true;
  if (storageFault === 'read') store.failsRead = (key) => key.startsWith(CALCULATION_PREFIX);
  if (storageFault === 'slow-read') store.stallsRead = (key) => key.startsWith(CALCULATION_PREFIX);
  return store;
}

/** Resolves each batch in a later task, as native storage does, so that the app runs in between. */
export function addReadLatency(store: KeyValueStore): KeyValueStore {
  return {
    ...store,
    async multiGet(keys) {
      await new Promise((resolve) => setTimeout(resolve));
      return store.multiGet(keys);
    },
  };
}
