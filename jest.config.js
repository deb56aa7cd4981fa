const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lodash-es',
  'standard-navigation',
];

const createProject = (platform, directories) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  globals: { PROJECT_PLATFORM: platform },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupJest.js'],
  testMatch: [`<rootDir>/__tests__/${directories}/*.test.js`],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
});

module.exports = {
  // Screens and adapters run under both platforms; the rest has no platform code.
  projects: [
    createProject('ios', '*'),
    createProject('android', '{screens,platform}'),
  ],
  testTimeout: 120000,
};
