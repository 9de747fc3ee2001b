import { defineConfig } from 'vitest/config';

const withDatabase = {
  globalSetup: 'apps/server/test/support/cluster-setup.ts',
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

/** These replace modules, so each needs a process of its own. */
const MOCKING = ['apps/mobile/test/contract/**/*.test.ts', 'apps/server/test/outside-services.test.ts'];

export default defineConfig({
  test: {
    // More than the cores of a small machine, since the server's tests often wait for the database.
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
          ...withDatabase,
          name: 'server',
          include: ['apps/server/test/*.test.ts'],
          exclude: MOCKING,
          // Loading the server afresh for each file would take longer than most files' tests.
          isolate: false,
        },
      },
      { test: { ...withDatabase, name: 'server-isolated', include: MOCKING } },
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
