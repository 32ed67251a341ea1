// Screen tests assert times in UTC.
process.env.TZ = 'UTC';

const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['d3-', 'internmap', '@mapbox', 'pbf', '@neaps', 'suncalc'];
const [untransformedPackages, ...otherIgnorePatterns] = transformIgnorePatterns;

const sharedConfig = {
  moduleNameMapper: {
    // The package exports only an `import` condition, which Jest's `require` does not match.
    '^@neaps/tide-predictor$': '<rootDir>/node_modules/@neaps/tide-predictor/dist/index.js',
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    untransformedPackages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherIgnorePatterns,
  ],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
};

module.exports = {
  // The first screen test on a cold cache transforms the whole app.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/tests/**/*.test.tsx'],
    },
  ],
};
