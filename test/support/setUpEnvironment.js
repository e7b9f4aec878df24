import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState, UIManager } from "react-native";

import { NOW_MS } from "./builders";
import { resetAllStores } from "./storeRegistry";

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
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
  getRandomBytes: require("node:crypto").randomBytes,
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: "US" }],
  getCalendars: jest.fn(() => [
    { timeZone: "America/New_York", uses24hourClock: false },
  ]),
}));
jest.mock("zustand", () => ({
  ...jest.requireActual("zustand"),
  create: (initializer) =>
    require("./storeRegistry").registerStore(
      jest.requireActual("zustand").create(initializer),
    ),
}));

// On iOS, react-native-maps renders the Google map only if its view is linked.
UIManager.hasViewManagerConfig = (name) => name === "AIRGoogleMap";

// Hermes has neither.
delete Intl.RelativeTimeFormat;
delete Intl.PluralRules;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  AppState.currentState = "active";
  resetAllStores();
  await AsyncStorage.clear();
});
