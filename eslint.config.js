const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer may import only from the layers after it.
const LAYERS = [['navigation'], ['features'], ['components', 'store'], ['services'], ['i18n', 'theme'], ['domain']];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1).flatMap((names) => names.map((name) => `./src/${name}`)),
  message: 'Imports run downward: navigation, features, components and store, services, domain.',
}));

const featureNames = readdirSync(path.join(__dirname, 'src/features'));

const featureZones = featureNames.map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`, ...featureNames.filter((name) => name !== 'home').map((name) => `./${name}/index.ts`)],
  message: 'Import another feature only through its index.ts, and never import home.',
}));

const packageZones = [
  { target: ['./src', './index.ts'], from: './dev', message: 'Production code must not import from dev/.' },
  { target: ['./src', './dev'], from: './server', message: 'The app and the server share only openapi.json.' },
];

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'android', 'ios', 'src/types/api.d.ts'] },
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@(dev)?/',
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, ...packageZones] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'The dev entry point hands stand-ins in.' }],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.5 MB to the bundle.',
        },
        { name: 'date-fns', allowTypeImports: true, message: 'Import date-fns/<function>: Metro bundles the barrel.' },
      ],
    },
  },
  {
    files: ['**/__tests__/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off', 'import/no-restricted-paths': 'off' },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
