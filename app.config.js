// Extends app.json with icons, plugins and the settings from the environment.
const { withEntitlementsPlist } = require("expo/config-plugins");

const { version } = require("./package.json");
const colors = require("./src/assets/icons/colors.json");
const widgetPlugins = require("./widgetPlugins");

const RELEASE_VARIABLES = [
  "EXPO_PUBLIC_API_URL",
  "GOOGLE_MAPS_ANDROID_KEY",
  "GOOGLE_MAPS_IOS_KEY",
];

// `false` removes a text that the plugin adds by default.
const PERMISSION_PLUGINS = [
  [
    "expo-location",
    {
      locationWhenInUsePermission:
        "Nearbolt uses your location while it's open to show how close lightning is and to send alerts for that spot.",
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
    },
  ],
  [
    "expo-sensors",
    {
      motionPermission:
        "Nearbolt uses the motion sensors to show where your phone points in Camera aim.",
    },
  ],
  ["expo-secure-store", { faceIDPermission: false }],
];

function getIconPath(name) {
  return `./src/assets/icons/${name}.png`;
}

const ICON_PLUGINS = [
  [
    "expo-notifications",
    { icon: getIconPath("notification"), color: colors.notification },
  ],
  [
    "expo-splash-screen",
    {
      image: getIconPath("splash-light"),
      imageWidth: 160,
      backgroundColor: colors.lightBackground,
      dark: {
        image: getIconPath("splash-dark"),
        backgroundColor: colors.darkBackground,
      },
    },
  ],
];

function describeMissingVariables(names) {
  const { env } = process;
  const missingNames = names.filter((name) => !env[name]?.trim());
  if (missingNames.length === 0) return undefined;
  return `Set ${missingNames.join(", ")} in the environment or in .env, then build again.`;
}

function getReleaseError() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Android blocks plain HTTP in a release, and iOS outside the local network.
  if (apiUrl && !apiUrl.startsWith("https://")) {
    return `EXPO_PUBLIC_API_URL must start with https://, received "${apiUrl}"`;
  }
  return describeMissingVariables(RELEASE_VARIABLES);
}

/** expo-widgets always writes "development", over the `mode` of expo-notifications. */
function withApsEnvironment(config, environment) {
  return withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults["aps-environment"] = environment;
    return modConfig;
  });
}

module.exports = ({ config }) => {
  // Expo sets NODE_ENV when it bundles a release, which no variant overrides.
  const isDevelopment =
    process.env.APP_VARIANT === "development" &&
    process.env.NODE_ENV !== "production";
  const releaseError = getReleaseError();
  if (releaseError && !isDevelopment) throw new Error(releaseError);

  return {
    ...config,
    version,
    icon: getIconPath("app"),
    primaryColor: colors.primary,
    ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
    android: {
      ...config.android,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: getIconPath("adaptive-foreground"),
        backgroundImage: getIconPath("adaptive-background"),
        monochromeImage: getIconPath("monochrome"),
      },
    },
    plugins: [
      // First, because plugins edit a native file in reverse order.
      [withApsEnvironment, isDevelopment ? "development" : "production"],
      ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
      [
        "react-native-maps",
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
      ...PERMISSION_PLUGINS,
      ...ICON_PLUGINS,
      ...widgetPlugins,
    ],
    extra: {
      ...config.extra,
      // Not inlined into the bundle, where Metro's cache can keep an old value.
      apiUrl: process.env.EXPO_PUBLIC_API_URL,
      releaseError,
      mapKeyErrors: {
        android: describeMissingVariables(["GOOGLE_MAPS_ANDROID_KEY"]),
        ios: describeMissingVariables(["GOOGLE_MAPS_IOS_KEY"]),
      },
    },
  };
};
