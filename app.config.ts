import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.truebore.app';

const config: ExpoConfig = {
  name: 'Truebore',
  slug: 'truebore',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID },
};

export default config;
