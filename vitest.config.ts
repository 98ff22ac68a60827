import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Jest runs the `.test.tsx` files, which need React Native.
    include: ['{apps,packages,bench,scripts}/**/*.test.ts'],
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    // Files in one worker share the loaded server modules and the gazetteer.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    // Throwaway databases need no disk flush at each commit.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
