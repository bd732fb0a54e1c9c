module.exports = {
  presets: [require.resolve('babel-preset-expo')],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  // Rewrites imports from Paper's index, so that unused components stay out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
