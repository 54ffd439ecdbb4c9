import { useCallback } from 'react';

import type { StoredText } from '../../lib/storage/readBatch';
import { useHistory } from '../../providers/HistoryProvider';
import { useShowToast } from '../../providers/ToastProvider';

/** Long enough for the user to free storage space and retry. */
const RETRY_DURATION_MS = 5 * 60_000;

/** Resolves to whether `removal` succeeded. */
type RemoveWithUndo = (title: string, removal: Promise<StoredText[] | null>) => Promise<boolean>;

/** Reports the outcome of a removal, with an Undo that is exempt from the free limit. */
export function useRemoveWithUndo(): RemoveWithUndo {
  const { store } = useHistory();
  const showToast = useShowToast();

  return useCallback(
    async (title, removal) => {
      // After a failed write `items` is the only copy, so Undo is offered again.
      async function writeBack(items: StoredText[]): Promise<void> {
        if ((await store.writeItems(items)) < items.length)
          showToast(`Could not bring back “${title}”`, () => writeBack(items), RETRY_DURATION_MS);
      }

      const removedItems = await removal;
      if (removedItems) showToast(`Deleted “${title}”`, () => writeBack(removedItems));
      else showToast(`Could not delete “${title}”`);
      return removedItems !== null;
    },
    [store, showToast],
  );
}
