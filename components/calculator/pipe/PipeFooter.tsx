import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createAmount, createMeasure } from '../../../lib/units/amount';
import { formatPhrase } from '../../../lib/units/phrase';
import { useEvaluation } from '../../../providers/DocumentProvider';
import { layout } from '../../ui/layout';
import { MeasureText } from '../../ui/MeasureText';
import { StatusIcon } from '../../ui/StatusBadge';
import { Caption, Text } from '../../ui/Text';
import { LiveFooter, StatusLine } from '../LiveFooter';
import { describePipeErrors, findPipeStatus } from '../pipeStatus';
import { joinParts } from '../summaries';
import { useCalculationFormat } from '../useCalculationFormat';

/** The pipe's flow, velocity and end pressure, or what it still needs. */
export function PipeFooter({
  pipeId,
  button,
}: {
  pipeId: string;
  button: ReactNode;
}): ReactElement {
  const format = useCalculationFormat();
  const { errors, result, pipeFlows } = useEvaluation();
  const flow = pipeFlows.find(({ id }) => id === pipeId);
  const pipeResult = result?.pipes.find(({ id }) => id === pipeId);
  const status = result
    ? findPipeStatus(result, pipeId)
    : describePipeErrors(errors.filter((error) => error.pipeId === pipeId));

  const flowPhrase = joinParts([
    flow && createAmount('flow', flow.flowGpm),
    flow && flow.velocityFps !== null && createAmount('velocity', flow.velocityFps),
  ]);
  const flowText = flowPhrase && formatPhrase(flowPhrase, format);
  const pressure =
    pipeResult &&
    createMeasure(
      createAmount('pressure', pipeResult.flowingPsi ?? pipeResult.frictionPsi),
      format,
    );
  const unit =
    pressure && (pipeResult.flowingPsi === null ? `${pressure.unit} loss` : pressure.unit);
  const statusText = status && formatPhrase(status.label, format);
  const waitingText = !result && !status ? 'Waiting for other entries' : null;
  const label = [flowText, pressure && `${pressure.value} ${unit}`, statusText, waitingText];

  return (
    <LiveFooter
      label={`This pipe: ${label.filter(Boolean).join(', ')}`}
      button={button}
      hasThirdLine
    >
      {flowText && <Caption>{flowText}</Caption>}
      {pressure && (
        <View style={layout.row}>
          <MeasureText
            measure={{ value: pressure.value, unit: unit ?? '', secondary: null }}
            variant="input"
          />
          {status?.tone === 'success' && <StatusIcon tone="success" size={18} />}
        </View>
      )}
      {status && status.tone !== 'success' && (
        <StatusLine tone={status.tone} text={statusText ?? ''} />
      )}
      {waitingText && (
        <Text variant="captionStrong" color="textSecondary">
          {waitingText}
        </Text>
      )}
    </LiveFooter>
  );
}
