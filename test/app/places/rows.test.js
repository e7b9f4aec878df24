import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  applyChange,
  openTab,
  pressButton,
} from "~test/appDriver";
import { buildPlace, buildStrike } from "~test/builders";
import {
  getPlaceRow,
  getRegisteredPlace,
  launchPlaces,
  togglePlace,
} from "~test/placesDriver";

import { useFakeLocationStore } from "../../../dev/fakes/location";
import { useFakeSystemStore } from "../../../dev/fakes/system";

const MARINA = buildPlace();
const STORM = { strikes: [buildStrike({ ageMin: 1 })] };

function expectRowText(name, text) {
  expect(getPlaceRow(name)).toHaveTextContent(text, { exact: false });
}

it("shows a saved place's radius and locality", async () => {
  await launchPlaces({ savedPlaces: [MARINA] });

  expectRowText("Marina", "6 mi · Tampa");
});

it("names the radius and the period of a quiet place", async () => {
  await launchPlaces({ savedPlaces: [MARINA] });

  expectRowText("Marina", "No strikes detected within 6 mi since 2:42 PM");
});

it("keeps the time of My Location's last fix once the position is lost", async () => {
  await launchPlaces();

  await applyChange(() => useFakeLocationStore.setState({ position: null }));
  await advanceTime({ minutes: 6 });

  expectRowText("My Location", "10 mi · Tampa, as of 3:42 PM");
});

it("counts down from the last strike", async () => {
  await launchPlaces({ api: STORM });

  await advanceTime({ seconds: 5 });

  expectRowText("My Location", /Last strike 3:41 PM.*28:55 to clear/);
});

it("stops ticking while another tab is focused", async () => {
  await launchPlaces({ api: STORM });
  const row = getPlaceRow("My Location");

  await openTab("Settings");
  await advanceTime({ seconds: 5 });

  expect(row).toHaveTextContent(/29:00 to clear/);
});

it("shows the current countdown on return to the tab", async () => {
  await launchPlaces({ api: STORM });
  await openTab("Settings");
  await advanceTime({ seconds: 5 });

  await openTab("Places");

  expectRowText("My Location", "28:55 to clear");
});

it("replaces the countdown while the feed is delayed", async () => {
  await launchPlaces({ api: { ...STORM, feed: { status: "delayed" } } });

  expectRowText("My Location", /Last strike 3:41 PMWaiting for data$/);
});

it("shows the countdown of a place whose alerts are off", async () => {
  await launchPlaces({ api: STORM });

  await togglePlace("My Location");

  expectRowText("My Location", /29:00 to clear.*Alerts off/);
});

it("uploads a place's switch", async () => {
  const api = await launchPlaces({ savedPlaces: [MARINA] });

  await togglePlace("Marina");

  expect(getRegisteredPlace(api, "Marina").alertsOn).toBe(false);
});

it.each([
  ["Alerts off for all places", { settings: { alertsOn: false } }],
  ["Alerts off — notifications blocked.", { push: { permission: "blocked" } }],
  ["Alerts not active yet", { api: { isOffline: true } }],
  ["isn't set up for delivery yet", { push: { token: null } }],
  ["this phone was refused", { api: { pushStatus: "tokenRejected" } }],
  ["can't send to this kind", { api: { pushStatus: "notConfigured" } }],
  ["Outside coverage", { api: { proximity: { isCovered: false } } }],
])('shows "%s" and no quiet status', async (expectedText, options) => {
  await launchPlaces({ savedPlaces: [MARINA], ...options });

  expectRowText("Marina", expectedText);
  expect(screen.queryByText(/No strikes detected/)).toBeNull();
});

it("opens system settings for blocked notifications", async () => {
  await launchPlaces({ push: { permission: "blocked" } });

  await pressButton("Settings");

  expect(useFakeSystemStore.getState().settingsOpenCount).toBe(1);
});

it.each([
  ["location", "Allow", { location: { permission: "undetermined" } }],
  ["notifications", "Allow", { push: { permission: "undetermined" } }],
  ["all alerts", "Turn on", { settings: { alertsOn: false } }],
])("enables %s from the row", async (_subject, buttonName, options) => {
  await launchPlaces(options);

  await pressButton(buttonName);

  expectRowText("My Location", "No strikes detected");
});
