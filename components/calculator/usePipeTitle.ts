import { useLayoutEffect } from 'react';

import { useDocumentState } from '../../providers/DocumentProvider';
import { useAppNavigation } from '../navigation/routes';
import { findPipeName } from './pipeNames';

/** Sets the header to `subject` and the pipe's name, or to `singlePipeTitle` if there is one pipe. */
export function usePipeTitle(pipeId: string, subject: string, singlePipeTitle: string): void {
  const navigation = useAppNavigation();
  const title = useDocumentState(({ evaluation: { document } }) =>
    document.pipes.length === 1
      ? singlePipeTitle
      : `${subject} · ${findPipeName(document, pipeId)}`,
  );
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
