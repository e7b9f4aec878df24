const { version } = require("./package.json");

module.exports = {
  name: "Nearbolt",
  slug: "nearbolt",
  scheme: "nearbolt",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
};
