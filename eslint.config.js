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
    target: ['./src/*', './src/!(services)/**', './src/services/*', './src/services/!(device)/**'],
    from: './src/services/device',
    message: 'Only entry points import device adapters. Use useServices().',
  },
  {
    target: ['./src/components/ui', './src/components/layout'],
    from: ['./src/{domain,services,store,hooks}/**', './src/components/!(ui|layout)/**'],
    message: 'UI primitives must not depend on stores or fencing rules.',
  },
  {
    target: ['./src/theme', './src/i18n'],
    from: LAYERS.filter((layer) => layer !== 'domain').map((layer) => `./src/${layer}`),
    message: 'The theme and the catalogue may import only the domain.',
  },
  { target: './src', from: './src/App.tsx', message: 'Only entry points import App.' },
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

const deviceModuleImports = [
  { name: '@react-native-async-storage/async-storage' },
  { name: '@react-native-community/datetimepicker' },
  { name: 'expo-audio' },
  { name: 'expo-clipboard' },
  { name: 'expo-crypto' },
  { name: 'expo-haptics' },
  { name: 'expo-keep-awake' },
  { name: 'expo-localization' },
  { name: 'react-native', importNames: ['Share', 'Vibration'] },
].map((path) => ({ ...path, message: 'Only services/device imports this. Use useServices().' }));

const systemClockRule = {
  selector: [
    'MemberExpression[object.name="Date"][property.name="now"]',
    'NewExpression[callee.name="Date"][arguments.length=0]',
  ].join(', '),
  message: 'Use the clock service, or take the time as a parameter.',
};

const themeTokenRules = [
  {
    selector: [
      'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]',
      'TemplateElement[value.raw=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
      'CallExpression[callee.object.name="StyleSheet"] Property[key.name=/color$/i] > Literal[value!="transparent"]',
    ].join(', '),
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
      'no-restricted-imports': ['error', { paths: [...restrictedImports, ...deviceModuleImports] }],
      'no-restricted-properties': [
        'error',
        ...apisMissingFromHermes,
        { property: 'localeCompare', message: 'It builds a collator per call. Use compareText.' },
      ],
      'no-restricted-syntax': ['error', ...themeTokenRules, systemClockRule],
    },
  },
  {
    files: ['src/domain/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImports,
          patterns: [
            {
              regex: '^(?!\\.|date-fns|fflate$|js-base64$|zod$)',
              message: 'The domain imports no package except date-fns, fflate, js-base64 and zod.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/services/device/**'],
    rules: { 'no-restricted-imports': 'off', 'no-restricted-syntax': 'off' },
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
