const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const TEST_DIRECTORY = path.join(__dirname, 'test/screens');
const ACCEPTANCE_TITLE_PREFIX = 'acceptance ';

/** Packages that publish ES modules, JSX or Flow, which Jest must transform. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'firebase',
  '@firebase',
  '@sentry',
  '@shopify/flash-list',
  'lucide-react-native',
  '@mapbox/tilebelt',
  '@exodus/bytes',
  'clipper2-ts',
  'flatbush',
  'flatqueue',
  'is-network-error',
  'p-limit',
  'p-retry',
  'polylabel',
  'saxen',
  'tinyqueue',
  'yocto-queue',
  'react-error-boundary',
];

function createProject(platform, testFiles) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'jest', platform };
  return {
    displayName: platform,
    testMatch: testFiles.map((file) => `<rootDir>/test/screens/${file}`),
    roots: ['<rootDir>/test/screens'],
    testEnvironment: '<rootDir>/test/support/screens/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/support/screens/setup.ts'],
    moduleNameMapper: {
      // expo-router/testing-library installs this mock, under which actions-sheet does not open.
      '^react-native-reanimated/mock$': '<rootDir>/test/support/screens/real-reanimated.js',
      ...preset.moduleNameMapper,
    },
    transform: {
      '^(?!.*/node_modules/).*/src/.+\\.tsx?$': [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      '\\.mjs$': ['babel-jest', { caller }],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

function containsText(testFile, text) {
  return readFileSync(path.join(TEST_DIRECTORY, testFile), 'utf8').includes(text);
}

/** The tests of the map and the shell, and those that name the platform or read `Platform`. */
function isPlatformDependent(testFile) {
  return /^(map|shell)\b|platform/.test(testFile) || containsText(testFile, 'Platform.');
}

const allFiles = readdirSync(TEST_DIRECTORY, { recursive: true }).filter((file) =>
  /\.test\.tsx?$/.test(file),
);
const otherAcceptanceFiles = allFiles.filter(
  (file) => !isPlatformDependent(file) && containsText(file, ACCEPTANCE_TITLE_PREFIX),
);

module.exports = {
  projects: [
    createProject('ios', allFiles),
    createProject('android', allFiles.filter(isPlatformDependent)),
    {
      ...createProject('android', otherAcceptanceFiles),
      displayName: 'android-acceptance',
      testEnvironmentOptions: { titlePrefix: ACCEPTANCE_TITLE_PREFIX },
    },
  ],
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
