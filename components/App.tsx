import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '../providers/AppProviders';
import { loadLaunchState, type LaunchState } from '../providers/launchState';
import type { Services } from '../providers/ServicesProvider';
import { useTheme } from '../providers/ThemeProvider';
import { useShowToast } from '../providers/ToastProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { UiHost } from './UiHost';
import { UpgradeOverlay } from './upgrade/UpgradeSheet';

const FONT_ASSETS = { IBMPlexSans_400Regular, IBMPlexSans_500Medium, IBMPlexSans_600SemiBold };

// The splash screen is hidden after the stored theme renders, so a dark launch shows no light frame.
void SplashScreen.preventAutoHideAsync();

function AppContent({ hasReadFailure }: Pick<LaunchState, 'hasReadFailure'>): ReactElement {
  const barContentStyle = useTheme().scheme === 'dark' ? 'light' : 'dark';
  const showToast = useShowToast();

  useEffect(() => {
    SplashScreen.hide();
    if (hasReadFailure) showToast('Could not read some saved data. Nothing was deleted.');
  }, [hasReadFailure, showToast]);

  return (
    <>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <ErrorBoundary>
        <UiHost>
          <RootNavigator />
          <UpgradeOverlay />
        </UiHost>
      </ErrorBoundary>
    </>
  );
}

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [launchState, setLaunchState] = useState<LaunchState | null>(null);

  useEffect(() => {
    void loadLaunchState(services.keyValueStore).then(setLaunchState);
  }, [services]);

  if (!launchState || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppProviders services={services} launchState={launchState}>
            <AppContent hasReadFailure={launchState.hasReadFailure} />
          </AppProviders>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
