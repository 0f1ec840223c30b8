const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@invertase',
  'expo.*',
  'nanoid',
  'firebase',
  '@firebase',
];

const common = {
  testEnvironment: '<rootDir>/__tests__/support/environment.js',
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/selectWorkerPorts.ts',
    '<rootDir>/__tests__/support/failOnConsole.ts',
  ],
};

module.exports = {
  testTimeout: 90_000,
  maxWorkers: 2,
  // A worker that has grown to 2 GB needs more than the 500 ms that Jest gives it to exit.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      ...common,
      displayName: 'server',
      testMatch: ['<rootDir>/__tests__/{domain,store,rules,functions,scripts}/**/*.test.ts'],
      // No trigger runs in this project, so a test calls each handler itself.
      globals: { TEST_PROJECT_ID: 'demo-towerhall-handlers' },
    },
    {
      ...common,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
      testMatch: ['<rootDir>/__tests__/{acceptance,screens,adapters}/**/*.test.{ts,tsx}'],
      transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
      // Firestore needs its Node build, but only the phone build of Auth has AsyncStorage persistence.
      moduleNameMapper: { '^@firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      globals: { TEST_PROJECT_ID: 'demo-towerhall' },
    },
  ],
};
