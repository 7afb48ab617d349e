module.exports = {
  ...require('./jest.config'),
  displayName: 'redis',
  testMatch: ['<rootDir>/__tests__/redis/*.test.ts'],
  testTimeout: 60000,
};
