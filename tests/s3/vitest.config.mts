import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because these tests need SeaweedFS and the npm registry.
export default defineConfig({
  test: {
    include: ['tests/s3/*.test.ts'],
    env: { METADATA_SERVER_DETECTION: 'none' },
    fileParallelism: false,
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
