import type { PropsWithChildren, ReactNode } from 'react';

import { findPipe } from '../../lib/calculation/tree';
import { useDocument } from '../../providers/DocumentProvider';
import { useCloseWhen } from '../navigation/useCloseWhen';

/** Renders a screen about one pipe, and closes it once that pipe is deleted or undone. */
export function WithPipe({ pipeId, children }: PropsWithChildren<{ pipeId: string }>): ReactNode {
  const hasPipe = useDocument((document) => findPipe(document, pipeId) !== undefined);
  useCloseWhen(!hasPipe);
  return hasPipe ? children : null;
}
