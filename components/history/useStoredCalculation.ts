import { useCallback, useEffect, useState } from 'react';

import type { SavedCalculation } from '../../lib/calculation/record';
import { readCalculation } from '../../lib/history/calculations';
import type { Project } from '../../lib/history/project';
import { readProject } from '../../lib/history/projects';
import { useHistory } from '../../providers/HistoryProvider';

export interface StoredCalculation {
  /** Null if the record is absent or unreadable. */
  calculation: SavedCalculation | null;
  project: Project | null;
}

const NO_CALCULATION: StoredCalculation = { calculation: null, project: null };

/** Reads a record and its project, and again after each change to history. Null until read. */
export function useStoredCalculation(id: string | null): {
  stored: StoredCalculation | null;
  reload: () => void;
} {
  const { store } = useHistory();
  const [loaded, setLoaded] = useState<{ id: string; stored: StoredCalculation } | null>(null);
  const [revision, setRevision] = useState(0);
  const reload = useCallback(() => setRevision((current) => current + 1), []);

  useEffect(() => (id === null ? undefined : store.subscribe(reload)), [store, id, reload]);
  useEffect(() => {
    if (id === null) return undefined;
    let isCurrent = true;
    void readCalculation(store, id).then(async (calculation) => {
      const project = await readProject(store, calculation?.projectId ?? null);
      if (isCurrent) setLoaded({ id, stored: { calculation, project } });
    });
    return () => {
      isCurrent = false;
    };
  }, [store, id, revision]);

  if (id === null) return { stored: NO_CALCULATION, reload };
  return { stored: loaded?.id === id ? loaded.stored : null, reload };
}
