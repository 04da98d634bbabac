const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** For each directory of `src`, the other directories of `src` that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  i18n: ['domain'],
  ui: ['domain', 'i18n'],
  application: ['domain', 'i18n'],
  database: ['application', 'domain'],
  infrastructure: ['application', 'domain', 'ui'],
  components: ['application', 'domain', 'i18n', 'ui'],
  app: ['components', 'application', 'domain', 'ui'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((allowedLayer) => `./${allowedLayer}`),
  })),
  { target: './functions/src', from: './src', except: ['./domain', './i18n'] },
  { target: ['./src', './index.ts'], from: './functions' },
  {
    target: ['./src', './functions/src', './index.ts'],
    from: ['./dev', './test', './bench', './scripts'],
  },
  { target: './scripts', from: ['./dev', './test'] },
];

/** Each of these barrels adds up to megabytes to the phone bundle. */
const barrelImports = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
  '@expo-google-fonts/archivo',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the individual module.',
}));

function restrictImports(group, message) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: barrelImports, patterns: [{ group, message }] },
    ],
  };
}

const DEVICE_PACKAGES = [
  'expo-*',
  'firebase',
  'react-native-maps',
  '@react-native-async-storage/*',
  '@sentry/*',
  'axios',
];

module.exports = defineConfig([
  { ignores: ['dist/', 'functions/lib/', '**/.expo/', 'android/', 'ios/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      curly: 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // TypeScript checks these; the plugin would parse every imported package to repeat it.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  { files: ['src/**', 'functions/src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['src/{app,components,application,database,ui}/**/*.{ts,tsx}'],
    rules: restrictImports(
      [...DEVICE_PACKAGES, '!expo-router', '!expo-status-bar'],
      'Use the port in Services.',
    ),
  },
  {
    files: ['src/{application,database}/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':function > .params > TSTypeAnnotation > TSTypeReference[typeName.name=/^(Core)?Services$/]',
          message: 'Take a Pick of the members that the function uses.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: restrictImports(
      [...DEVICE_PACKAGES, 'react', 'react-*', 'node:*'],
      'The domain layer is pure.',
    ),
  },
  {
    files: ['src/{app,components,ui}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal',
          message: 'React Native cannot render a string outside Text, although a browser can.',
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // Punctuation and digits; identifiers, message keys and route paths.
          words: { exclude: [/^[^a-z]*$/i, /^[a-z/][\w./[\]-]*$/] },
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              '.*[mM]essage',
              '.*[hH]int',
              'description',
              'detail',
              'footnote',
              'placeholder',
              'error',
            ],
          },
        },
      ],
    },
  },
]);
