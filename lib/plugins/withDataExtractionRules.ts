import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

export const DATA_EXTRACTION_RULES = {
  'data-extraction-rules': {
    'cloud-backup': { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) },
    // AsyncStorage keeps every value in one SQLite database.
    'device-transfer': { include: [{ $: { domain: 'database', path: '.' } }] },
  },
};

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: `${platformProjectRoot}/app/src/main/res/xml/${RESOURCE_NAME}.xml`,
        xml: DATA_EXTRACTION_RULES,
      });
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/**
 * Excludes app data from cloud backup, and includes it in device-to-device transfer. The rules
 * apply from Android 12. Before that, `allowBackup="false"` disables both.
 */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withRulesAttribute(withRulesResource(config));

export default withDataExtractionRules;
