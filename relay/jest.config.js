module.exports = {
  displayName: 'relay',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/*.test.ts'],
  transform: { '\\.ts$': '<rootDir>/__tests__/support/transform.js' },
};
