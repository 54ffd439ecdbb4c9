import { useFocusEffect } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useLayoutEffect, useState, type ReactElement } from 'react';

import { createId } from '../../lib/calculation/createDocument';
import type { DeviceDocument, Edit } from '../../lib/calculation/document';
import { addDevice } from '../../lib/calculation/edits/deviceEdits';
import { getDeviceName } from '../../lib/report/names';
import { useAppNavigation, type StackParams } from '../navigation/routes';
import { LossForm } from './forms/LossForm';
import { PumpForm } from './forms/PumpForm';
import { TankForm } from './forms/TankForm';
import { ValveForm } from './forms/ValveForm';
import { useDeviceState, type DeviceState } from './useDeviceState';

const FORMS: Record<DeviceDocument['kind'], (props: { state: DeviceState }) => ReactElement> = {
  loss: LossForm,
  heater: LossForm,
  pump: PumpForm,
  valve: ValveForm,
  tank: TankForm,
};

function DeviceEditor({ state }: { state: DeviceState | null }): ReactElement | null {
  const navigation = useAppNavigation();
  const title = state && getDeviceName(state.device, state.document.system.sourceKind);
  const isRemoved = state === null;

  useLayoutEffect(() => {
    if (title !== null) navigation.setOptions({ title });
  }, [navigation, title]);

  // An undo can remove the device, from this screen or from one that covers it.
  useFocusEffect(
    useCallback(() => {
      if (isRemoved && navigation.isFocused()) navigation.goBack();
    }, [navigation, isRemoved]),
  );

  if (!state) return null;
  const Form = FORMS[state.device.kind];
  return <Form key={state.device.id} state={state} />;
}

export function DeviceScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Device'>): ReactElement {
  return <DeviceEditor state={useDeviceState(route.params.deviceId)} />;
}

/** Previews a device that the system lacks. "Add", or an edit of one of its fields, adds it. */
export function EquipmentScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Equipment'>): ReactElement {
  const { kind } = route.params;
  const [suffix] = useState(createId);
  const id = `${kind}-${suffix}`;
  const prepare = useCallback<Edit>((document) => addDevice(document, { id, kind }), [id, kind]);
  return <DeviceEditor state={useDeviceState(id, prepare)} />;
}
