/* global __dirname */

// Screen tests assert times in UTC.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = ['d3-', 'internmap', '@mapbox', 'pbf', '@neaps', 'suncalc'];
const APP_SOURCE_PATTERN = `^${__dirname.replace(/\W/g, '\\$&')}/src/.+\\.tsx?$`;

function createProject(platform, testPattern) {
  const preset = `jest-expo/${platform}`;
  const { transform, transformIgnorePatterns } = require(`${preset}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  const [untransformedPackages, ...otherIgnorePatterns] = transformIgnorePatterns;

  return {
    displayName: platform,
    preset,
    testMatch: [`<rootDir>/tests/**/${testPattern}`],
    moduleNameMapper: {
      // The package exports only an `import` condition, which Jest's `require` does not match.
      '^@neaps/tide-predictor$': '<rootDir>/node_modules/@neaps/tide-predictor/dist/index.js',
      '^@/assets/(.*)$': '<rootDir>/assets/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transform: {
      // As in the app's bundle, the React Compiler memoizes components and hooks.
      [APP_SOURCE_PATTERN]: [
        babelJest,
        { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
      ],
      '\\.mjs$': [babelJest, babelOptions],
    },
    transformIgnorePatterns: [
      untransformedPackages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  // The first screen test on a cold cache transforms the whole app.
  testTimeout: 300_000,
  projects: [createProject('ios', '*.test.ts?(x)'), createProject('android', '*.test.tsx')],
};
