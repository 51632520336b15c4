const expoPreset = require('jest-expo/jest-preset');

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/app/$1',
    '^@contract/(.*)$': '<rootDir>/contract/$1',
    '^@server/(.*)$': '<rootDir>/server/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.cache/'],
};

const inNode = {
  ...shared,
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': '<rootDir>/scripts/jestTransform.js' },
  // Jest 29 cannot require packages that ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(fastify-type-provider-zod|cookie|nodemailer|smtp-server)/)'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...inNode,
      displayName: 'core',
      testMatch: ['<rootDir>/{app/domain,contract,plugins,scripts}/**/__tests__/*.test.ts'],
    },
    { ...inNode, displayName: 'server', testMatch: ['<rootDir>/server/**/__tests__/*.test.ts'] },
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/app/**/__tests__/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/app/domain/'],
      transformIgnorePatterns: expoPreset.transformIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    },
  ],
};
