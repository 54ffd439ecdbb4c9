import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabParams = {
  Calculator: undefined;
  History: undefined;
  Settings: undefined;
};

/** Screens that edit or show the calculator's form take no parameters: they read it directly. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Fixtures: undefined;
  Fittings: undefined;
  Supply: undefined;
  Result: undefined;
  Pump: undefined;
  Valve: undefined;
  Tank: undefined;
  Detail: { id: string };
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
