import { UIManager } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

// On iOS, react-native-maps renders the Google map only if its view is linked.
UIManager.hasViewManagerConfig = (name) => name === "AIRGoogleMap";

// Hermes has neither.
delete Intl.RelativeTimeFormat;
delete Intl.PluralRules;
