import javascript from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'tests/**'];

/** Each layer, and the layers that it may import. */
const LAYER_DEPENDENCIES = {
  navigation: ['sync', 'store', 'shared', 'core', 'domain'],
  module: ['sync', 'store', 'shared', 'core', 'domain'],
  sync: ['store', 'core', 'domain'],
  store: ['core', 'domain'],
  shared: ['core', 'domain'],
  native: ['core', 'domain'],
  core: ['domain'],
  server: ['domain'],
};

/** Each feature module, and the modules whose index.ts it may import. The graph has no cycle. */
const MODULE_DEPENDENCIES = {
  orders: ['outbox'],
  map: ['outbox'],
  stops: ['outbox', 'map'],
  expenses: ['outbox'],
  dispatch: ['expenses', 'map'],
  profile: ['outbox'],
};

const policies = [
  ...Object.entries(LAYER_DEPENDENCIES).map(([type, types]) => ({
    from: { element: { type } },
    allow: { to: { element: { types } } },
  })),
  ...Object.entries(MODULE_DEPENDENCIES).map(([name, names]) => ({
    from: { element: { type: 'module', captured: { name } } },
    allow: {
      to: { element: { type: 'module', captured: { name: names }, fileInternalPath: 'index.ts' } },
    },
  })),
  {
    from: { element: { type: 'navigation' } },
    allow: { to: { element: { type: 'module', fileInternalPath: 'index.ts' } } },
  },
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'vendor']),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // Playwright requires an object pattern as the first parameter of a fixture.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['App.tsx', '{src,server,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { boundaries },
    languageOptions: { parserOptions: { project: ['./tsconfig.json', './server/tsconfig.json'] } },
    settings: {
      'import/resolver': { typescript: true },
      'boundaries/elements': [
        { type: 'module', pattern: 'src/modules/*', capture: ['name'] },
        ...['navigation', 'sync', 'store', 'shared', 'native', 'core'].map(type => ({
          type,
          pattern: `src/${type}`,
        })),
        { type: 'domain', pattern: 'packages/domain' },
        { type: 'server', pattern: 'server' },
        { type: 'dev', pattern: 'dev' },
        { type: 'tests', pattern: 'tests' },
      ].map(element => ({ ...element, partialMatch: false })),
    },
    rules: {
      'boundaries/dependencies': ['error', { default: 'disallow', policies }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { module: 'writable', require: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
