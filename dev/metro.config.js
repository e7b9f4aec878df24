const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

module.exports = {
  ...getDefaultConfig(__dirname),
  // Without the repository root, edits in src/ are silently ignored.
  watchFolders: [path.dirname(__dirname)],
};
