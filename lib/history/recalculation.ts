import { evaluateDocument } from '../calculation/evaluateDocument';
import type { SavedCalculation } from '../calculation/record';
import { createSummary, isSameOutcome, type CalculationSummary } from '../calculation/summary';
import type { StatusReport } from '../report/model';
import { describePrimaryFigure } from '../report/primary';
import { describeStatus } from '../report/status';
import { phrase, type Phrase } from '../units/phrase';

export interface Recalculation {
  /** True if the current solver gives another status or leading figure than the saved one. */
  isOutdated: boolean;
  /** "22.31 psi at the fixture (Met)". Null if the document no longer solves. */
  outcome: Phrase | null;
}

function describeOutcome({ figure, status }: CalculationSummary): Phrase {
  const { amount, caption } = describePrimaryFigure(figure);
  return phrase`${amount} ${caption} (${describeStatus(status).label})`;
}

export function recalculateRecord({ document, result }: SavedCalculation): Recalculation {
  const currentResult = evaluateDocument(document).result;
  return {
    isOutdated: !isSameOutcome(result, currentResult),
    outcome: currentResult && describeOutcome(createSummary(currentResult)),
  };
}

/** The saved status of an outdated record is withheld, because it can be a false pass. */
export function describeSavedStatus(summary: CalculationSummary): StatusReport {
  return summary.isOutdated
    ? { tone: 'warning', label: 'Needs recalculating', caveat: null }
    : describeStatus(summary.status);
}
