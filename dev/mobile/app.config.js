const { expo: productionConfig } = require('../../apps/mobile/app.json');

const BUNDLE_ID = 'com.example.tabimikan.dev';

module.exports = {
  ...productionConfig,
  name: 'Tabimikan Dev',
  scheme: 'tabimikan-dev',
  platforms: [...productionConfig.platforms, 'web'],
  ios: { ...productionConfig.ios, bundleIdentifier: BUNDLE_ID },
  android: { ...productionConfig.android, package: BUNDLE_ID, allowBackup: false },
  web: { name: '旅橘日语', lang: 'zh-CN', favicon: productionConfig.icon },
};
