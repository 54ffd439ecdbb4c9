import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { FONTS, TYPOGRAPHY } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { FittingsScreen } from '../calculator/fittings/FittingsScreen';
import { OutletScreen } from '../calculator/outlet/OutletScreen';
import { PipeScreen } from '../calculator/pipe/PipeScreen';
import { SupplyScreen } from '../calculator/supply/SupplyScreen';

import { UndoButton } from '../calculator/UndoButton';
import { DeviceScreen, EquipmentScreen } from '../equipment/DeviceScreen';
import { DevicesScreen } from '../equipment/DevicesScreen';
import { DetailScreen } from '../history/DetailScreen';
import { ProjectScreen } from '../history/ProjectScreen';
import { ResultScreen } from '../result/ResultScreen';
import { FormulasScreen } from '../settings/formulas/FormulasScreen';
import { PreparerScreen } from '../settings/PreparerScreen';
import { PrivacyScreen } from '../settings/PrivacyScreen';
import { LengthsScreen } from '../templates/LengthsScreen';
import { TemplatesScreen } from '../templates/TemplatesScreen';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

// Each weight is its own font family, so `fontWeight` must not add synthetic bold.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
};

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo<Theme>(() => {
    const { primary, background, text, border } = colors;
    return {
      dark: scheme === 'dark',
      fonts: NAVIGATION_FONTS,
      colors: { ...DefaultTheme.colors, primary, background, text, border, card: background },
    };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerTitleAlign: 'center',
          headerBackButtonDisplayMode: 'minimal',
          headerTintColor: colors.primary,
          headerTitleStyle: {
            fontFamily: FONTS.semiBold,
            fontSize: TYPOGRAPHY.heading.fontSize,
            color: colors.text,
          },
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: 'Truebore' }}
        />
        <Stack.Group screenOptions={{ headerRight: () => <UndoButton /> }}>
          <Stack.Screen name="Pipe" component={PipeScreen} />
          <Stack.Screen name="Outlet" component={OutletScreen} />
          <Stack.Screen name="Fittings" component={FittingsScreen} />
          <Stack.Screen name="Supply" component={SupplyScreen} />
          <Stack.Screen name="Lengths" component={LengthsScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} options={{ title: 'Equipment' }} />
          <Stack.Screen name="Device" component={DeviceScreen} />
          <Stack.Screen name="Equipment" component={EquipmentScreen} />
        </Stack.Group>
        <Stack.Screen name="Project" component={ProjectScreen} options={{ title: 'Project' }} />
        <Stack.Screen
          name="Detail"
          component={DetailScreen}
          options={{ title: 'Saved calculation' }}
        />
        <Stack.Screen
          name="Preparer"
          component={PreparerScreen}
          options={{ title: 'Prepared by' }}
        />
        <Stack.Screen
          name="Formulas"
          component={FormulasScreen}
          options={{ title: 'About formulas' }}
        />
        <Stack.Screen
          name="Privacy"
          component={PrivacyScreen}
          options={{ title: 'Privacy policy' }}
        />
        <Stack.Screen
          name="Templates"
          component={TemplatesScreen}
          options={{ title: 'New system' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
