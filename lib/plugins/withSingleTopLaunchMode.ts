import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Replaces the template's `singleTask`, under which returning from a bank's app through the
 * launcher finishes Google Play's payment activity and cancels the purchase.
 */
const withSingleTopLaunchMode: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity.$['android:launchMode'] = 'singleTop';
    return modConfig;
  });

export default withSingleTopLaunchMode;
