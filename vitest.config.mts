import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,map,scripts}/**/*.test.ts', 'tests/native-projects/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'database',
          include: ['{server,dev}/**/*.test.ts', 'tests/simulation/*.test.ts'],
          globalSetup: 'tests/support/vitest-global-setup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
