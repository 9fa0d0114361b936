import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'fixture' ? 'test/upgrade/writeFixture.ts' : 'test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Each worker runs a few servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    expect: { poll: { timeout: 20_000 } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Otherwise every test that starts a process is listed.
    slowTestThreshold: 60_000,
  },
}));
