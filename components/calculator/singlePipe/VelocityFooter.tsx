import type { ReactElement } from 'react';

import { describeStatus } from '../../../lib/report/status';
import { createComparison } from '../../../lib/report/text';
import { createMeasure, formatAmount } from '../../../lib/units/amount';
import { exceedsLimit } from '../../../lib/units/compare';
import { formatPhrase } from '../../../lib/units/phrase';
import { useEvaluation } from '../../../providers/DocumentProvider';
import { MeasureText } from '../../ui/MeasureText';
import { Caption } from '../../ui/Text';
import { CalculateButton } from '../CalculateButton';
import { LiveFooter, StatusLine } from '../LiveFooter';
import { useCalculationFormat } from '../useCalculationFormat';

const NO_VELOCITY = { value: '—', unit: '', secondary: null };

/** The velocity as soon as there is a flow and a size, and the status once the form is complete. */
export function VelocityFooter(): ReactElement {
  const format = useCalculationFormat();
  const { pipeFlows, result } = useEvaluation();
  const [flow] = pipeFlows;

  if (!flow || flow.velocityFps === null) {
    return (
      <LiveFooter
        label="Velocity: enter a flow and a size"
        button={<CalculateButton />}
        hasThirdLine
      >
        <Caption>Velocity</Caption>
        <MeasureText measure={NO_VELOCITY} variant="input" color="textSecondary" />
      </LiveFooter>
    );
  }

  const { velocityFps, velocityLimitFps } = flow;
  const [velocity, limit] = createComparison(
    { value: velocityFps, limit: velocityLimitFps },
    'velocity',
    'velocityLimit',
  );
  const isAboveLimit = exceedsLimit(velocityFps, velocityLimitFps);
  const status = result && describeStatus(result.status);
  const limitText = isAboveLimit ? `above ${formatAmount(limit, format)}` : null;
  const statusText = status ? formatPhrase(status.label, format) : limitText;
  const label = [formatAmount(velocity, format), statusText, status?.caveat];

  return (
    <LiveFooter
      label={`Velocity: ${label.filter(Boolean).join(', ')}`}
      button={<CalculateButton />}
      hasThirdLine
    >
      {status ? (
        <StatusLine tone={status.tone} text={statusText ?? ''} />
      ) : (
        <Caption>{limitText ? `Velocity, ${limitText}` : 'Velocity'}</Caption>
      )}
      <MeasureText
        measure={{ ...createMeasure(velocity, format), secondary: null }}
        variant="input"
      />
      {status?.caveat && <Caption>{status.caveat}</Caption>}
    </LiveFooter>
  );
}
