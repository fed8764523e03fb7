import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Files named *.test.tsx render React Native components and run in Jest.
    include: ['{contract,server,src,dev,test}/**/*.test.ts'],
    globalSetup: 'server/test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    // Each worker opens connection pools; PostgreSQL allows 100 by default.
    maxWorkers: 3,
  },
});
