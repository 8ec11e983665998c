const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/native/**/*.test.ts', '<rootDir>/{src,test}/**/*.test.tsx'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro loads this component's source. Its CommonJS build logs a worklet warning.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-phone-tests.ts'],
    // Under the react-native export condition these packages resolve to ES modules.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(immer|react-redux|@reduxjs|'),
    ),
  };
}

module.exports = {
  // The first test of a run also fills the transform cache.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // Global lookups are slow in Jest's sandbox, and the audio tests make one for each sample.
      sandboxInjectedGlobals: ['Math', 'Float32Array'],
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
