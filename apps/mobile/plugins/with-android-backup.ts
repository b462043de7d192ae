import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** One `include` excludes all else, such as SecureStore, which another phone cannot decrypt. */
const MMKV_RULE = '<include domain="file" path="mmkv" />';

/** `fullBackupContent` applies up to Android 11, and `dataExtractionRules` from Android 12. */
const RULE_RESOURCES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${MMKV_RULE}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${MMKV_RULE}</cloud-backup><device-transfer>${MMKV_RULE}</device-transfer></data-extraction-rules>`,
  },
];

const withRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const { name, xml } of RULE_RESOURCES) {
        await writeFile(path.join(directory, `${name}.xml`), `${xml}\n`);
      }
      return modConfig;
    },
  ]);

/** Backs up the learner's progress. The rules of expo-secure-store omit MMKV's files. */
export const withAndroidBackup: ConfigPlugin = (config) =>
  withRuleFiles(withRuleAttributes(config));
