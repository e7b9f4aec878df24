import { screen } from "@testing-library/react-native";

import getDestination from "~/lib/geo/getDestination";
import {
  advanceTime,
  applyChange,
  launchApp,
  pressButton,
  relaunchApp,
  setAppState,
} from "~test/appDriver";
import { TAMPA } from "~test/builders";
import { launchPlaces } from "~test/placesDriver";

import fakes from "../../dev/fakes";
import { useFakeLocationStore } from "../../dev/fakes/location";
import { useFakePushStore } from "../../dev/fakes/push";

const BLOCKED_TEXT = "Alerts off — notifications blocked.";

function getDeviceRequests(api) {
  return api.requests.filter(({ route }) => route.includes("/devices"));
}

async function movePhone(distanceKm) {
  const position = getDestination(TAMPA, distanceKm, 90);
  await applyChange(() => useFakeLocationStore.setState({ position }));
  return position;
}

it("registers the device with its token, settings and My Location", async () => {
  const api = await launchApp({ push: { token: "token-1" } });

  expect(api.device).toMatchObject({
    pushToken: "token-1",
    platform: fakes.push.platform,
    timeZone: "America/New_York",
    tier: "free",
    alertsOn: true,
    places: [{ kind: "myLocation", ...TAMPA }],
  });
});

it("keeps the device id across a relaunch", async () => {
  const api = await launchApp();
  const { deviceId } = api.device;
  api.device = null;

  await relaunchApp();

  expect(api.device.deviceId).toBe(deviceId);
});

it("registers no coordinates and asks for location when there was never a fix", async () => {
  const api = await launchPlaces({ location: { permission: "undetermined" } });

  expect(api.device.places).toEqual([]);
  expect(screen.getByText(/your location is needed/)).toBeOnTheScreen();
});

it("uploads nothing after a move of 400 m", async () => {
  const api = await launchApp();
  api.requests = [];

  await movePhone(0.4);

  expect(getDeviceRequests(api)).toEqual([]);
});

it("uploads once after a move of 600 m", async () => {
  const api = await launchApp();
  api.requests = [];

  const position = await movePhone(0.6);

  expect(getDeviceRequests(api)).toMatchObject([
    { route: "PUT /devices/:id/places", body: { places: [position] } },
  ]);
});

it("uploads nothing in the background", async () => {
  const api = await launchApp();
  await setAppState("background");
  api.requests = [];

  await movePhone(5);
  await advanceTime({ minutes: 10 });

  expect(getDeviceRequests(api)).toEqual([]);
});

it("registers without a token while notifications are blocked", async () => {
  const api = await launchPlaces({ push: { permission: "blocked" } });

  expect(api.device.pushToken).toBeNull();
  expect(screen.getByText(BLOCKED_TEXT)).toBeOnTheScreen();
});

it("clears the blocked text and registers the token on return from system settings", async () => {
  const api = await launchPlaces({
    push: { permission: "blocked", token: "token-1" },
  });

  await setAppState("background");
  useFakePushStore.setState({ permission: "granted" });
  await setAppState("active");

  expect(screen.queryByText(BLOCKED_TEXT)).toBeNull();
  expect(api.device.pushToken).toBe("token-1");
});

it("registers a rotated token", async () => {
  const api = await launchApp();

  await applyChange(() => useFakePushStore.setState({ token: "token-2" }));

  expect(api.device.pushToken).toBe("token-2");
});

it("requests the token again on Retry", async () => {
  const register = jest
    .fn(async () => "token-1")
    .mockRejectedValueOnce(new Error("E_REGISTRATION_FAILED"));
  const api = await launchPlaces({
    services: { push: { ...fakes.push, register } },
  });

  await pressButton("Retry");

  expect(api.device.pushToken).toBe("token-1");
});
