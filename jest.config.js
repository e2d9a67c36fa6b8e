// Packages that publish only ES modules or uncompiled React Native source.
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@likashefqet',
  '@shopify',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'linebreak',
  'unicode-trie',
  'rbush',
  'quickselect',
  'franc-min',
  'trigram-utils',
  'n-gram',
  'collapse-white-space',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPropertyTests.ts'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,components,screens,services}/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/support/setupNativeMocks.ts'],
    setupFilesAfterEnv: [
      ...sharedOptions.setupFilesAfterEnv,
      '<rootDir>/test/support/setupTestingLibrary.ts',
    ],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      // Pixel loops call Math millions of times, and global lookups are slow in Jest's sandbox.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/test/{dev,domain,imaging,persistence,stores,theme}/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
