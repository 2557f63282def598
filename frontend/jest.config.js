const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@formatjs',
  'standard-navigation',
  'color',
];

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/clock.ts', '<rootDir>/test/failOnConsole.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  })),
};
