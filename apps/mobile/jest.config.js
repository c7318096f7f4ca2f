const untranspiledPackages = [
  '@react-native(-community)?/.*',
  '@react-navigation/.*',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'nanoid',
  'nativewind',
  'p-limit',
  'react-native(-.*)?',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/jest.environment.js',
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
  testTimeout: 60_000,
  // A worker's heap grows with each screen suite, and Jest allows it only 500 ms to free it at exit.
  workerIdleMemoryLimit: '700MB',
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
};
