const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-menu/menu',
  '@react-native-ml-kit/text-recognition',
  'expo-camera',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-print',
  'expo-sharing',
  'expo-speech',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];
const NETWORK_METHODS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'upload',
  'createUploadTask',
];
const NETWORK_MESSAGE = 'The app makes no network request.';

/** The directories of src/ that each one may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  imaging: ['domain'],
  theme: ['domain'],
  services: ['domain', 'imaging', 'theme', 'components/displayToast.ts'],
  persistence: ['domain', 'services'],
  stores: ['domain', 'services', 'persistence'],
  components: ['domain', 'services', 'theme'],
  hooks: ['domain', 'services', 'stores', 'theme', 'navigation/routes.ts'],
  screens: ['domain', 'services', 'stores', 'theme', 'hooks', 'components', 'navigation/routes.ts'],
};

const importZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './benchmarks', './scripts'] },
  { target: './src/!(services)/**', from: './src/services/device' },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedPaths],
  })),
];

function restrictImports(...patterns) {
  const paths = [
    { name: 'expo/fetch', message: NETWORK_MESSAGE },
    { name: 'date-fns', message: 'Import date-fns/<function>; the root bundles every function.' },
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<icon>.',
    },
  ];
  return { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'generated', 'test-results']),
  expoConfig,
  {
    // tsc checks imported names, and these rules parse every dependency to do the same.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: typescriptEslint.configs.recommended.at(-1).rules },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      ...restrictImports({
        group: DEVICE_PACKAGES,
        message: 'Only src/services/device imports this package.',
      }),
    },
  },
  { files: ['src/services/device/**/*.{ts,tsx}'], rules: restrictImports() },
  {
    files: ['src/{domain,imaging,persistence,stores}/**/*.ts'],
    rules: restrictImports({
      regex: '^@?(react|expo)\\b',
      message: 'This directory imports neither React nor a device API.',
    }),
  },
]);
