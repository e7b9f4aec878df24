import { screen } from "@testing-library/react-native";

import { advanceTime, applyChange, pressButton } from "~test/appDriver";
import { buildPlace } from "~test/builders";
import { launchSettings } from "~test/placesDriver";

import { useFakeLocationStore } from "../../../dev/fakes/location";

const TEST_ROUTE = "POST /devices/:id/test-alert";

async function openCheck(options) {
  const api = await launchSettings({ savedPlaces: [buildPlace()], ...options });
  await pressButton("Check my alerts");
  return api;
}

function getFailedChecks() {
  return screen
    .queryAllByLabelText(/: Problem$/)
    .map((icon) => icon.props["aria-label"].replace(": Problem", ""));
}

it("reports active alerts when every check passes", async () => {
  await openCheck();

  expect(screen.getByText("Alerts are active for 2 places")).toBeOnTheScreen();
  expect(getFailedChecks()).toEqual([]);
});

it.each([
  ["Notifications", { push: { permission: "blocked" } }],
  ["Registration", { api: { isOffline: true } }],
  ["Delivery", { push: { token: null } }],
  ["Delivery", { api: { pushStatus: "notConfigured" } }],
  ["Lightning data", { api: { feed: { status: "delayed" } } }],
  ["Coverage", { api: { proximity: { isCovered: false } } }],
  ["Your location", { location: { position: null } }],
  ["Your location", { location: { isPrecise: false } }],
])("fails the %s check with %j", async (checkName, options) => {
  await openCheck(options);

  expect(getFailedChecks()).toContain(checkName);
  expect(screen.queryByText(/Alerts are active/)).toBeNull();
});

it("does not pass the feed check when no place is polled", async () => {
  await openCheck({
    savedPlaces: [],
    location: { position: null },
    api: { feed: { status: "delayed" } },
  });

  expect(getFailedChecks()).toContain("Lightning data");
});

it("gives the time of an outdated location", async () => {
  await openCheck();

  await applyChange(() => useFakeLocationStore.setState({ position: null }));
  await advanceTime({ minutes: 6 });

  expect(screen.getByText(/Last known at 3:42 PM/)).toBeOnTheScreen();
});

it("asks the server again when it opens", async () => {
  const api = await launchSettings();
  api.pushStatus = "tokenRejected";

  await pressButton("Check my alerts");

  expect(getFailedChecks()).toContain("Delivery");
});

it.each([
  ["Allow", { push: { permission: "undetermined" } }],
  ["Turn on", { savedPlaces: [buildPlace({ alertsOn: false })] }],
])("activates the alerts with the %s button", async (buttonName, options) => {
  await openCheck(options);

  await pressButton(buttonName);

  expect(screen.getByText("Alerts are active for 2 places")).toBeOnTheScreen();
});

it.each([
  [[200, { result: "sent" }], /^Test sent/],
  [[200, { result: "failed" }], /^Test failed. The notification service/],
  [[429], /^Too many tests/],
  [[500], /^Test failed. Couldn't reach Nearbolt/],
])("reports the test response %j", async (response, expectedText) => {
  await openCheck({ api: { routes: { [TEST_ROUTE]: () => response } } });

  await pressButton("Send a test alert");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("withdraws the active summary after a failed test", async () => {
  const routes = { [TEST_ROUTE]: () => [200, { result: "failed" }] };
  await openCheck({ api: { routes } });

  await pressButton("Send a test alert");

  expect(screen.getByText("Your alerts need attention")).toBeOnTheScreen();
});

it("fails the Delivery check when the gateway rejects the token", async () => {
  const api = await openCheck();
  api.routes[TEST_ROUTE] = () => {
    api.pushStatus = "tokenRejected";
    return [200, { result: "tokenRejected" }];
  };

  await pressButton("Send a test alert");

  expect(getFailedChecks()).toContain("Delivery");
  expect(screen.getByText("Alerts aren't active")).toBeOnTheScreen();
});

it("registers again when the test finds that the server has lost the device", async () => {
  const api = await openCheck({
    api: { routes: { [TEST_ROUTE]: () => [404] } },
  });
  api.device = null;

  await pressButton("Send a test alert");

  expect(api.device).not.toBeNull();
});
