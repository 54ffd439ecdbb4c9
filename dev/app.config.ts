import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Truebore',
  slug: 'truebore-dev',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { favicon: '../assets/favicon.png' },
};

export default config;
