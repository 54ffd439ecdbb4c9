import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { HistorySnapshot } from '../../lib/history/historyStore';
import { useHistory } from '../../providers/HistoryProvider';

/** Subscribes only while the screen has focus, so that a save elsewhere never rebuilds the list. */
export function useHistorySnapshot(): HistorySnapshot {
  const { store } = useHistory();
  const [snapshot, setSnapshot] = useState(store.getSnapshot);
  useFocusEffect(
    useCallback(() => {
      const updateSnapshot = (): void => setSnapshot(store.getSnapshot());
      void store.load();
      updateSnapshot();
      return store.subscribe(updateSnapshot);
    }, [store]),
  );
  return snapshot;
}
