module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module:react-native-dotenv', {quiet: true}]],
  // Bundles only the Paper components that are imported.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
