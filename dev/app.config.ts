import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from '../package.json';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return {
    name: 'Truebore',
    slug: 'truebore-dev',
    version,
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    ios: { supportsTablet: true },
    // Expo resolves a relative favicon path against the working directory, not the project root.
    web: { favicon: `${projectRoot}/../assets/favicon.png` },
  };
}
