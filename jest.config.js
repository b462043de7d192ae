const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@gorhom',
  'lottie-react-native',
  'phosphor-react-native',
  'react-error-boundary',
  'standard-navigation',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/(apps|dev)/[^/]+/dist/'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/jest-setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
