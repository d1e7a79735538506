import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['server/test/faults/*.faults.ts'],
    // Each file starts four server processes.
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 300_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 180_000, interval: 200 } },
  },
});
