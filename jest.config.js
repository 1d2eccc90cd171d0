const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['@shopify/react-native-skia', 'd3-', 'internmap', '@garmin/fitsdk'];
const PHONE_TEST_DIRECTORIES = '{adapters,components,hooks,navigation,screens}';

// Formulas, parsing and services do not depend on the platform, so they run once, in plain Node.
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: [
    '<rootDir>/src/{database,fit,forms,metrics,services,theme,utils}/**/*.test.js',
    '<rootDir>/{dev,plugins,test}/**/*.test.js',
  ],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

function createPhoneProject(platform) {
  const [reactNativePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/src/${PHONE_TEST_DIRECTORIES}/**/*.test.js`],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver',
    // The presets transform no .mjs file, which is the format of the d3 packages.
    transform: { '\\.mjs$': 'babel-jest' },
    // Metro bundles this source. The compiled copy that Jest would resolve has lost some of its worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup', '<rootDir>/test/setUpPhoneTests.js'],
    transformIgnorePatterns: [
      reactNativePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
};
