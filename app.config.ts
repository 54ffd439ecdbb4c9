import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.truebore.app';
// Used in both system appearances: the in-app theme is unknown until the settings have loaded.
const LAUNCH_BACKGROUND_COLOR = '#0E2A47';
const PHOTO_LIBRARY_PURPOSE =
  'Truebore would use your photo library only if you chose to save a shared report there. It never reads your photos.';

/** The union of the reason codes in the installed libraries' PrivacyInfo.xcprivacy files. */
const REASONS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Truebore',
  slug: 'truebore',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: LAUNCH_BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // react-native-share links PHPhotoLibrary, so App Store Connect rejects an upload without these
    // keys (ITMS-90683). The app never requests access.
    infoPlist: {
      NSPhotoLibraryUsageDescription: PHOTO_LIBRARY_PURPOSE,
      NSPhotoLibraryAddUsageDescription: PHOTO_LIBRARY_PURPOSE,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    allowBackup: false,
    // On Android 13 to 15, opting in stops the onBackPressed calls that BackHandler relies on.
    predictiveBackGestureEnabled: false,
    // expo-haptics implements selectionAsync and notificationAsync with the Vibrator service.
    permissions: ['android.permission.VIBRATE'],
    // Declared by Expo's template and expo-file-system, and unused by the app.
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // An app built with the iOS 27 SDK fails to launch without the UIScene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The text is English, and a right-to-left layout would mirror the equations and the gauge.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 144, backgroundColor: LAUNCH_BACKGROUND_COLOR },
    ],
    ['expo-status-bar', { style: 'light' }],
    // With enforceContrast, the system draws its own scrim behind the navigation buttons.
    ['expo-navigation-bar', { style: 'light', enforceContrast: false }],
    ['./lib/plugins/withAsyncStorageSize.ts', { sizeMb: 1024 }],
    './lib/plugins/withDebugInternetPermission.ts',
    './lib/plugins/withDataExtractionRules.ts',
    './lib/plugins/withSingleTopLaunchMode.ts',
  ],
};

export default config;
