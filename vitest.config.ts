import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // More than the cores of a small machine, since the server's tests mostly wait for the database's disk.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'rules',
          include: ['packages/contract/test/**/*.test.ts', 'apps/mobile/test/rules/**/*.test.ts'],
        },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts', 'apps/mobile/test/contract/**/*.test.ts'],
          exclude: ['**/release/**'],
          globalSetup: 'apps/server/test/support/cluster-setup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'native',
          include: ['apps/mobile/test/native/**/*.test.ts'],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
      {
        test: {
          name: 'release',
          include: ['apps/server/test/release/*.test.ts'],
          testTimeout: 900_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
