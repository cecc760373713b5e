// These ship untranspiled ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@rn-primitives',
  '@shopify/flash-list',
  'firebase',
  '@firebase',
  'lucide-react-native',
  'gifted-charts-core',
  'p-retry',
  'p-timeout',
  'is-network-error',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    modulePathIgnorePatterns: ['/dist/', '/dev/\\.(cache|data)/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.ts'],
  };
}

// *.test.tsx runs here, once per platform; *.test.ts runs under Vitest.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
