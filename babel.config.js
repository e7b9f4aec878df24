module.exports = {
  // The ES module build of zustand reads `import.meta`.
  presets: [["babel-preset-expo", { unstable_transformImportMeta: true }]],
  // Bundles only the Paper components that the app imports.
  plugins: ["react-native-paper/babel"],
};
