// These ship ES modules, JSX or Flow.
const untranspiled = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@gluestack-.*',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'd3-dsv',
];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/scripts'],
      testMatch: ['**/*.test.ts?(x)'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test-support/nativeEdge.ts'],
      transform: { '\\.(jsx?|mjs|tsx?)$': 'babel-jest' },
      transformIgnorePatterns: [
        `node_modules/(?!(${untranspiled.join('|')})/)`,
      ],
    },
    '<rootDir>/relay/jest.config.js',
  ],
};
