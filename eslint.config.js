const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

/** Each layer may import only from the layers after it. */
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'api',
  'helpers',
  'theme',
];
const APP_PATHS = [...APP_LAYERS, 'services', 'App.jsx', 'index.js'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1),
  })),
  { target: ['navigation', 'screens', 'components'], from: ['stores', 'api', 'services'] },
  { target: ['hooks', 'stores', 'api', 'helpers'], from: 'services' },
  { target: APP_PATHS, from: 'functions', except: ['./domain'] },
  { target: [...APP_PATHS, 'functions'], from: ['dev', 'test'] },
  { target: 'functions', from: APP_PATHS },
  { target: 'functions/domain', from: 'functions', except: ['./domain'] },
];

function restrictImports(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

module.exports = defineConfig([
  globalIgnores(['output/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: ['error', 'always'],
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      '{navigation,screens,components,hooks,stores,helpers,theme,services}/**',
      'App.jsx',
      'index.js',
    ],
    rules: restrictImports('^@?firebase', 'Only api/ imports Firebase.'),
  },
  {
    files: ['functions/domain/**'],
    rules: restrictImports(
      '^(@?firebase|react|node:)',
      'Domain rules run on the server and on the phone.',
    ),
  },
  {
    files: ['functions/**/*.js', 'dev/**/*.{js,cjs}', 'test/**/*.{js,jsx}', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    ...jestPlugin.configs['flat/recommended'],
    files: ['test/**/*.{js,jsx}'],
    ignores: ['test/browser/**'],
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'assertFails', 'assertSucceeds'] },
      ],
    },
  },
]);
