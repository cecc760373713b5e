import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const DEV_CODE = { regex: '(^|/)(dev|tests)/', message: 'Only tests and benchmarks import dev/.' };
const FIREBASE = { regex: '^@?firebase', message: 'Only services/ imports firebase.' };
const BACKEND = {
  regex: '(^|/)functions/',
  message: 'The app shares only domain/ with the backend.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.7 MB.',
};

function forbidLayers(...layers) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})/`,
    message: 'Imports point one way: app → components → hooks → stores, services → domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'dev/.data', 'dev/.cache', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,components,hooks,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.{js,cjs}', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['index.ts'], [BACKEND]),
  restrictImports(['app/**', 'components/**'], [FIREBASE, BACKEND, ICON_BARREL]),
  restrictImports(['hooks/**'], [FIREBASE, BACKEND, forbidLayers('app', 'components')]),
  restrictImports(['stores/**'], [FIREBASE, BACKEND, forbidLayers('app', 'components', 'hooks')]),
  restrictImports(['services/**'], [BACKEND, forbidLayers('app', 'components', 'hooks', 'stores')]),
  restrictImports(
    ['domain/**'],
    [{ regex: '^(@/|@?firebase|react|expo|node:)', message: 'domain/ does no I/O.' }],
  ),
  restrictImports(
    ['functions/**'],
    [{ regex: '^(@/|react|expo)', message: 'The backend shares only domain/ with the app.' }],
  ),
);
