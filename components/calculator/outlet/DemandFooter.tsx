import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clearFields } from '../../../lib/calculation/edits/fieldEdits';
import type { Evaluation } from '../../../lib/calculation/evaluateDocument';
import { readOutletDemand } from '../../../lib/calculation/liveValues';
import { findPipe } from '../../../lib/calculation/tree';
import { describeDemand } from '../../../lib/report/descriptions';
import { createAmount, createMeasure, formatMeasure } from '../../../lib/units/amount';
import { formatPhrase, phrase } from '../../../lib/units/phrase';
import { useDocumentActions, useEvaluation } from '../../../providers/DocumentProvider';
import { useCloseScreen } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { FieldErrorText } from '../../ui/FieldErrorText';
import { layout } from '../../ui/layout';
import { MeasureText } from '../../ui/MeasureText';
import { Caption } from '../../ui/Text';
import { DoneButton } from '../DoneButton';
import { locateField, type FieldLocation } from '../fieldLocation';
import { LiveFooter } from '../LiveFooter';
import { readAmount } from '../summaries';
import { useCalculationFormat } from '../useCalculationFormat';
import type { OutletProps } from './outletProps';

const NO_DEMAND = { value: '—', unit: '', secondary: null };

function isAtOutlet(location: FieldLocation, outletId: string): boolean {
  return location.screen === 'Outlet' && location.outletId === outletId;
}

/** Why the outlet has no demand. An invalid number has its own message beside its field. */
function findDemandError(
  { document, errors }: Evaluation,
  { pipeId, outletId }: OutletProps,
): string | undefined {
  const error = errors.find((other) =>
    other.name === 'flow'
      ? other.ownerId === pipeId && !other.isMissing
      : other.name !== 'length' && isAtOutlet(locateField(document, other), outletId),
  );
  if (!error) return undefined;
  return error.isMissing || error.name === 'flow'
    ? error.message
    : 'Correct the marked entry to see the demand.';
}

/** The live peak demand of the outlet alone. */
export function DemandFooter(props: OutletProps): ReactElement {
  const { pipeId, outletId } = props;
  const format = useCalculationFormat();
  const closeScreen = useCloseScreen();
  const { editDocument } = useDocumentActions();
  const evaluation = useEvaluation();
  const { document } = evaluation;
  const pipe = findPipe(document, pipeId);
  const typedFlow = pipe && readAmount(document, pipe, 'flow', 'flow');
  const demand = readOutletDemand(document, outletId);
  const hasDemand = demand !== null && demand.flowGpm > 0;
  const measure = hasDemand
    ? createMeasure(createAmount('demand', demand.flowGpm), format)
    : NO_DEMAND;
  const errorMessage = demand ? undefined : findDemandError(evaluation, props);

  function applyDemand(): void {
    editDocument('Use these fixtures', (current) => clearFields(current, pipeId, ['flow']));
    closeScreen();
  }

  function describeState(): string {
    if (!hasDemand) return 'Count the fixtures at the end of this pipe.';
    if (typedFlow)
      return formatPhrase(phrase`The pipe’s typed flow, ${typedFlow}, is in use instead.`, format);
    return demand.fixtureUnits === 0
      ? 'Continuous flow only'
      : formatPhrase(describeDemand(demand), format);
  }

  const button =
    hasDemand && typedFlow ? (
      <Button label="Use these fixtures" isGuarded onPress={applyDemand} />
    ) : (
      <DoneButton
        isOnScreen={(location, error) =>
          error.ownerId === outletId || isAtOutlet(location, outletId)
        }
      />
    );

  return (
    <View style={layout.tightStack}>
      {errorMessage === undefined ? (
        <Caption>{describeState()}</Caption>
      ) : (
        <FieldErrorText message={errorMessage} />
      )}
      <LiveFooter
        label={`Peak demand: ${hasDemand ? formatMeasure(measure) : 'none yet'}`}
        button={button}
      >
        <MeasureText
          measure={measure}
          variant="input"
          color={hasDemand ? 'text' : 'textSecondary'}
        />
      </LiveFooter>
    </View>
  );
}
