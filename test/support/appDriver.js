import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import { AppState } from "react-native";

import App from "~/app";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "~/lib/time/durations";
import queryClient from "~/network/queryClient";
import GoogleMap from "~/services/map/GoogleMap";
import { usePlacesStore } from "~/stores/places";
import { updateSettings } from "~/stores/settings";

import { buildEntitlement } from "./builders";
import createFakeApi from "./createFakeApi";
import { rehydrateAllStores, resetAllStores } from "./storeRegistry";
import fakes from "../../dev/fakes";
import { useFakeLocationStore } from "../../dev/fakes/location";
import { useFakePushStore } from "../../dev/fakes/push";

const appStateListeners = new Set();
AppState.addEventListener = (type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

let launchedServices;

/** Lets requests, and the renders and requests that follow from them, finish. */
export async function flushUpdates() {
  for (let round = 0; round < 4; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function advanceTime({ hours = 0, minutes = 0, seconds = 0 }) {
  const durationMs =
    hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Runs `change`, such as a fake's `setState`, and lets the app react. */
export async function applyChange(change) {
  await act(async () => {
    change();
  });
  await flushUpdates();
}

export function setAppState(state) {
  AppState.currentState = state;
  return applyChange(() =>
    [...appStateListeners].forEach((listener) => listener(state)),
  );
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl("button", name);
export const openTab = (name) => pressControl("tab", name);

export async function dragSlider(label, value) {
  const slider = within(
    screen.getByRole("adjustable", { name: label }),
  ).getByTestId("native-slider", {
    includeHiddenElements: true,
  });
  fireEvent(slider, "slidingStart");
  fireEvent(slider, "valueChange", value);
  fireEvent(slider, "slidingComplete", value);
  await flushUpdates();
}

/** Reports the events after which a native map draws its markers. */
export async function reportMapsReady() {
  for (const map of screen.queryAllByTestId("map")) {
    fireEvent(map, "layout", {
      nativeEvent: { layout: { width: 390, height: 760 } },
    });
    fireEvent(map, "mapReady");
  }
  await flushUpdates();
}

async function mountApp() {
  queryClient.clear();
  render(<App services={launchedServices} />);
  await flushUpdates();
  await reportMapsReady();
}

/**
 * Renders the whole app with the real map adapter, the fakes and a fake API,
 * and returns that API. By default a free user in Tampa has finished onboarding
 * and granted both permissions.
 */
export async function launchApp({
  api: apiOverrides,
  services,
  tier = "free",
  savedPlaces = [],
  settings,
  location,
  push,
} = {}) {
  const api = createFakeApi(apiOverrides);
  const billing = {
    ...fakes.billing,
    ...(tier === "pro" && { getEntitlement: async () => buildEntitlement() }),
  };
  launchedServices = {
    ...fakes,
    billing,
    Map: GoogleMap,
    apiUrl: "http://api.test",
    ...services,
  };

  updateSettings({ onboarded: true, ...settings });
  usePlacesStore.setState({ savedPlaces });
  useFakeLocationStore.setState({ permission: "granted", ...location });
  useFakePushStore.setState({ permission: "granted", ...push });
  await mountApp();
  return api;
}

/** Ends the process and starts again with only what was stored. */
export async function relaunchApp() {
  screen.unmount();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetAllStores();
  await AsyncStorage.multiSet(entries);
  await rehydrateAllStores();
  await mountApp();
}
