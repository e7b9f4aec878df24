import { screen } from "@testing-library/react-native";

import { applyChange, pressButton, setAppState } from "~test/appDriver";
import { getIsoTime } from "~test/builders";
import normalizeSpaces from "~test/normalizeSpaces";
import { launchSettings } from "~test/placesDriver";

import { useFakePushStore } from "../../../dev/fakes/push";
import { useFakeSystemStore } from "../../../dev/fakes/system";

const LOG_ROUTE = "GET /devices/:id/alerts";
const STRIKE_TITLE = "Lightning 5.0 mi NE of Marina";
const STRIKE_EVENT = {
  id: 1,
  placeName: "Marina",
  kind: "strike",
  nearestKm: 8,
  bearingDeg: 45,
  radiusValue: 6,
  unit: "mi",
  strikeAt: getIsoTime(-41),
  sentAt: getIsoTime(-40),
};
const ALL_CLEAR_EVENT = {
  ...STRIKE_EVENT,
  id: 2,
  kind: "allClear",
  nearestKm: null,
  bearingDeg: null,
  strikeAt: null,
  sentAt: getIsoTime(-10),
};

const createLogRoute = (alerts) => () => [200, { alerts }];

async function openLog(alerts, apiOverrides) {
  const routes = { [LOG_ROUTE]: createLogRoute(alerts) };
  const api = await launchSettings({ api: { routes, ...apiOverrides } });
  await pressButton("Alert log");
  return api;
}

it("lists alerts and all-clears", async () => {
  await openLog([ALL_CLEAR_EVENT, STRIKE_EVENT]);

  expect(screen.getByText("All-clear for Marina")).toBeOnTheScreen();
  expect(screen.getByText(STRIKE_TITLE)).toBeOnTheScreen();
});

it.each([
  [0, "Today"],
  [1, "Yesterday"],
  [2, "Wednesday, Jun 30"],
])("lists an event of %i days ago under %s", async (ageDays, name) => {
  await openLog([{ ...STRIKE_EVENT, sentAt: getIsoTime(-ageDays * 24 * 60) }]);

  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});

it("shares a chronological record with its time zone", async () => {
  await openLog([ALL_CLEAR_EVENT, STRIKE_EVENT]);

  await pressButton("Share log");

  expect(normalizeSpaces(useFakeSystemStore.getState().sharedText)).toContain(
    [
      "Time zone: America/New_York",
      "",
      "Friday, July 2, 2027",
      "3:02 PM: Lightning 5.0 mi NE of Marina. Strike at 3:01 PM · 6 mi radius.",
      "3:32 PM: All-clear for Marina. No lightning detected within 6 mi for 30 min.",
    ].join("\n"),
  );
});

it("shows the events after the first 50 on request", async () => {
  await openLog(
    Array.from({ length: 51 }, (_, id) => ({ ...STRIKE_EVENT, id })),
  );

  await pressButton("Show earlier alerts");

  expect(screen.getAllByText(STRIKE_TITLE)).toHaveLength(51);
});

it("has nothing to share when the log is empty", async () => {
  await openLog([]);

  expect(screen.getByText("No alerts in the last 30 days")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Share log" })).toBeNull();
});

it("retries after a failure", async () => {
  const api = await openLog([STRIKE_EVENT], { isOffline: true });
  api.isOffline = false;

  await pressButton("Retry");

  expect(screen.getByText(STRIKE_TITLE)).toBeOnTheScreen();
});

it("adds an alert that arrives while the log is open", async () => {
  const api = await openLog([]);
  api.routes[LOG_ROUTE] = createLogRoute([STRIKE_EVENT]);

  await applyChange(() => useFakePushStore.setState({ lastPush: {} }));

  expect(screen.getByText(STRIKE_TITLE)).toBeOnTheScreen();
});

it("adds an alert that arrived in the background", async () => {
  const api = await openLog([]);
  await setAppState("background");
  api.routes[LOG_ROUTE] = createLogRoute([STRIKE_EVENT]);

  await setAppState("active");

  expect(screen.getByText(STRIKE_TITLE)).toBeOnTheScreen();
});
