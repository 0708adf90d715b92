// A zone with a UTC offset exposes date code that mixes local time and UTC.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@noble',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: '<rootDir>/test-utils/resolveModule.js',
    setupFilesAfterEnv: ['<rootDir>/test-utils/setupJest.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/__tests__/**/*.test.js']),
    // The other layers import nothing from React Native, so one run covers them.
    createProject('android', [
      '<rootDir>/__tests__/{adapters,components,hooks,screens}/**/*.test.js',
    ]),
  ],
};
