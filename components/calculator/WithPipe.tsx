import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';

import { findPipe } from '../../lib/calculation/tree';
import { useDocument } from '../../providers/DocumentProvider';
import { useAppNavigation } from '../navigation/routes';

/** Renders a screen about one pipe, and closes it once that pipe is deleted or undone. */
export function WithPipe({ pipeId, children }: PropsWithChildren<{ pipeId: string }>): ReactNode {
  const navigation = useAppNavigation();
  const hasPipe = useDocument((document) => findPipe(document, pipeId) !== undefined);
  useFocusEffect(
    useCallback(() => {
      if (!hasPipe) navigation.goBack();
    }, [hasPipe, navigation]),
  );
  return hasPipe ? children : null;
}
