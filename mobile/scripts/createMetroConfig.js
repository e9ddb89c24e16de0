const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, except that a module is evaluated when first used rather than when the app starts. */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
