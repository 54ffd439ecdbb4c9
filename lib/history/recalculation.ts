import type { CalculationSummary } from '../calculation/record';
import { describePrimaryFigure } from '../report/primary';
import { describeStatus } from '../report/status';
import { formatAmount, type DisplayFormat } from '../units/amount';
import { formatPhrase } from '../units/phrase';

/** The leading figure and the status as they are displayed: "22.31 psi at the fixture (Met)". */
export function formatOutcome(
  { figure, status }: CalculationSummary,
  format: DisplayFormat,
): string {
  const { amount, caption } = describePrimaryFigure(figure);
  const statusText = formatPhrase(describeStatus(status).label, format);
  return `${formatAmount(amount, format)} ${formatPhrase(caption, format)} (${statusText})`;
}

/** A difference below the displayed precision does not count. */
export function hasOutcomeChanged(
  saved: CalculationSummary,
  current: CalculationSummary,
  format: DisplayFormat,
): boolean {
  return (
    saved.status.level !== current.status.level ||
    formatOutcome(saved, format) !== formatOutcome(current, format)
  );
}
