import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { DATA_EXTRACTION_RULES } from '../lib/plugins/withDataExtractionRules';
import { dependencies, version } from '../package.json';

interface ModResults {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
    colors: AndroidConfig.Resources.ResourceXML;
    strings: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
  };
  ios: { infoPlist: InfoPlist };
}

const PROJECT_ROOT = path.join(__dirname, '..');
const NAVY = '#0E2A47';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function introspectConfig(): ExpoConfig {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      timeout: 60_000,
    },
  );
  return JSON.parse(json);
}

/** Returns the text of every file in `packageName` whose path ends with `pathSuffix`. */
function readPackageFiles(packageName: string, pathSuffix: string) {
  const directory = path.join(PROJECT_ROOT, 'node_modules', packageName);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(path.normalize(pathSuffix)))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'));
}

/** Returns the distinct matches of `pattern` in the dependencies' files ending with `pathSuffix`. */
function findInDependencies(pathSuffix: string, pattern: RegExp) {
  const texts = Object.keys(dependencies).flatMap((name) => readPackageFiles(name, pathSuffix));
  return new Set(texts.flatMap((text) => text.match(pattern) ?? []));
}

const config = introspectConfig();
const { android, ios }: ModResults = config._internal?.modResults;

describe('identity', () => {
  it('uses com.truebore.app in both stores', () => {
    expect(config).toMatchObject({
      ios: { bundleIdentifier: 'com.truebore.app' },
      android: { package: 'com.truebore.app' },
    });
  });

  it('takes the version from package.json', () => {
    expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
  });

  it('targets only iOS and Android', () => {
    expect(config.platforms).toEqual(['ios', 'android']);
  });
});

describe('iOS', () => {
  const privacyManifest = config.ios?.privacyManifests;

  it('declares no tracking', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it('declares no collected data', () => {
    expect(privacyManifest?.NSPrivacyCollectedDataTypes).toEqual([]);
  });

  it('declares the same required-reason codes as its dependencies', () => {
    const expectedReasons = findInDependencies('.xcprivacy', /(?<=<string>)\w{4}\.\d(?=<)/g);
    const reasons = privacyManifest?.NSPrivacyAccessedAPITypes?.flatMap(
      (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
    );

    expect(new Set(reasons)).toEqual(expectedReasons);
  });

  it('declares no non-exempt encryption', () => {
    expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  it('has only the purpose strings that react-native-share requires', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('adopts the scene life cycle', () => {
    expect(ios.infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      'EXExpoAppSceneDelegate',
    );
  });

  it('follows the system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('has a store icon without an alpha channel', () => {
    const icon = readFileSync(path.join(PROJECT_ROOT, config.icon ?? ''));

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const applicationAttributes = manifest.application?.[0]?.$;

  it('keeps only VIBRATE of the permissions that the app config and its npm dependencies declare', () => {
    const permissions = findInDependencies(
      'src/main/AndroidManifest.xml',
      /(?<=<uses-permission[^>]*android:name=")[^"]+/g,
    );
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions]).toEqual(['android.permission.VIBRATE']);
  });

  it("removes the template's SYSTEM_ALERT_WINDOW permission", () => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.SYSTEM_ALERT_WINDOW', 'tools:node': 'remove' },
    });
  });

  it.each([
    ['disables cloud backup', 'android:allowBackup', 'false'],
    ['sets data extraction rules', 'android:dataExtractionRules', '@xml/data_extraction_rules'],
    ['opts out of predictive back', 'android:enableOnBackInvokedCallback', 'false'],
  ])('%s', (_description, attribute, expectedValue) => {
    expect(applicationAttributes).toHaveProperty(attribute, expectedValue);
  });

  it('launches the main activity as singleTop', () => {
    expect(manifest.application?.[0]?.activity?.[0]?.$['android:launchMode']).toBe('singleTop');
  });

  it('disables right-to-left layout', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  it.each([
    ['excludes the database from cloud backup', 'cloud-backup.exclude'],
    ['includes the database in a device transfer', 'device-transfer.include'],
  ])('%s', (_description, rulePath) => {
    expect(DATA_EXTRACTION_RULES['data-extraction-rules']).toHaveProperty(
      rulePath,
      expect.arrayContaining([{ $: { domain: 'database', path: '.' } }]),
    );
  });

  it('raises the AsyncStorage limit to 1024 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });
});

describe('launch background', () => {
  it.each(['splashscreen_background', 'activityBackground'])('%s is navy on Android', (name) => {
    expect(android.colors.resources.color).toContainEqual({ $: { name }, _: NAVY });
  });

  it('has no night override on Android', () => {
    expect(android.colorsNight.resources.color).toBeUndefined();
  });

  it('is opaque navy for the iOS root view', () => {
    expect(ios.infoPlist.RCTRootViewBackgroundColor).toBe(0xff0e2a47);
  });
});
