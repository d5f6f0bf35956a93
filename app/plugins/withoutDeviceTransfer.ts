import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const folder = await AndroidConfig.Paths.getResourceFolderAsync(
        project.modRequest.projectRoot,
      );
      const nothing = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: `${folder}/xml/${RULES_NAME}.xml`,
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      });
      return project;
    },
  ]);

/** From Android 12 on, `allowBackup="false"` still lets data be copied to a new phone. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    application.$['android:fullBackupContent'] = 'false';
    return manifest;
  });

export default withoutDeviceTransfer;
