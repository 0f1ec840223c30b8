module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/browser/**/*.test.ts'],
  transformIgnorePatterns: ['/node_modules/(?!(nanoid|expo)/)'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/failOnConsole.ts'],
  globals: { TEST_PROJECT_ID: 'demo-towerhall' },
  testTimeout: 180_000,
  maxWorkers: 1,
};
