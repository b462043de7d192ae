import { readdirSync } from 'node:fs';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const APP = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Each directory may import only from directories in later rows. */
const LAYERS = [['bootstrap'], ['features'], ['state', 'components'], ['platform']];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap((directory) =>
    LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((source) => source !== directory)
      .map((source) => ({ target: `${APP}/${directory}`, from: `${APP}/${source}` })),
  ),
);

const featureZones = readdirSync(new URL(`${APP}/features`, import.meta.url)).map((feature) => ({
  target: `${APP}/features/${feature}`,
  from: `${APP}/features`,
  except: [`./${feature}`],
  message: 'Features reach each other only by route.',
}));

const BARREL_IMPORTS = [
  { name: 'phosphor-react-native', message: 'Import phosphor-react-native/src/icons/<Name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/generated', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // tsc checks these, and the plugin's versions parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ['./apps', './packages'], from: ['./dev', './test'] },
            { target: './packages', from: './apps' },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...BARREL_IMPORTS,
            {
              name: 'react-native',
              importNames: ['Alert', 'Text'],
              message: 'Use the @tabimikan/ui component, which sets the font for the language.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
]);
