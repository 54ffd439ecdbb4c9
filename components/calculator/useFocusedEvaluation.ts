import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Evaluation } from '../../lib/calculation/evaluateDocument';
import { useDocumentActions } from '../../providers/DocumentProvider';

/** The evaluation, updated only while this screen is focused, so that a covered screen does not render. */
export function useFocusedEvaluation(): Evaluation {
  const { getState, subscribe } = useDocumentActions();
  const [evaluation, setEvaluation] = useState(() => getState().evaluation);
  useFocusEffect(
    useCallback(() => {
      setEvaluation(getState().evaluation);
      return subscribe((state) => setEvaluation(state.evaluation));
    }, [getState, subscribe]),
  );
  return evaluation;
}
