import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { EQUIPMENT_TITLES } from '../../lib/report/equipmentReport';
import { FONTS, TYPOGRAPHY } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { FittingsScreen } from '../calculator/FittingsScreen';
import { FixturesScreen } from '../calculator/FixturesScreen';
import { SupplyScreen } from '../calculator/SupplyScreen';
import { PumpScreen } from '../equipment/PumpScreen';
import { TankScreen } from '../equipment/TankScreen';
import { ValveScreen } from '../equipment/ValveScreen';
import { DetailScreen } from '../history/DetailScreen';
import { ResultScreen } from '../result/ResultScreen';
import { FormulasScreen } from '../settings/formulas/FormulasScreen';
import { PreparerScreen } from '../settings/PreparerScreen';
import { PrivacyScreen } from '../settings/PrivacyScreen';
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
        <Stack.Screen
          name="Fixtures"
          component={FixturesScreen}
          options={{ title: 'From fixtures' }}
        />
        <Stack.Screen
          name="Fittings"
          component={FittingsScreen}
          options={{ title: 'Fittings and rise' }}
        />
        <Stack.Screen
          name="Supply"
          component={SupplyScreen}
          options={{ title: 'Supply pressure' }}
        />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen
          name="Pump"
          component={PumpScreen}
          options={{ title: 'Booster or well pump' }}
        />
        <Stack.Screen
          name="Valve"
          component={ValveScreen}
          options={{ title: EQUIPMENT_TITLES.valve }}
        />
        <Stack.Screen
          name="Tank"
          component={TankScreen}
          options={{ title: EQUIPMENT_TITLES.tank }}
        />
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
      </Stack.Navigator>
    </NavigationContainer>
  );
}
