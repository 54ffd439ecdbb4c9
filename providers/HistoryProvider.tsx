import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { BackupStatus } from '../lib/history/backupStatus';
import { createCalculationAdder, type AddCalculation } from '../lib/history/calculations';
import type { TypedDetails } from '../lib/history/details';
import { HistoryStore } from '../lib/history/historyStore';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';

interface History {
  store: HistoryStore;
  addCalculation: AddCalculation;
  /** Null until a screen that shows it has read it. */
  backupStatusStore: StoreApi<BackupStatus | null>;
  /** Text of the Save sheet that is not saved yet, by calculation. It outlives the Result screen. */
  unsavedDetails: Map<string, TypedDetails>;
}

const [HistoryContext, useHistory] = createRequiredContext<History>('HistoryProvider');
export { useHistory };

/** Reads nothing until a screen asks, so launch does not depend on the number of records. */
export function HistoryProvider({ children }: PropsWithChildren): ReactElement {
  const { keyValueStore } = useServices();
  const [history] = useState((): History => {
    const store = new HistoryStore(keyValueStore);
    return {
      store,
      addCalculation: createCalculationAdder(store),
      backupStatusStore: createStore<BackupStatus | null>(() => null),
      unsavedDetails: new Map(),
    };
  });
  return <HistoryContext value={history}>{children}</HistoryContext>;
}
