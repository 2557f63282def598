const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@formatjs',
  'standard-navigation',
  'color',
];

module.exports = {
  // With a cold cache, the first test to render a screen transforms about 600 modules.
  testTimeout: 300_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/clock.ts', '<rootDir>/test/failOnConsole.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      // Some of those packages also ship a build that Node can run.
      '/node_modules/.+/lib/commonjs/.+\\.js$',
    ],
  })),
};
