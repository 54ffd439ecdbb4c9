import { useCallback } from 'react';

import { getCalculationTitle } from '../../lib/report/descriptions';
import type { SavedCalculation } from '../../lib/storage/calculationSchema';
import { useHistoryStore } from '../../providers/HistoryProvider';
import { useShowToast } from '../../providers/ToastProvider';

/** Long enough to free some space on the phone and try again. */
const RETRY_DURATION_MS = 5 * 60_000;

/** Deletes at once and offers Undo. Resolves to whether the record was deleted. */
export function useDeleteCalculation(): (calculation: SavedCalculation) => Promise<boolean> {
  const historyStore = useHistoryStore();
  const showToast = useShowToast();

  return useCallback(
    async (calculation) => {
      const title = getCalculationTitle(calculation);

      async function restoreCalculation(): Promise<void> {
        // Undo is exempt from the free limit. If it fails, this is the only copy, so it is offered again.
        const outcome = await historyStore.save(calculation, null);
        if (outcome !== 'saved')
          showToast(`Could not bring back “${title}”`, restoreCalculation, RETRY_DURATION_MS);
      }

      const isRemoved = (await historyStore.remove(calculation.id)) === 'removed';
      if (isRemoved) showToast(`Deleted “${title}”`, restoreCalculation);
      else showToast(`Could not delete “${title}”`);
      return isRemoved;
    },
    [historyStore, showToast],
  );
}
