import { render, screen } from "@testing-library/react-native";
import { requireNativeModule } from "expo";
import { registerDevMenuItems } from "expo-dev-client";
import { Platform } from "react-native";

import { updateSettings } from "~/stores/settings";
import { applyChange, flushUpdates } from "~test/appDriver";
import createFakeApi from "~test/createFakeApi";

import PhoneRoot from "../../../dev/phone";
import DevProviders from "../../../dev/shell/DevProviders";

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  return { ...expo, requireNativeModule: jest.fn(expo.requireNativeModule) };
});
jest.mock("expo-dev-client", () => ({ registerDevMenuItems: jest.fn() }));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("~/services/location", () =>
  jest.requireActual("../../../dev/fakes/location"),
);
jest.mock("~/services/orientation", () =>
  jest.requireActual("../../../dev/fakes/orientation"),
);
jest.mock("~/widgets", () => ({
  createWidgetService: () =>
    jest.requireActual("../../../dev/fakes/widgets").default,
}));
jest.mock("../../../dev/shell/devServer", () => ({
  API_URL: "http://api.test",
  fetchIsFeedInterrupted: async () => false,
  fetchPushes: async () => [],
}));

const KEY_ERROR = "Set the key, then build again.";

async function launchBuild(mapKeyErrors = {}) {
  const config = { extra: { mapKeyErrors } };
  requireNativeModule.mockReturnValue({
    manifest: Platform.select({ android: JSON.stringify(config), ios: config }),
  });
  createFakeApi();
  updateSettings({ onboarded: true });
  render(<PhoneRoot />, { wrapper: DevProviders });
  await flushUpdates();
}

it("mounts the map in a build that has its key", async () => {
  await launchBuild();

  expect(screen.getByTestId("map")).toBeOnTheScreen();
});

it("shows a message in place of the map in a build without the key", async () => {
  await launchBuild({ [Platform.OS]: KEY_ERROR });

  expect(screen.getByText(KEY_ERROR)).toBeOnTheScreen();
  expect(screen.queryByTestId("map")).toBeNull();
});

it("opens the dev panel from the dev menu", async () => {
  await launchBuild();
  const [[menuItem]] = registerDevMenuItems.mock.lastCall;

  await applyChange(menuItem.callback);

  expect(
    screen.getByRole("switch", { name: "Fake location" }),
  ).toBeOnTheScreen();
});
