import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useDocument } from '../../providers/DocumentProvider';
import { DoneButton } from '../calculator/DoneButton';
import { findPipeName } from '../calculator/pipeNames';
import { WithPipe } from '../calculator/WithPipe';
import type { StackParams } from '../navigation/routes';
import { Screen } from '../ui/Screen';
import { DeviceList } from './DeviceList';

export function DevicesScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Devices'>): ReactElement {
  const { pipeId } = route.params;
  const pipeName = useDocument((document) => findPipeName(document, pipeId));
  return (
    <WithPipe pipeId={pipeId}>
      <Screen
        footer={
          <DoneButton
            isOnScreen={(location, { name }) =>
              location.screen === 'Device' && location.pipeId === pipeId && name === 'loss'
            }
          />
        }
      >
        <DeviceList pipeId={pipeId} title={`On ${pipeName}`} />
      </Screen>
    </WithPipe>
  );
}
