import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import {
  advanceTime,
  flushUpdates,
  openTab,
  pressButton,
  setAppState,
} from "~test/appDriver";

import {
  buildEmptyHistory,
  buildHistory,
  EMPTY_TEXT,
  launchHistory,
} from "./historyDriver";

async function returnToTab() {
  await openTab("Map");
  await openTab("History");
}

async function returnToForeground() {
  await setAppState("background");
  await setAppState("active");
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await flushUpdates();
}

it.each([
  ["a return to the tab", returnToTab],
  ["a return to the foreground", returnToForeground],
  ["a pull to refresh", pullToRefresh],
  ["31 s on screen", () => advanceTime({ seconds: 31 })],
])("shows a new storm after %s", async (_, triggerRefresh) => {
  const api = await launchHistory({ history: buildEmptyHistory() });
  api.history = buildHistory();

  await triggerRefresh();

  expect(screen.getByText("508 strikes")).toBeOnTheScreen();
});

it("requests nothing while another tab is open", async () => {
  const api = await launchHistory();
  await openTab("Map");

  await advanceTime({ minutes: 2 });

  expect(api.getRequests("GET /history")).toHaveLength(1);
});

it("stops reporting no strikes when a refresh fails", async () => {
  const api = await launchHistory({ history: buildEmptyHistory() });
  api.isOffline = true;

  await returnToTab();

  expect(screen.getByText("History didn't load")).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
});

it("does not report no strikes from an old answer while it refreshes", async () => {
  const api = await launchHistory({ history: buildEmptyHistory() });
  await setAppState("background");
  await advanceTime({ minutes: 10 });
  api.routes["GET /history"] = () => new Promise(() => {});

  await setAppState("active");

  expect(screen.getByLabelText("Loading history")).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
});

it("keeps the storms, with the time of the answer, when a refresh fails", async () => {
  const api = await launchHistory();
  api.isOffline = true;

  await advanceTime({ minutes: 2 });

  expect(screen.getByText("Thu, 3:42 – 5:22 PM")).toBeOnTheScreen();
  expect(
    screen.getByText("Couldn't refresh. Last updated 3:42 PM"),
  ).toBeOnTheScreen();
});

it("loads the history on Retry", async () => {
  const api = await launchHistory({ api: { isOffline: true } });
  api.isOffline = false;

  await pressButton("Retry");

  expect(screen.getByText("508 strikes")).toBeOnTheScreen();
});
