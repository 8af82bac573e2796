const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'database', 'domain'];
const SHARED_DIRECTORIES = ['utils', 'constants', 'types'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks'];
const APP_DIRECTORIES = [...LAYERS, ...SHARED_DIRECTORIES, 'adapters', 'modules'];
const PLAIN_NODE_DIRECTORIES = ['services', 'database', 'domain', 'utils'];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const listSourceGlobs = (directories) => directories.map((name) => `${name}/**/*.{ts,tsx}`);

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), 'adapters', 'modules'],
  })),
  { target: SHARED_DIRECTORIES, from: [...LAYERS, 'adapters', 'modules'] },
  { target: 'adapters', from: LAYERS },
  { target: 'App.tsx', from: ['adapters', 'modules'] },
  { target: [...APP_DIRECTORIES, 'App.tsx', 'index.tsx'], from: TOOLING_DIRECTORIES },
];

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const MISSING_INTL_MEMBERS = [
  'supportedValuesOf',
  'DisplayNames',
  'DurationFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'Locale',
];

const RESTRICTED_IMPORT_PATHS = [
  { name: 'date-fns', message: 'Import "date-fns/<function>": Metro bundles the whole index.' },
  { name: '@expo/vector-icons', message: 'Use components/common/Icon: the index has every font.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'ios/', 'android/', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // TypeScript checks imported names; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'fc.assert returns a promise. Without await, a failing property passes.',
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: [...listSourceGlobs(APP_DIRECTORIES), 'App.tsx', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORT_PATHS }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'fetch', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_MEMBERS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: 'Hermes on iOS lacks it for NumberFormat.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: 'Hermes on iOS ignores this NumberFormat option.',
        },
        {
          selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
          message: 'Preview-only code belongs in dev/.',
        },
      ],
    },
  },
  {
    files: listSourceGlobs(PLAIN_NODE_DIRECTORIES),
    ignores: [...TEST_FILES, 'utils/feedback/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_IMPORT_PATHS,
          patterns: [
            { regex: '^@?(react|expo)([-/]|$)', message: 'This layer must run in plain Node.' },
          ],
        },
      ],
    },
  },
]);
