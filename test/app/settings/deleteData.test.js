import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { readCredentials } from "~/network/credentials";
import queryClient from "~/network/queryClient";
import {
  advanceTime,
  applyChange,
  pressButton,
  pressControl,
  setAppState,
} from "~test/appDriver";
import { buildPlace, buildStrike } from "~test/builders";
import {
  delayNextRequest,
  failNextRequest,
  launchSettings,
} from "~test/placesDriver";

import fakes from "../../../dev/fakes";
import { useFakePushStore } from "../../../dev/fakes/push";
import { useFakeWidgetsStore } from "../../../dev/fakes/widgets";

const DELETE_ROUTE = "DELETE /devices/:id";
const FAILURE_TEXT = /your data wasn't deleted/;

function launchWithData() {
  return launchSettings({
    tier: "pro",
    savedPlaces: [buildPlace()],
    api: { strikes: [buildStrike()] },
    push: { token: "token-1" },
  });
}

async function deleteData() {
  await pressButton("Delete my data");
  await pressButton("Delete everything");
}

async function readAppStorage() {
  const keys = await AsyncStorage.getAllKeys();
  const appKeys = keys.filter((key) => key.startsWith("nearbolt."));
  return String(await AsyncStorage.multiGet(appKeys));
}

it("erases the device and returns to Onboarding", async () => {
  const api = await launchWithData();

  await deleteData();

  expect(api.device).toBeNull();
  expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
});

it("leaves no place, position, token or secret on the phone", async () => {
  await launchWithData();

  await deleteData();
  await advanceTime({ minutes: 1 });

  expect(await readAppStorage()).not.toMatch(/Marina|Harney|-82\.|token-1/);
  expect(await readCredentials(fakes.secrets)).toBeNull();
});

it("clears the widgets", async () => {
  await launchWithData();

  await deleteData();

  expect(useFakeWidgetsStore.getState().model).toBeNull();
});

it("clears the query cache", async () => {
  await launchWithData();
  queryClient.setQueryData(["addressSearch", "home"], []);

  await deleteData();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it("deletes nothing on the phone before the server has answered", async () => {
  const api = await launchWithData();
  delayNextRequest(api, DELETE_ROUTE, { seconds: 5 });

  await deleteData();

  expect(screen.getByRole("button", { name: "Deleting…" })).toBeBusy();
  expect(await readAppStorage()).toContain("Marina");
});

it("erases the device after a registration that was in flight", async () => {
  const api = await launchWithData();
  delayNextRequest(api, "POST /devices", { seconds: 5 });
  await pressControl("switch", "Lightning alerts");

  await deleteData();
  await advanceTime({ seconds: 5 });

  expect(api.device).toBeNull();
});

it("registers no change that occurs during the deletion", async () => {
  const api = await launchWithData();
  delayNextRequest(api, DELETE_ROUTE, { seconds: 5 });
  await deleteData();

  await applyChange(() => useFakePushStore.setState({ token: "token-2" }));
  await advanceTime({ seconds: 5 });

  expect(api.device).toBeNull();
});

it("sends no request until onboarding is finished again", async () => {
  const api = await launchWithData();
  await deleteData();

  await setAppState("background");
  await setAppState("active");
  await advanceTime({ minutes: 10 });

  expect(api.requests.at(-1).route).toBe(DELETE_ROUTE);
});

it("registers as a new device after onboarding", async () => {
  const api = await launchWithData();
  const { deviceId } = api.device;
  await deleteData();

  await pressButton("Continue");
  await pressButton("Allow location");
  await pressButton("Allow notifications");

  expect(api.device.deviceId).not.toBe(deviceId);
  expect(api.device.places).toMatchObject([{ kind: "myLocation" }]);
});

it("reports an unreachable server and deletes nothing", async () => {
  const api = await launchWithData();
  api.isOffline = true;

  await deleteData();

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(await readAppStorage()).toContain("Marina");
  expect(await readCredentials(fakes.secrets)).not.toBeNull();
});

it("resumes syncing after a failed deletion", async () => {
  const api = await launchWithData();
  failNextRequest(api, DELETE_ROUTE, 500);
  await deleteData();
  await pressButton("Cancel");

  await pressControl("switch", "Lightning alerts");

  expect(api.device.alertsOn).toBe(false);
});

it("deletes the local data when the server rejects the secret", async () => {
  const api = await launchWithData();
  failNextRequest(api, DELETE_ROUTE, 401);

  await deleteData();

  expect(await readAppStorage()).not.toContain("Marina");
  expect(await readCredentials(fakes.secrets)).toBeNull();
});

it("treats a 401 from a proxy as an unreachable server", async () => {
  const api = await launchWithData();
  failNextRequest(api, DELETE_ROUTE, 401, "");

  await deleteData();

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
});
