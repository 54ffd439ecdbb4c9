import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactElement } from 'react';

import type { FieldError } from '../../../lib/calculation/fieldReader';
import { findDevice, getFirstPipe, getLastPipe, isSeries } from '../../../lib/calculation/tree';
import {
  useDocument,
  useDocumentActions,
  useDocumentState,
} from '../../../providers/DocumentProvider';
import { useEndOutlet } from '../../../providers/useEndOutlet';
import { DeviceList } from '../../equipment/DeviceList';
import type { StackParams } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { DoneButton } from '../DoneButton';
import type { FieldLocation } from '../fieldLocation';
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
  const { getState } = useDocumentActions();
  const isSinglePipe = useDocument(({ pipes }) => pipes.length === 1);
  const isLoop = useDocument(({ system }) => system.sourceKind === 'loop');
  const hasFlowGoal = useDocument(({ system }) => system.flowGoal !== undefined);
  const firstPipeId = useDocument((document) => getFirstPipe(document).id);
  // Null in a system with branches, where each end has its own required pressure.
  const endPipeId = useDocumentState(({ evaluation: { document } }) =>
    isSeries(document) ? getLastPipe(document).id : null,
  );
  const { outletId: endOutletId } = useEndOutlet(endPipeId ?? firstPipeId);
  useLayoutEffect(
    () =>
      navigation.setOptions({ title: isSinglePipe ? 'Supply pressure' : 'Supply and settings' }),
    [navigation, isSinglePipe],
  );

  function isOnScreen({ screen }: FieldLocation, { ownerId, pipeId, name }: FieldError): boolean {
    if (name === 'requiredPressure') return ownerId === endOutletId && endPipeId !== null;
    if (name !== 'loss') return screen === 'Supply';
    return pipeId === firstPipeId && findDevice(getState().document, ownerId)?.kind === 'loss';
  }

  return (
    <Screen footer={<StatusFooter button={<DoneButton isOnScreen={isOnScreen} />} />}>
      <SourceCard />
      {!isLoop && endPipeId !== null && (
        <Card>
          <RequiredPressureField pipeId={endPipeId} />
        </Card>
      )}

      {!isLoop && (endPipeId !== null || hasFlowGoal) && <FlowGoalCard endPipeId={endPipeId} />}
      <DeviceList pipeId={firstPipeId} />
      {!isSinglePipe && <MethodCard title="Friction" />}
      <DesignSettings isCollapsible={isSinglePipe} />
    </Screen>
  );
}
