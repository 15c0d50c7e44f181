const reactNativeConfig = require('@react-native/eslint-config/flat');

/** Directories of src/, highest layer first. A layer imports only from itself and lower layers. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['services'],
  ['redux', 'storage', 'api'],
  ['lib', 'constants', 'i18n', 'types'],
];

const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-config',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-video',
  'react-native-webview',
];

/** Metro does not tree-shake, so these entry points would add their whole package to the bundle. */
const OVERSIZED_ENTRY_POINTS = [
  { name: 'zod', message: 'Import zod/v3.' },
  { name: 'date-fns', message: 'Import by subpath, such as date-fns/isToday.' },
];

const HERMES_MESSAGE = 'Missing or incorrect on Hermes and React Native.';
const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'Iterator',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'crypto',
  'document',
  'structuredClone',
  'window',
];
const UNSUPPORTED_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['withResolvers'],
  process: ['nextTick'],
  signal: ['reason'],
};
const UNSUPPORTED_METHODS = [
  'difference',
  'formatToParts',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'isWellFormed',
  'symmetricDifference',
  'throwIfAborted',
  'toSorted',
  'toWellFormed',
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

function createImportRule(forbiddenDirectories) {
  const paths = [
    ...OVERSIZED_ENTRY_POINTS,
    ...PHONE_ONLY_LIBRARIES.map(name => ({
      name,
      allowTypeImports: true,
      message: 'Only src/native imports this library. Use PlatformModules.',
    })),
  ];
  const directories = [...forbiddenDirectories, 'native', 'dev', 'test', 'bench'];
  const patterns = [
    {
      regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})(/|$)`,
      message: 'This import goes against the dependency direction in docs/architecture.md.',
    },
  ];
  return { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'dist/', 'build/', 'coverage/', 'test-results/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  { files: ['App.tsx'], rules: createImportRule([]) },
  ...LAYERS.map((directories, layerIndex) => ({
    files: directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: createImportRule(LAYERS.slice(0, layerIndex).flat()),
  })),
  {
    files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...UNSUPPORTED_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(UNSUPPORTED_STATIC_MEMBERS).flatMap(([object, properties]) =>
          properties.map(property => ({ object, property, message: HERMES_MESSAGE })),
        ),
        ...UNSUPPORTED_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**/*.tsx'],
    rules: { 'react-native/no-color-literals': 'error', 'react-native/no-unused-styles': 'error' },
  },
];
