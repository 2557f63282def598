module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper modules that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
