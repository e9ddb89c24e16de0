const SHIPPED_AS_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@formatjs',
  'suncalc',
  'react-error-boundary',
];

module.exports = {
  // With an empty cache, the first test of a file also compiles the screens that it opens.
  testTimeout: 240_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/support/nativeModules.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
