import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONTS } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();
const TAB_BAR_HEIGHT = 56;

/** Guarded, because the tab bar appears under the second tap of a double tap on Done. */
function TabButton(props: BottomTabBarButtonProps): ReactElement {
  return (
    <Touchable
      label={props['aria-label'] ?? ''}
      role={props.role}
      aria-selected={props['aria-selected']}
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer
      isGuarded
      onPress={props.onPress}
      style={props.style}
    >
      {props.children}
    </Touchable>
  );
}

function createTabOptions(label: string, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? 'primary' : 'textSecondary'} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
      }}
    >
      <Tabs.Screen
        name="Calculator"
        component={CalculatorScreen}
        options={createTabOptions('Calculator', 'calculator')}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions('History', 'history')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tabs.Navigator>
  );
}
