import { screen } from "@testing-library/react-native";

import { DAY_MS } from "~/lib/time/durations";
import { spendFreeReplay } from "~/stores/usage";
import {
  applyChange,
  openTab,
  pressButton,
  relaunchApp,
} from "~test/appDriver";
import { NOW_MS } from "~test/builders";

import { launchHistory, pressReplay, scrubTo } from "./historyDriver";

const AVAILABLE_TEXT = "One replay is free every 30 days.";

async function startFreeReplay() {
  await pressReplay();
  await pressButton("Use free replay");
}

function recordFreeReplay({ daysAgo }) {
  return applyChange(() => spendFreeReplay(NOW_MS - daysAgo * DAY_MS));
}

it("acceptance check 9: shows the next free date, 20 days away, 10 days after a replay", async () => {
  const api = await launchHistory();
  await recordFreeReplay({ daysAgo: 10 });

  await pressReplay();

  expect(
    screen.getByText(/Your next free replay is on Jul 22\./),
  ).toBeOnTheScreen();
  expect(api.getRequests("GET /history/strikes")).toEqual([]);
});

it("spends nothing when the confirmation is cancelled", async () => {
  await launchHistory();
  await pressReplay();

  await pressButton("Cancel");

  expect(screen.getByText(AVAILABLE_TEXT)).toBeOnTheScreen();
});

it("shows the next free date after a replay, also after a relaunch", async () => {
  await launchHistory();
  await startFreeReplay();

  await relaunchApp();
  await openTab("History");

  expect(screen.getByText("Next free replay: Aug 1")).toBeOnTheScreen();
});

it.each([
  ["fails to load", () => Promise.reject(new Error("Network Error"))],
  ["is left while it loads", () => new Promise(() => {})],
  ["has no strikes any more", () => [200, { strikes: [], totalCount: 0 }]],
])("does not spend a replay that %s", async (_, respond) => {
  await launchHistory({ routes: { "GET /history/strikes": respond } });
  await startFreeReplay();

  await pressButton("Back");

  expect(screen.getByText(AVAILABLE_TEXT)).toBeOnTheScreen();
});

it("plays a replay that failed to load on Retry", async () => {
  const api = await launchHistory();
  api.isOffline = true;
  await startFreeReplay();
  api.isOffline = false;

  await pressButton("Retry");

  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

it("plays the free replay again from its start", async () => {
  await launchHistory();
  await startFreeReplay();
  await scrubTo(1);

  await pressButton("Play again");

  expect(screen.getByText("1 of 4 strikes")).toBeOnTheScreen();
});

it("grants no replay for a phone clock that is 25 days ahead", async () => {
  await launchHistory({ api: { clockOffsetMs: -25 * DAY_MS } });
  await recordFreeReplay({ daysAgo: 35 });

  await pressReplay();

  expect(screen.getByText(/Your next free replay is on/)).toBeOnTheScreen();
});

it("plays at once for Pro, although the free replay is spent", async () => {
  await launchHistory({ tier: "pro" });
  await recordFreeReplay({ daysAgo: 1 });

  await pressReplay();

  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});
