import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import { useDocumentForm } from '../../providers/DocumentFormProvider';
import { useDocumentActions } from '../../providers/DocumentProvider';
import { useAppNavigation, type StackParams } from '../navigation/routes';
import { isTextField, locateField, type FieldLocation, type FieldTarget } from './fieldLocation';

function openLocation(
  navigation: NativeStackNavigationProp<StackParams>,
  location: FieldLocation,
): void {
  switch (location.screen) {
    case 'Calculator':
      return navigation.navigate('Tabs', { screen: 'Calculator' }, { pop: true });
    case 'Supply':
      return navigation.navigate('Supply');
    case 'Device':
      return navigation.navigate('Device', { deviceId: location.deviceId });
    case 'Outlet':
      return navigation.navigate('Outlet', {
        pipeId: location.pipeId,
        outletId: location.outletId,
      });
    default:
      return navigation.navigate(location.screen, { pipeId: location.pipeId });
  }
}

/** Opens the screen that holds a field, and focuses the field. */
export function useRevealField(): (ownerId: string, name: FieldTarget['name']) => void {
  const navigation = useAppNavigation();
  const { getState } = useDocumentActions();
  const { focusField } = useDocumentForm();
  return useCallback(
    (ownerId, name) => {
      openLocation(navigation, locateField(getState().document, { ownerId, name }));
      if (isTextField({ ownerId, name }))
        focusField(ownerId, name, { isNavigating: !navigation.isFocused() });
    },
    [navigation, getState, focusField],
  );
}

/** Opens the screen that holds a pipe's size and length. */
export function useOpenPipe(): (pipeId: string) => void {
  const navigation = useAppNavigation();
  const { getState } = useDocumentActions();
  return useCallback(
    (pipeId) =>
      openLocation(
        navigation,
        locateField(getState().document, { ownerId: pipeId, name: 'length' }),
      ),
    [navigation, getState],
  );
}
