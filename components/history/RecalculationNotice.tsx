import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { evaluateDocument } from '../../lib/calculation/evaluateDocument';
import { createSummary, type SavedCalculation } from '../../lib/calculation/record';
import { formatOutcome, hasOutcomeChanged } from '../../lib/history/recalculation';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import { NoticeCard } from '../ui/NoticeCard';

interface Props {
  calculation: SavedCalculation;
  /** `hasResult` is false if the document no longer solves. */
  onRecalculate: (hasResult: boolean) => void;
}

/** Shown when the current solver disagrees with the saved status or leading figure. */
export function RecalculationNotice({ calculation, onRecalculate }: Props): ReactElement | null {
  const { document, summary } = calculation;
  const format = useDisplayFormat(document.units);
  // The solve waits for the second render, so that it does not delay the screen's opening.
  const deferredDocument = useDeferredValue<typeof document | null>(document, null);
  const evaluation = useMemo(
    () => deferredDocument && evaluateDocument(deferredDocument),
    [deferredDocument],
  );
  if (!evaluation) return null;

  const currentSummary = evaluation.result && createSummary(evaluation.result);
  if (currentSummary && !hasOutcomeChanged(summary, currentSummary, format)) return null;
  const currentText = currentSummary
    ? `It now gives ${formatOutcome(currentSummary, format)}.`
    : 'It now needs a change to the inputs.';
  return (
    <NoticeCard
      tone="warning"
      title="Truebore calculates this differently now"
      body={`${currentText} The figures below are as saved.`}
      action={{ label: 'Recalculate', onPress: () => onRecalculate(currentSummary !== null) }}
    />
  );
}
