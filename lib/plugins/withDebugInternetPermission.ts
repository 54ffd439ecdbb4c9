import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const { Manifest, Permissions } = AndroidConfig;
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/**
 * Declares INTERNET in the debug manifests, which take priority over `blockedPermissions` in the
 * main manifest. Debug builds load their bundle from Metro.
 */
const withDebugInternetPermission: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = `${platformProjectRoot}/app/src/${buildType}/AndroidManifest.xml`;
        const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
        Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);

export default withDebugInternetPermission;
