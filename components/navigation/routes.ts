import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { EquipmentKind } from '../../lib/report/model';

export type TabParams = {
  Calculator: undefined;
  History: undefined;
  Settings: undefined;
};

/** Parameters are ids, never values: each screen reads the document or the record itself. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Pipe: { pipeId: string };
  /** Without `outletId`: the outlet at the pipe's end, created on the first edit. */
  Outlet: { pipeId: string; outletId?: string };
  Fittings: { pipeId: string };
  Supply: undefined;
  Templates: undefined;
  Lengths: { includesMeasured: boolean } | undefined;
  Result: undefined;
  Devices: { pipeId: string };
  Device: { deviceId: string };
  Equipment: { kind: EquipmentKind };
  Detail: { id: string };
  Project: { id: string };
  Preparer: undefined;
  Formulas: undefined;
  Privacy: undefined;
};

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

/** Closes the calling screen. It does nothing once that has closed, so a double tap closes only one. */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
