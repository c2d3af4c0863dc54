const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const SHARED = ['domain', 'constants', 'config', 'locales', 'types', 'assets'];
const SCREEN_LAYERS = [...SHARED, 'hooks', 'features', 'components/ui', 'components/coordinators'];
const SERVER_SHARED = ['constants', 'domain', 'locales', 'functions'];
const SERVER_DATA_LAYERS = [...SERVER_SHARED, 'functions/src/db', 'functions/src/gateways'];
const SERVER_LAYERS = [...SERVER_DATA_LAYERS, 'functions/src/transactions', 'functions/src/operations'];

/**
 * Maps each directory that ships to the other directories it may import. A file belongs to the first
 * directory that contains it. No entry lists `dev` or `test`.
 */
const ALLOWED_IMPORTS = {
  domain: [],
  assets: [],
  constants: SHARED,
  config: SHARED,
  locales: ['domain'],
  types: SHARED,
  services: SHARED,
  'components/ui': SHARED,
  store: [...SHARED, 'services'],
  hooks: [...SHARED, 'store', 'services'],
  features: [...SHARED, 'components/ui'],
  'components/coordinators': SCREEN_LAYERS,
  app: SCREEN_LAYERS,
  'functions/src/entrypoints': SERVER_LAYERS,
  'functions/src/operations': [...SERVER_DATA_LAYERS, 'functions/src/transactions'],
  'functions/src/transactions': SERVER_DATA_LAYERS,
  'functions/src/db': SERVER_SHARED,
  'functions/src/gateways': SERVER_SHARED,
  functions: [...SERVER_LAYERS, 'functions/src/entrypoints'],
};
const SHIPPED_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
const DIRECTORIES = [...SHIPPED_DIRECTORIES, 'scripts', ...TOOLING_DIRECTORIES];

function allowImports(from, directories) {
  return { from, allow: { to: { element: { type: directories } } } };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '.cache',
    'android',
    'ios',
    'coverage',
    'functions/lib',
    'dev/functions/lib',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'max-lines': ['error', 300],
      // These rules parse every imported package to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeCheckedOnly.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { boundaries },
    settings: {
      'boundaries/elements': DIRECTORIES.map((type) => ({ type, pattern: type, partialMatch: false })),
      'boundaries/files': [{ category: 'entry', pattern: ['index.ts', 'app/registerApp.tsx'] }],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            ...Object.entries(ALLOWED_IMPORTS).map(([type, directories]) =>
              allowImports({ element: { type } }, [type, ...directories]),
            ),
            allowImports({ file: { categories: 'entry' } }, [...SCREEN_LAYERS, 'app', 'store', 'services']),
            allowImports({ element: { type: 'scripts' } }, SHIPPED_DIRECTORIES),
            allowImports({ element: { type: TOOLING_DIRECTORIES } }, DIRECTORIES),
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo|firebase)', message: 'domain/ must stay free of React and Firebase.' },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,components,features,hooks,store}/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?firebase', message: 'Use the backend client in services/.' }] },
      ],
    },
  },
]);
