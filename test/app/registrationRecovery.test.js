import { screen } from "@testing-library/react-native";

import { SECOND_MS } from "~/lib/time/durations";
import {
  advanceTime,
  applyChange,
  pressControl,
  relaunchApp,
  setAppState,
} from "~test/appDriver";
import { buildPlace, NOW_MS } from "~test/builders";
import {
  delayNextRequest,
  failNextRequest,
  getPlaceRow,
  getRegisteredPlace,
  launchPlaces,
  launchSettings,
  openEditor,
  setRadius,
} from "~test/placesDriver";

import { useFakeConnectivityStore } from "../../dev/fakes/connectivity";

const PLACES_ROUTE = "PUT /devices/:id/places";
const WITH_MARINA = { savedPlaces: [buildPlace()] };

async function saveRadius(radiusValue) {
  await openEditor("Marina");
  await setRadius(radiusValue);
  await pressControl("button", "Save changes");
}

function setOnline(api, isOnline) {
  api.isOffline = !isOnline;
  return applyChange(() => useFakeConnectivityStore.setState({ isOnline }));
}

it("retries a failed registration after 30, 60 and then every 120 seconds", async () => {
  const api = await launchPlaces({ api: { isOffline: true } });
  api.requests = [];

  await advanceTime({ seconds: 330 });

  const elapsedSeconds = api
    .getRequests("POST /devices")
    .map(({ timeMs }) => (timeMs - NOW_MS) / SECOND_MS);
  expect(elapsedSeconds).toEqual([30, 90, 210, 330]);
});

it("shows an edited place as not active until the server accepts it", async () => {
  const api = await launchPlaces(WITH_MARINA);
  delayNextRequest(api, PLACES_ROUTE, { seconds: 5 });

  await saveRadius(12);

  expect(getPlaceRow("Marina")).toHaveTextContent(/Alerts not active yet/);
  expect(getPlaceRow("My Location")).toHaveTextContent(/No strikes detected/);
});

it("uploads an offline edit when the connection returns", async () => {
  const api = await launchPlaces(WITH_MARINA);
  await setOnline(api, false);
  await saveRadius(12);

  await setOnline(api, true);

  expect(getRegisteredPlace(api, "Marina").radiusValue).toBe(12);
});

it("uploads an offline edit at the next launch", async () => {
  const api = await launchPlaces(WITH_MARINA);
  api.isOffline = true;
  await saveRadius(12);
  api.isOffline = false;

  await relaunchApp();

  expect(getRegisteredPlace(api, "Marina").radiusValue).toBe(12);
});

it("leaves the newest edit on the server when an older request is slower", async () => {
  const api = await launchPlaces(WITH_MARINA);
  delayNextRequest(api, PLACES_ROUTE, { seconds: 5 });

  await saveRadius(12);
  await saveRadius(20);
  await advanceTime({ seconds: 5 });

  expect(getRegisteredPlace(api, "Marina").radiusValue).toBe(20);
  expect(getPlaceRow("Marina")).toHaveTextContent(/detected within 20 mi/);
});

it("does not report alerts as active after an upload with an unknown outcome", async () => {
  const api = await launchSettings();
  api.isOffline = true;

  await pressControl("switch", "Lightning alerts");
  await pressControl("switch", "Lightning alerts");

  expect(screen.getByText(/Alerts not active yet/)).toBeOnTheScreen();
});

it("does not report alerts as active while turning them off is in flight", async () => {
  const api = await launchSettings();
  delayNextRequest(api, "POST /devices", { seconds: 5 });

  await pressControl("switch", "Lightning alerts");
  await pressControl("switch", "Lightning alerts");

  expect(screen.getByText("Not active yet")).toBeOnTheScreen();
});

it("registers again when an upload finds that the server has lost the device", async () => {
  const api = await launchPlaces(WITH_MARINA);
  api.device = null;

  await saveRadius(12);

  expect(getRegisteredPlace(api, "Marina").radiusValue).toBe(12);
});

it("restores a lost device within five minutes without user action", async () => {
  const api = await launchPlaces(WITH_MARINA);
  const { device } = api;
  api.device = null;

  await advanceTime({ minutes: 5 });

  expect(api.device).toEqual(device);
});

it("restores a lost device on return to the foreground", async () => {
  const api = await launchPlaces(WITH_MARINA);
  const { device } = api;
  await setAppState("background");
  api.device = null;

  await setAppState("active");

  expect(api.device).toEqual(device);
});

it("registers under a new id when the server rejects the secret", async () => {
  const api = await launchPlaces(WITH_MARINA);
  const { deviceId } = api.device;
  failNextRequest(api, PLACES_ROUTE, 401);

  await saveRadius(12);

  expect(api.device.deviceId).not.toBe(deviceId);
  expect(getRegisteredPlace(api, "Marina").radiusValue).toBe(12);
});

it("keeps its id after a 401 from a proxy", async () => {
  const api = await launchPlaces(WITH_MARINA);
  const { deviceId } = api.device;
  failNextRequest(api, PLACES_ROUTE, 401, "");

  await saveRadius(12);
  await advanceTime({ seconds: 30 });

  expect(api.device.deviceId).toBe(deviceId);
  expect(getRegisteredPlace(api, "Marina").radiusValue).toBe(12);
});
