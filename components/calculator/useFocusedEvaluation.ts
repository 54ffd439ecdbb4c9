import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Evaluation } from '../../lib/calculation/evaluateDocument';
import { useDocumentActions } from '../../providers/DocumentProvider';

/** The evaluation, frozen while another screen covers this one, so that typing there costs nothing here. */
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
