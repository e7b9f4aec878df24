const { bundleIdentifier } = require("./app.json").expo.ios;
const text = require("./src/i18n/locales/en/widgets.json");
const widgetNames = require("./src/widgets/widgetNames.json");

// The shortest period that Android allows.
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const iosWidget = {
  name: widgetNames.ios,
  displayName: text.name,
  description: text.description,
  supportedFamilies: ["systemSmall", "systemMedium"],
  // The layout draws its own background, which must reach the edges.
  contentMarginsDisabled: true,
};

function defineAndroidWidget(size, dimensions) {
  return {
    name: widgetNames.android[size],
    label: text.name,
    description: text.description,
    minHeight: "110dp",
    targetCellHeight: 2,
    resizeMode: "horizontal",
    updatePeriodMillis: UPDATE_PERIOD_MS,
    ...dimensions,
  };
}

const androidWidgets = [
  defineAndroidWidget("small", { minWidth: "110dp", targetCellWidth: 2 }),
  defineAndroidWidget("medium", { minWidth: "250dp", targetCellWidth: 4 }),
];

module.exports = [
  [
    "expo-widgets",
    {
      bundleIdentifier: `${bundleIdentifier}.widgets`,
      groupIdentifier: `group.${bundleIdentifier}`,
      widgets: [iosWidget],
    },
  ],
  ["react-native-android-widget", { widgets: androidWidgets }],
  "expo-background-task",
];
