// Jest then transforms and loads only the modules that a test uses. Testing Library registers
// hooks when it loads, which must happen before the first test.
const TEST_OPTIONS = { lazyImports: (specifier) => specifier !== '@testing-library/react-native' };

module.exports = (api) => ({
  presets: [['babel-preset-expo', api.env('test') ? TEST_OPTIONS : {}]],
  // Includes only the Paper modules that the app imports.
  plugins: api.env('development') ? [] : ['react-native-paper/babel'],
});
