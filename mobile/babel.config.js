module.exports = {
  presets: ['babel-preset-expo'],
  // Keeps Paper's unused components, and their icon font, out of the bundle.
  plugins: ['react-native-paper/babel'],
  // Jest runs CommonJS, which has no import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
