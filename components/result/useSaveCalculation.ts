import { useRef, useState } from 'react';
import { v7 as createUuid } from 'uuid';

import type { Equipment } from '../../lib/equipment/equipment';
import type { SaveOutcome } from '../../lib/history/historyStore';
import type { CalculationResult } from '../../lib/hydraulics/types';
import type { CalculationDetails, SavedCalculation } from '../../lib/storage/calculationSchema';
import { useHistoryStore } from '../../providers/HistoryProvider';
import { useShowToast } from '../../providers/ToastProvider';

interface SaveState {
  /** The record of this result. Its equipment may since have been changed. */
  savedCalculation: SavedCalculation | null;
  saveCalculation: (details: CalculationDetails, maxCount: number | null) => Promise<SaveOutcome>;
}

/** One result has one id, so a double tap, a retry or added equipment rewrites the same record. */
export function useSaveCalculation(result: CalculationResult, equipment: Equipment): SaveState {
  const historyStore = useHistoryStore();
  const showToast = useShowToast();
  const identity = useRef<{ result: CalculationResult; id: string; createdAt: string }>(null);
  const [saved, setSaved] = useState<{
    result: CalculationResult;
    calculation: SavedCalculation;
  }>();

  return {
    savedCalculation: saved?.result === result ? saved.calculation : null,
    async saveCalculation(details, maxCount) {
      const updatedAt = new Date().toISOString();
      if (identity.current?.result !== result)
        identity.current = { result, id: createUuid(), createdAt: updatedAt };
      const { id, createdAt } = identity.current;
      const calculation = { id, ...details, createdAt, updatedAt, ...result, equipment };

      const outcome = await historyStore.save(calculation, maxCount);
      if (outcome === 'saved') {
        setSaved({ result, calculation });
        showToast('Saved to History');
      }
      return outcome;
    },
  };
}
