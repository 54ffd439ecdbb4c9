import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactElement } from 'react';

import { SYSTEM_ID } from '../../../lib/calculation/document';
import { getFirstPipe, getLastPipe, isSeries } from '../../../lib/calculation/tree';
import { useDocument, useDocumentState } from '../../../providers/DocumentProvider';
import { DeviceList } from '../../equipment/DeviceList';
import type { StackParams } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { DoneButton } from '../DoneButton';
import { MethodCard } from '../MethodCard';
import { RequiredPressureField } from '../RequiredPressureField';
import { StatusFooter } from '../StatusFooter';
import { DesignSettings } from './DesignSettings';
import { FlowGoalCard } from './FlowGoalCard';
import { SourceCard } from './SourceCard';

/** The source, and the settings of the whole system. */
export function SupplyScreen({
  navigation,
}: NativeStackScreenProps<StackParams, 'Supply'>): ReactElement {
  const isSinglePipe = useDocument(({ pipes }) => pipes.length === 1);
  const isLoop = useDocument(({ system }) => system.sourceKind === 'loop');
  const hasFlowGoal = useDocument(({ system }) => system.flowGoal !== undefined);
  const firstPipeId = useDocument((document) => getFirstPipe(document).id);
  // Null in a system with branches, where each end has its own required pressure.
  const endPipeId = useDocumentState(({ evaluation: { document } }) =>
    isSeries(document) ? getLastPipe(document).id : null,
  );
  useLayoutEffect(
    () =>
      navigation.setOptions({ title: isSinglePipe ? 'Supply pressure' : 'Supply and settings' }),
    [navigation, isSinglePipe],
  );

  const doneButton = (
    <DoneButton
      isOnScreen={({ screen }, { ownerId, pipeId, name }) =>
        (screen === 'Supply' && ownerId === SYSTEM_ID) ||
        (name === 'loss' && pipeId === firstPipeId) ||
        (name === 'requiredPressure' && pipeId === endPipeId)
      }
    />
  );

  return (
    <Screen footer={<StatusFooter button={doneButton} />}>
      <SourceCard />
      {!isLoop && endPipeId !== null && (
        <Card>
          <RequiredPressureField pipeId={endPipeId} />
        </Card>
      )}
      <DeviceList pipeId={firstPipeId} />
      {!isLoop && (endPipeId !== null || hasFlowGoal) && <FlowGoalCard endPipeId={endPipeId} />}
      {!isSinglePipe && <MethodCard title="Friction" />}
      <DesignSettings isCollapsible={isSinglePipe} />
    </Screen>
  );
}
