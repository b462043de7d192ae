import type { KnipConfig } from 'knip';

const config: KnipConfig = {
  ignoreBinaries: ['firebase'],
  // Whole-app tests and the dev app use the app's own copy of each native package.
  workspaces: {
    '.': {
      babel: { config: ['babel.config.js'] },
      ignoreDependencies: [
        '@gorhom/bottom-sheet',
        '@react-navigation/native',
        /^expo-/,
        /react-native(-|$)/,
      ],
    },
    // The Expo plugin evaluates app.config.ts, which requires the production settings.
    'apps/mobile': {
      expo: false,
      entry: ['app.config.ts'],
      ignoreDependencies: ['expo-system-ui'],
    },
    'dev/mobile': {
      entry: ['index.web.ts'],
      ignoreDependencies: [
        'expo-iap',
        'expo-secure-store',
        'expo-speech-recognition',
        'expo-splash-screen',
        'expo-system-ui',
      ],
    },
    'dev/functions': { entry: ['src/index.ts'] },
  },
};

export default config;
