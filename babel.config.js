// What a phone's build has by itself, and a browser's must be told.
const BROWSER = {
  // Run each import at its first use. Metro's inline requires miss default imports, which is all of
  // react-native-web, while React Native's own index is lazy already.
  presets: [
    [
      'babel-preset-expo',
      { disableImportExportTransform: false, lazyImports: () => true, worklets: false, reanimated: false },
    ],
  ],
  // Leave out each worklet's source text, which only a phone's UI thread reads.
  plugins: [
    ['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }],
  ],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web') ? BROWSER : { presets: ['babel-preset-expo'] };
