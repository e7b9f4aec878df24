import { screen } from "@testing-library/react-native";

import { launchApp, pressButton, relaunchApp } from "~test/appDriver";

import fakes from "../../dev/fakes";

const FRESH_INSTALL = {
  settings: { onboarded: false },
  location: { permission: "undetermined" },
  push: { permission: "undetermined" },
};

async function allowEverything() {
  await pressButton("Continue");
  await pressButton("Allow location");
  await pressButton("Allow notifications");
}

it("acceptance check 1: opens the Map with an offline banner on a fresh install", async () => {
  await launchApp({ ...FRESH_INSTALL, api: { isOffline: true } });

  await allowEverything();

  expect(screen.getByTestId("map")).toBeOnTheScreen();
  expect(screen.getByText("Offline. No lightning data yet.")).toBeOnTheScreen();
});

it("starts with the disclaimer", async () => {
  await launchApp(FRESH_INSTALL);

  expect(
    screen.getByText("An awareness tool, not a warning system."),
  ).toBeOnTheScreen();
});

it("sends no request before onboarding ends", async () => {
  const api = await launchApp(FRESH_INSTALL);

  await pressButton("Continue");
  await pressButton("Allow location");

  expect(api.requests).toEqual([]);
});

it("opens the Map when both permissions are skipped", async () => {
  await launchApp(FRESH_INSTALL);

  await pressButton("Continue");
  await pressButton("Not now");
  await pressButton("Not now");

  expect(
    screen.getByRole("button", { name: "Use location" }),
  ).toBeOnTheScreen();
});

it("does not wait for a push token", async () => {
  const push = { ...fakes.push, register: () => new Promise(() => {}) };
  await launchApp({ ...FRESH_INSTALL, services: { push } });

  await allowEverything();

  expect(screen.getByText("No strikes detected")).toBeOnTheScreen();
});

it("appears on the first launch only", async () => {
  await launchApp(FRESH_INSTALL);
  await allowEverything();

  await relaunchApp();

  expect(screen.getByTestId("map")).toBeOnTheScreen();
});
