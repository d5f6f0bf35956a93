import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], timeoutSeconds: number, groupOrder: number) => ({
  test: {
    name,
    include,
    testTimeout: timeoutSeconds * 1000,
    hookTimeout: timeoutSeconds * 1000,
    sequence: { groupOrder },
  },
});

export default defineConfig({
  test: {
    // The default leaves a core free, which on two cores is one worker.
    maxWorkers: '100%',
    projects: [
      project('unit', ['test/{domain,server,app,dev}/**/*.test.ts'], 60, 0),
      project('postgres', ['test/postgres/**/*.test.ts'], 180, 1),
      project('browser', ['test/browser/**/*.test.ts'], 180, 2),
      project('release', ['test/release/**/*.test.ts'], 900, 3),
    ],
  },
});
