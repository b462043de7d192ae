import { configDefaults, defineConfig } from 'vitest/config';

const EMULATOR_TESTS = '**/*.emulator.test.ts';
const BROWSER_TESTS = 'e2e/**/*.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...configDefaults.exclude, EMULATOR_TESTS, BROWSER_TESTS],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: [EMULATOR_TESTS],
          fileParallelism: false,
          hookTimeout: 120_000,
          testTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'browser',
          include: [BROWSER_TESTS],
          globalSetup: 'e2e/global-setup.ts',
          fileParallelism: false,
          hookTimeout: 180_000,
          testTimeout: 180_000,
        },
      },
    ],
  },
});
