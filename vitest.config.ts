import { defaultExclude, defineConfig } from 'vitest/config';

const CORPUS_TESTS = '**/*.corpus.test.ts';
// Jest runs the app's tests, and Playwright the browser tests.
const EXCLUDED_PATHS = [...defaultExclude, '.cache/**', 'apps/mobile/**', 'dev/app/**', 'test/e2e/**'];

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.ts',
    projects: [
      {
        extends: false,
        test: {
          name: 'unit',
          include: ['**/*.test.{ts,tsx}'],
          exclude: [...EXCLUDED_PATHS, CORPUS_TESTS],
          testTimeout: 30_000,
          hookTimeout: 60_000,
        },
      },
      {
        extends: false,
        test: {
          name: 'corpus',
          include: [CORPUS_TESTS],
          exclude: EXCLUDED_PATHS,
          testTimeout: 300_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
