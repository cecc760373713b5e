// These need the app's Babel configuration: they ship Flow, JSX or worklets, or render components.
const BABEL_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@rn-primitives',
  '@shopify/flash-list',
  'lucide-react-native',
];

// These ship plain ES modules, which esbuild converts many times faster.
const ESBUILD_PACKAGES = [
  'firebase',
  '@firebase',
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
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/`]:
        '<rootDir>/tests/support/esbuildTransformer.js',
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join('|')})`,
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.ts'],
  };
}

// *.test.tsx runs here, once per platform; *.test.ts runs under Vitest.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
