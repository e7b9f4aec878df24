import { fireEvent, screen, within } from "@testing-library/react-native";

import { SECOND_MS } from "~/lib/time/durations";

import {
  advanceTime,
  dragSlider,
  flushUpdates,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  reportMapsReady,
} from "./appDriver";

const requestReleases = [];

// Device writes share one queue, so a pending request would block later tests.
afterEach(() => {
  requestReleases.splice(0).forEach((releaseRequest) => releaseRequest());
  return flushUpdates();
});

/** Launches the app on the tab `tabName`, and returns the fake API. */
async function launchOnTab(tabName, options) {
  const api = await launchApp(options);
  await openTab(tabName);
  return api;
}

export const launchPlaces = (options) => launchOnTab("Places", options);
export const launchSettings = (options) => launchOnTab("Settings", options);

export function getPlaceRow(name) {
  return screen
    .getAllByTestId("place-row")
    .find((row) => within(row).queryByText(name));
}

export function togglePlace(name) {
  return pressControl("switch", `Alerts for ${name}`);
}

export async function openEditor(name) {
  await pressButton(new RegExp(`^Edit ${name}`));
  await reportMapsReady();
}

export async function typeName(name) {
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await flushUpdates();
}

export function setRadius(radiusValue) {
  return dragSlider("Alert radius", radiusValue);
}

/** Types `text` into the search field and waits out the debounce. */
export async function searchAddress(text) {
  fireEvent.changeText(screen.getByRole("searchbox"), text);
  await advanceTime({ seconds: 0.25 });
}

export function getRegisteredPlace(api, name) {
  return api.device.places.find((place) => place.name === name);
}

/** Makes the server wait before it handles the next request to `route`. */
export function delayNextRequest(api, route, { seconds }) {
  const handleRequest = api.routes[route];
  api.routes[route] = jest
    .fn(handleRequest)
    .mockImplementationOnce(async (request) => {
      await new Promise((resolve) => {
        requestReleases.push(resolve);
        setTimeout(resolve, seconds * SECOND_MS);
      });
      return handleRequest(request);
    });
}

/** Answers the next request to `route` with `status` and a problem body. */
export function failNextRequest(api, route, status, body = { status }) {
  api.routes[route] = jest
    .fn(api.routes[route])
    .mockReturnValueOnce([status, body]);
}
