import { useCallback, useState } from 'react';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  startSelection: () => void;
  endSelection: () => void;
  toggleId: (id: string) => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const toggleId = useCallback((id: string) => {
    setSelectedIds((current) => {
      const ids = new Set(current);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);
  return {
    selectedIds,
    toggleId,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
