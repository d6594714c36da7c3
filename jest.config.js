const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'path-to-regexp',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  // A worker retains memory from each test file, and slows down as its heap grows.
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  })),
};
