import { defineConfig } from 'vitest/config';

// *.test.ts runs here, without React Native; *.test.tsx runs under Jest.
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    env: { METADATA_SERVER_DETECTION: 'none', ORT_DISABLE_TELEMETRY: '1' },
    // Otherwise each file imports the Firebase SDKs and the analysis code again.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: ['**/node_modules/**', 'tests/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: ['tests/{rules,integration}/**/*.test.ts'],
        },
      },
    ],
  },
});
