import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['{core,server,app,release}/**/*.test.ts'],
    setupFiles: ['support/property-settings.ts', 'support/fast-password-hash.ts'],
    // Each file has its own server and database, so files can share loaded modules.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000, interval: 25 } },
  },
});
