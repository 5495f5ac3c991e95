const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Calendar-day tests need a zone with daylight saving time and an offset from UTC.
process.env.TZ = 'America/Los_Angeles';

const [presetPackagePattern, ...otherIgnorePatterns] = transformIgnorePatterns;
const ES_MODULE_PACKAGES = ['@rnmapbox', 'uuid', 'react-error-boundary'];

function buildProject(platform, testDirectories) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/__tests__/${directory}/**/*.test.js`),
    resolver: '<rootDir>/__tests__/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
    transformIgnorePatterns: [
      presetPackagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
  };
}

const PLATFORM_TEST_DIRECTORIES = ['app', 'services'];
const PLATFORM_INDEPENDENT_TEST_DIRECTORIES = ['domain', 'store', 'config'];

module.exports = {
  verbose: true,
  testTimeout: 120_000,
  projects: [
    buildProject('ios', [...PLATFORM_TEST_DIRECTORIES, ...PLATFORM_INDEPENDENT_TEST_DIRECTORIES]),
    buildProject('android', [...PLATFORM_TEST_DIRECTORIES, 'android']),
  ],
};
