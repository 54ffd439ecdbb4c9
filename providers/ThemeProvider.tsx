import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { COLORS, resolveColorScheme, type Colors, type ColorScheme } from '../lib/theme/colors';
import { useEntitlement } from './EntitlementProvider';
import { createRequiredContext } from './requiredContext';
import { useSettingsStore } from './SettingsProvider';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeProvider');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useStore(useSettingsStore(), (state) => state.settings.theme);
  const { isPro } = useEntitlement();
  const scheme = resolveColorScheme(preference, useColorScheme() === 'dark', isPro);
  const theme = useMemo(() => ({ scheme, colors: COLORS[scheme] }), [scheme]);

  // Native pickers, keyboards and share sheets follow the app's appearance, not these tokens.
  const appearance = isPro && preference === 'system' ? 'unspecified' : scheme;
  useEffect(() => Appearance.setColorScheme(appearance), [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
