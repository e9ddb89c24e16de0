// Paper's plugin keeps its unused components, and their icon font, out of the bundle.
module.exports = { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
