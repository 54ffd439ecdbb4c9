import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { HistoryStore } from '../lib/history/historyStore';
import { createCalculationRepository } from '../lib/storage/calculationRepository';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';

const [HistoryContext, useHistoryStore] = createRequiredContext<HistoryStore>('HistoryProvider');
export { useHistoryStore };

/** Reads nothing until the History tab asks, so launch does not depend on the number of records. */
export function HistoryProvider({ children }: PropsWithChildren): ReactElement {
  const { keyValueStore } = useServices();
  const [store] = useState(() => new HistoryStore(createCalculationRepository(keyValueStore)));
  return <HistoryContext value={store}>{children}</HistoryContext>;
}
