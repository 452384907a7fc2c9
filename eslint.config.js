const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'components', 'domains', 'core', 'tokens'];

// Each domain may import only the domains before it, so there are no cycles between domains.
const DOMAINS = [
  'settings',
  'school',
  'ink',
  'notebooks',
  'curriculum',
  'units',
  'planner',
  'timer',
  'gradebook',
  'rubrics',
  'exams',
  'spreadsheets',
  'tools',
  'projection',
  'classMode',
  'incoming',
  'search',
  'trash',
  'copying',
  'sync',
  'backup',
  'lock',
  'system',
];

const PRODUCTION_PATHS = [...LAYERS, 'adapters', 'modules', 'index.ts'];

function restrictToPreceding(paths) {
  return paths.slice(0, -1).map((target, index) => ({ target, from: paths.slice(index + 1) }));
}

const importZones = [
  ...restrictToPreceding([...LAYERS].reverse()),
  ...restrictToPreceding(DOMAINS.map((name) => `domains/${name}`)),
  { target: LAYERS, from: ['adapters', 'modules'] },
  { target: 'adapters', from: ['app', 'components'] },
  { target: PRODUCTION_PATHS, from: ['bench', 'dev', 'scripts', 'test'] },
];

// Libraries that need a device. Only `adapters/` imports them.
const NATIVE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-audio',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-local-authentication',
  'expo-network',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'expo-video',
  'react-native-pdf',
  'react-native-webview',
  'react-native-zip-archive',
];

// Large libraries that start-up must not evaluate. They are required inside a function.
const LAZY_PACKAGES = ['@cantoo/pdf-lib', 'xlsx'];

module.exports = defineConfig([
  { ignores: ['.cache', '.expo', 'android', 'ios', 'dist-preview', 'drizzle', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // tsc checks these four.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.mts'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
    rules: { 'no-undef': 'off', 'no-unused-vars': 'off' },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: PRODUCTION_PATHS.map((path) => (path.endsWith('.ts') ? path : `${path}/**/*.{ts,tsx}`)),
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': [
        'error',
        'Buffer',
        'WebAssembly',
        'crypto',
        'document',
        'fetch',
        'localStorage',
        'navigator',
        'WebSocket',
        'window',
        'XMLHttpRequest',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes lacks Array.fromAsync.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks Intl.PluralRules.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Production code has no browser branch.',
        },
        {
          selector:
            'Identifier[name=/^(useAudioRecorder(State)?|AudioRecorder|RecordingPresets|startFileRecordingAsync)$/]',
          message: 'Audio is never recorded: use the stream API.',
        },
      ],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [...NATIVE_PACKAGES, ...LAZY_PACKAGES].map((name) => ({
            name,
            allowTypeImports: true,
          })),
        },
      ],
    },
  },
  {
    files: ['{app,components}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@/domains/gradebook/presenter',
          importNames: ['unmaskedPresenter'],
          message:
            'Screens show results through useGradePresenter, which masks them while projecting.',
        },
      ],
    },
  },
]);
