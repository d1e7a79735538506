import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,server,console,content,dev}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
