const { expo: appConfig } = require("../app.json");
const { version } = require("../package.json");

// The manifest that Metro serves. Native builds read ../app.config.js instead.
module.exports = {
  ...appConfig,
  version,
  platforms: [...appConfig.platforms, "web"],
};
