const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** A layer may import only the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'domain'];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex).map((higherLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${higherLayer}`,
    // Screens declare their props with the route types.
    except: layer === 'screens' ? ['./types.ts'] : [],
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
);

const boundaryZones = [
  {
    target: './src',
    from: ['./dev', './test', './bench', './e2e'],
    message: 'The release must build without development code.',
  },
  {
    target: ['./src/App.tsx', './src/!(services)/**', './src/services/repository'],
    from: './src/services/device',
    message: 'Only entry points import device adapters. Use useServices().',
  },
  {
    target: ['./src/components/ui', './src/components/layout'],
    from: ['./src/domain', './src/store', './src/hooks', './src/components/common'],
    message: 'UI primitives must not depend on stores or fencing rules.',
  },
  {
    target: './src/domain',
    from: ['./src/theme', './src/i18n'],
    message: 'The domain must not depend on presentation.',
  },
];

const restrictedImports = [
  { name: 'date-fns', message: "Metro bundles the whole barrel. Import 'date-fns/<function>'." },
  {
    name: 'react-native',
    importNames: ['Text', 'TextInput', 'Pressable', 'Modal', 'Alert'],
    message: 'Use Text, TextInput, Touchable or Sheet from components/ui.',
  },
];

const themeTokenRules = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]',
    message: 'Use a colour token from the theme.',
  },
  {
    selector: 'Property[key.name=/^font(Size|Family|Weight)$/] > Literal.value',
    message: 'Use a text variant or a font token from the theme.',
  },
];

const apisMissingFromHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      // tsc covers these rules, and each of them parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-properties': [
        'error',
        ...apisMissingFromHermes,
        { property: 'localeCompare', message: 'It builds a collator per call. Use compareText.' },
      ],
      'no-restricted-syntax': ['error', ...themeTokenRules],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImports,
          patterns: [{ regex: '^@?(react|expo)', message: 'The domain is plain TypeScript.' }],
        },
      ],
    },
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': 'off' },
  },
  {
    files: ['src/components/ui/{Text,TextInput,Touchable}.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
]);
