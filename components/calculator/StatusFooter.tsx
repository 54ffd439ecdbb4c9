import type { ReactElement, ReactNode } from 'react';

import type { Evaluation } from '../../lib/calculation/evaluateDocument';
import { getPrimaryFigure } from '../../lib/hydraulics/resultQueries';
import { describeConnection, listConnectionReports } from '../../lib/report/connections';
import type { StatusReport } from '../../lib/report/model';
import { describePrimaryFigure } from '../../lib/report/primary';
import { describeStatus } from '../../lib/report/status';
import { formatPhrase, phrase, type Phrase } from '../../lib/units/phrase';
import { Caption } from '../ui/Text';
import { LiveFooter, StatusLine } from './LiveFooter';
import { useCalculationFormat } from './useCalculationFormat';
import { useFocusedEvaluation } from './useFocusedEvaluation';

function describeEvaluation({ errors, result }: Evaluation): StatusReport & { caption: Phrase } {
  if (!result) {
    const invalidCount = errors.filter(({ isMissing }) => !isMissing).length;
    const label = invalidCount > 0 ? `${invalidCount} to fix` : `${errors.length} to fill in`;
    return { caption: 'No result yet', tone: 'neutral', label, caveat: null };
  }
  const { amount, caption } = describePrimaryFigure(getPrimaryFigure(result));
  const [critical] = result.connections.length > 1 ? listConnectionReports(result) : [];
  return {
    ...describeStatus(result.status),
    caption:
      critical && result.status.causes[0] === 'outlet-short'
        ? describeConnection(critical)
        : phrase`${amount} ${caption}`,
  };
}

/** The system's leading figure and its status. */
export function StatusFooter({ button }: { button: ReactNode }): ReactElement {
  const format = useCalculationFormat();
  const { caption, tone, label, caveat } = describeEvaluation(useFocusedEvaluation());
  const captionText = formatPhrase(caption, format);
  const statusText = formatPhrase(label, format);
  return (
    <LiveFooter
      label={`Status: ${[statusText, caveat, captionText].filter(Boolean).join(', ')}`}
      button={button}
      hasThirdLine
    >
      <Caption numberOfLines={2}>{captionText}</Caption>
      <StatusLine tone={tone} text={statusText} isLarge />
      {caveat !== null && <Caption>{caveat}</Caption>}
    </LiveFooter>
  );
}
