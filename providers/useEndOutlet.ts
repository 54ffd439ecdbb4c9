import { useCallback, useState } from 'react';

import { createId } from '../lib/calculation/createDocument';
import type { Edit, OutletDocument } from '../lib/calculation/document';
import { addOutlet } from '../lib/calculation/edits/outletEdits';
import { findOutlet, listPipeOutlets } from '../lib/calculation/tree';
import { useDocument } from './DocumentProvider';

interface EndOutlet {
  outletId: string;
  outlet: OutletDocument | undefined;
  /** Creates the outlet if it does not exist. Run it before an edit of the outlet. */
  prepare: Edit;
}

/** The outlet with `outletId`, or else the first one in use at the end of `pipeId`. */
export function useEndOutlet(pipeId: string, outletId?: string): EndOutlet {
  const [suffix] = useState(createId);
  const outlet = useDocument((document) =>
    outletId === undefined
      ? listPipeOutlets(document, pipeId).find(({ isReference }) => !isReference)
      : findOutlet(document, outletId),
  );
  // An outlet can move to another pipe, so the id of a new one depends on the pipe too.
  const id = outlet?.id ?? outletId ?? `${pipeId}-${suffix}`;
  const prepare = useCallback<Edit>((document) => addOutlet(document, id, pipeId), [id, pipeId]);
  return { outletId: id, outlet, prepare };
}
