import { useShallow } from 'zustand/react/shallow';

import { listFieldKeys } from '../../../lib/calculation/fields';
import { findOutlet } from '../../../lib/calculation/tree';
import { useDocument } from '../../../providers/DocumentProvider';

/** The ids of the outlet's fixtures whose count holds any text. */
export function useFixtureIds(outletId: string): string[] {
  return useDocument(
    useShallow((document) =>
      listFieldKeys(findOutlet(document, outletId)?.fields ?? {}, 'fixture'),
    ),
  );
}
