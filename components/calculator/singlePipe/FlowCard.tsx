import type { ReactElement } from 'react';

import { selectFlowGoal } from '../../../lib/calculation/edits/flowGoal';
import type { Evaluation } from '../../../lib/calculation/evaluateDocument';
import {
  useDocument,
  useDocumentActions,
  useDocumentState,
} from '../../../providers/DocumentProvider';
import { useAppNavigation } from '../../navigation/routes';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldErrorText } from '../../ui/FieldErrorText';
import { LabelButton } from '../LabelButton';
import { FlowField } from '../pipe/FlowField';
import { useHasError } from '../useHasError';

/** The supply is known, and nothing else gives a flow. */
function canFindFlow({ document: { system }, errors }: Evaluation): boolean {
  const isSupplyKnown =
    system.sourceKind === 'open' ||
    (system.sourceKind === 'main' && system.fields.lowestPressure !== undefined);
  return isSupplyKnown && errors.some(({ name, isMissing }) => name === 'flow' && isMissing);
}

export function FlowCard({ pipeId }: { pipeId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { editDocument } = useDocumentActions();
  const isLoop = useDocument(({ system }) => system.sourceKind === 'loop');
  const isFindOffered = useDocumentState(({ evaluation }) => canFindFlow(evaluation));
  const hasFixtureError = useHasError(pipeId, ({ screen }) => screen === 'Outlet');
  const openFixtures = (): void => navigation.navigate('Outlet', { pipeId });

  return (
    <Card isCompact>
      <FlowField
        pipeId={pipeId}
        labelAccessory={
          !isLoop && <LabelButton label="From fixtures" icon="shower-head" onPress={openFixtures} />
        }
      />
      {hasFixtureError && <FieldErrorText message="An entry under From fixtures needs a look." />}
      {isFindOffered && (
        <TextButton
          label="Find the flow to an open outlet"
          icon="waves"
          onPress={() =>
            editDocument('Find the flow', (document) => selectFlowGoal(document, 'open-outlet'))
          }
        />
      )}
    </Card>
  );
}
