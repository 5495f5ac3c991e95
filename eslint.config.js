const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes does not implement this API, although Node does.';

/** Forbids every file in `client/src/<layer>` to import from the given sibling layers. */
function buildLayerZone(layer, forbiddenLayers) {
  return {
    target: `client/src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `client/src/${forbiddenLayer}`),
    message: 'Imports point one way; see docs/architecture.md.',
  };
}

function buildScreenZone(screen) {
  return {
    target: `client/src/screens/${screen}`,
    from: 'client/src/screens',
    except: [`./${screen}`],
    message: 'A screen never imports from another screen; move the shared part to components/.',
  };
}

const SCREENS = [
  'addLocation',
  'editLocation',
  'export',
  'groups',
  'locationList',
  'map',
  'settings',
  'startup',
  'tutorial',
  'upgrade',
];

const IMPORT_ZONES = [
  buildLayerZone('domain', ['navigation', 'screens', 'components', 'store', 'services', 'theme']),
  buildLayerZone('theme', ['navigation', 'screens', 'components', 'store', 'services']),
  buildLayerZone('store', ['navigation', 'screens', 'components', 'services', 'theme']),
  buildLayerZone('components', ['navigation', 'screens', 'services']),
  buildLayerZone('screens', ['navigation', 'services']),
  buildLayerZone('navigation', ['services']),
  buildLayerZone('services', ['navigation', 'screens', 'store']),
  buildLayerZone('App.js', ['services']),
  ...SCREENS.map(buildScreenZone),
  {
    target: ['client/index.js', 'client/src', 'server/src'],
    from: ['dev', 'test'],
    message: 'Production code never imports from dev/ or test/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'client/ios', 'client/android', 'test/output', 'data']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: [
      'server/**',
      'test/**',
      'dev/scripts/**',
      'client/plugins/**',
      '**/__tests__/**',
      '**/*.config.js',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['client/index.js', 'client/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { property: 'localeCompare', message: 'Hermes builds a collator per call; reuse one Intl.Collator.' },
        { property: 'absoluteFillObject', message: 'React Native 0.86 has only StyleSheet.absoluteFill.' },
      ],
    },
  },
  {
    files: ['client/src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', '@expo/*'] }] },
  },
  {
    files: ['**/__tests__/**'],
    ...jestPlugin.configs['flat/recommended'],
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', '**.expect'] }],
    },
  },
]);
