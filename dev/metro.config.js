const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

module.exports = {
  ...getDefaultConfig(__dirname),
  // Without the repository root, edits in src/ are silently ignored.
  watchFolders: [path.dirname(__dirname)],
};
