import { defineConfig } from 'vitest/config';

const SOURCE_DIRECTORIES = '{domain,phone,office,functions,dev,test}';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [`${SOURCE_DIRECTORIES}/**/*.test.ts`],
          exclude: ['**/node_modules/**', '**/*.{integration,native}.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'integration',
          include: [`${SOURCE_DIRECTORIES}/**/*.integration.test.ts`],
          globalSetup: 'test/support/start-emulators.ts',
          // All files share one set of emulators, which each test erases.
          fileParallelism: false,
          isolate: false,
          sequence: { groupOrder: 1 },
          testTimeout: 90_000,
          hookTimeout: 90_000,
          expect: { poll: { timeout: 30_000, interval: 25 } },
        },
      },
    ],
  },
});
