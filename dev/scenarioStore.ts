import { createPurchased } from '../lib/billing/billing';
import { applyEntitlementStatus, NO_ENTITLEMENT } from '../lib/billing/entitlement';
import { getCalculationKey } from '../lib/storage/calculationRepository';
import { encodeValue } from '../lib/storage/codec';
import type { KeyValueStore } from '../lib/storage/keyValueStore';
import { DRAFT, ENTITLEMENT, SETTINGS } from '../lib/storage/storedValues';
import { createMemoryStore, type MemoryStore } from './fakes/memoryStore';
import { createSampleHistory } from './sampleData';
import type { Scenario } from './scenarios';

/** An in-memory store that holds the scenario's data and has its faults. */
export function createScenarioStore({
  isPro,
  settings,
  draft,
  recordCount = 0,
  hasUnreadableRecord,
  storageFault,
}: Scenario): MemoryStore {
  const store = createMemoryStore(
    createSampleHistory(recordCount).map((calculation) => [
      getCalculationKey(calculation.id),
      encodeValue(calculation),
    ]),
  );
  const { items } = store;
  if (isPro) {
    const entitlement = applyEntitlementStatus(
      NO_ENTITLEMENT,
      createPurchased('sample-transaction'),
      new Date(),
    );
    items.set(ENTITLEMENT.key, encodeValue(entitlement));
  }
  if (settings) items.set(SETTINGS.key, encodeValue({ ...SETTINGS.createDefault(), ...settings }));
  if (draft) items.set(DRAFT.key, encodeValue(draft));
  if (hasUnreadableRecord) items.set(getCalculationKey('unreadable'), '{"schemaVersion":1,"id":');

  if (storageFault === 'write') store.failsWrite = () => true;
  if (storageFault === 'read') store.failsRead = (key) => key.startsWith(getCalculationKey(''));
  if (storageFault === 'slow-read') store.multiGet = () => new Promise(() => undefined);
  return store;
}

/** Answers each batch in a later task, as native storage does, so that the app runs in between. */
export function addReadLatency(store: KeyValueStore): KeyValueStore {
  return {
    ...store,
    async multiGet(keys) {
      await new Promise((resolve) => setTimeout(resolve));
      return store.multiGet(keys);
    },
  };
}
