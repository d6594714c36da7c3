const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only from itself and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['services', 'redux'],
  ['platform', 'utils', 'themes', 'i18n', 'constants'],
].map(names => names.map(name => `./src/${name}`));

const NATIVE_LIBRARIES = [
  '@react-native-community/*',
  '@sentry/react-native',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-notifications',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-share',
  'react-native-vision-camera*',
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'server', 'src/services/http/schema.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      // These rules parse every dependency, and tsc already reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc' } }],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './App.tsx'], from: ['./dev', './test'] }] },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/platform/native/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: the barrel bundles every icon.',
            },
          ],
          patterns: [
            {
              group: [...NATIVE_LIBRARIES, '**/platform/native/**'],
              message: 'Use native libraries through usePlatform().',
            },
          ],
        },
      ],
    },
  },
]);
