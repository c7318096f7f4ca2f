const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const globals = require('globals');

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/__tests__/**'];

/** A layer imports only the layers after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'theme',
  'sync',
  'store',
  'api',
  'services',
  'domain',
];

const importZones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: LAYERS.slice(index + 1).map((lowerLayer) => `src/${lowerLayer}`),
    from: `src/${layer}`,
    // The generated types declare each record shape for every layer.
    except: layer === 'api' ? ['./generated/types.gen.ts'] : [],
    message: `Imports follow the order ${LAYERS.join(' > ')}.`,
  })),
  {
    target: 'src/components',
    from: ['src/store', 'src/sync'],
    message: 'Shared components receive their data through props.',
  },
  {
    target: ['src', 'index.js'],
    from: ['benchmark', 'dev', 'e2e', 'scripts'],
    message: 'Production code must build without the development directories.',
  },
  {
    target: LAYERS.filter((layer) => layer !== 'services').map((layer) => `src/${layer}`),
    from: 'src/services/native',
    message: 'Native adapters reach the app only through the services prop.',
  },
];

const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; Metro bundles every icon of the barrel.',
};

const nativeLibraries = {
  group: [
    '@bugsnag/*',
    '@notifee/*',
    '@react-native-community/netinfo',
    'expo',
    'expo-*',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-track-player',
    'react-native-tts',
  ],
  message: 'Only src/services/native imports this library; use the service interface.',
};

const impureLibraries = {
  regex: '^(?!\\.|(moment|papaparse|wanakana|zod)(/|$))',
  message: 'src/domain imports no React, Redux or I/O library.',
};

const methodsMissingInHermes = [
  { property: 'toSorted', message: 'Hermes does not implement it; use [...array].sort().' },
];

const impureMethods = [
  { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
  { object: 'Math', property: 'random', message: 'Take the random source as an argument.' },
];

module.exports = [
  { ignores: ['android', 'ios', 'build', 'coverage', 'src/api/generated', '**/.expo'] },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage'],
      ],
      'no-restricted-imports': ['error', { paths: [iconBarrel], patterns: [nativeLibraries] }],
      'no-restricted-properties': ['error', ...methodsMissingInHermes],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser behaviour belongs in a stand-in under dev/browser.',
        },
      ],
    },
  },
  {
    files: ['src/services/native/**/*.ts'],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [impureLibraries] }],
      'no-restricted-properties': ['error', ...methodsMissingInHermes, ...impureMethods],
    },
  },
  {
    files: ['**/*.config.js', 'jest.setup.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
