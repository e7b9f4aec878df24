/** `name` and the keys of `featureIcons` select text in onboarding.json. */
export default [
  {
    name: "welcome",
    hasDisclaimer: true,
    featureIcons: { map: "map", alerts: "bell-ring-outline" },
  },
  {
    name: "location",
    icon: "crosshairs-gps",
    featureIcons: {
      distance: "map-marker-distance",
      foreground: "cellphone-lock",
      upload: "bell-ring-outline",
    },
    requestPermission: ({ location }) => location.requestPermission(),
  },
  {
    name: "notifications",
    icon: "bell-ring-outline",
    featureIcons: {
      radius: "map-marker-radius",
      rate: "timer-sand",
      thunder: "weather-lightning",
    },
    requestPermission: ({ push }) => push.requestPermission(),
  },
];
