import { screen } from "@testing-library/react-native";

import { DARK_THEME, LIGHT_THEME } from "~/theme";
import { openTab, pressButton, pressControl } from "~test/appDriver";
import { buildPlace, TAMPA } from "~test/builders";
import { touchMap } from "~test/mapDriver";
import { getPlaceRow, launchSettings } from "~test/placesDriver";

import { useFakeAdsStore } from "../../../dev/fakes/ads";

jest.mock("expo-constants", () => ({ expoConfig: { version: "2.3.4" } }));

const MARINA = buildPlace();

async function addPlace() {
  await openTab("Map");
  await touchMap("longPress", TAMPA);
  await pressButton("Save place");
}

function getEventNames(api) {
  return api.getRequests("POST /analytics-events").map(({ body }) => body.name);
}

it("acceptance check 3: shows a 50 km radius as 30 mi after switching to miles", async () => {
  await launchSettings({
    settings: { unit: "km" },
    savedPlaces: [buildPlace({ radiusValue: 50, unit: "km" })],
  });

  await pressControl("radio", "miles");
  await openTab("Places");

  expect(getPlaceRow("Marina")).toHaveTextContent(/30 mi · Tampa/);
});

it("uploads every place in the new unit", async () => {
  const api = await launchSettings({ savedPlaces: [MARINA] });

  await pressControl("radio", "km");

  expect(api.device.places).toMatchObject([
    { radiusValue: 16, unit: "km" },
    { radiusValue: 10, unit: "km" },
  ]);
});

it.each([
  ["Active for 2 places", {}],
  ["Active for 1 place", { savedPlaces: [{ ...MARINA, alertsOn: false }] }],
  ["Active for only 1 of 2 places", { location: { position: null } }],
  ["Off for all places", { settings: { alertsOn: false } }],
  ["Alerts off — notifications blocked.", { push: { permission: "blocked" } }],
  [/data is delayed/, { api: { feed: { status: "delayed" } } }],
])("summarizes the alerts as %s", async (expectedText, options) => {
  await launchSettings({ savedPlaces: [MARINA], ...options });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("turns all alerts off on the server", async () => {
  const api = await launchSettings();

  await pressControl("switch", "Lightning alerts");

  expect(api.device.alertsOn).toBe(false);
});

it("turns a Pro user's all-clear off on the server", async () => {
  const api = await launchSettings({ tier: "pro" });

  await pressControl("switch", "All-clear messages");

  expect(api.device.allClearOn).toBe(false);
});

it("passes ads consent to the ad service", async () => {
  useFakeAdsStore.setState({ hasBanner: true });
  await launchSettings();

  await pressControl("switch", "Personalized ads");
  await openTab("Map");

  expect(screen.getByText("Banner ad · Personalized")).toBeOnTheScreen();
});

it("sends usage counts by default", async () => {
  const api = await launchSettings();

  await addPlace();

  expect(getEventNames(api)).toEqual(["appOpened", "placeAdded"]);
});

it("sends no usage count after opting out", async () => {
  const api = await launchSettings();

  await pressControl("switch", "Share usage counts");
  await addPlace();

  expect(getEventNames(api)).toEqual(["appOpened"]);
});

it.each([
  ["Light", "dark", LIGHT_THEME],
  ["Dark", "light", DARK_THEME],
])("applies the %s theme", async (name, theme, { colors }) => {
  await launchSettings({ settings: { theme } });

  await pressButton("Theme");
  await pressControl("radio", name);

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
    color: colors.onSurface,
  });
});

it.each([
  ["free", /Free/],
  ["pro", /Pro/],
])("shows the %s plan", async (tier, expectedText) => {
  await launchSettings({ tier });

  expect(screen.getByRole("button", { name: "Your plan" })).toHaveTextContent(
    expectedText,
  );
});

it.each([
  ["All-clear messages", "All-clear messages come with Pro."],
  ["Strike key", "Age in minutes"],
  ["Your plan", "Nearbolt Pro"],
  ["About Nearbolt", "Version 2.3.4"],
  ["About Nearbolt", /Storm Network/],
])("opens %s, which shows %s", async (rowName, expectedText) => {
  await launchSettings();

  await pressButton(rowName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
