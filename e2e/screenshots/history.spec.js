import { test } from "../support/fixtures";
import { DENVER, LONGEST_NAME, MARINA, PARIS } from "../support/places";

const DAY_MS = 86_400_000;
const WITH_MARINA = { "nearbolt.places": { savedPlaces: [MARINA] } };
const PRO = { "nearbolt-dev.billing": { tier: "pro" } };

async function openHistory(app, storage) {
  await app.open({ ...WITH_MARINA, ...storage });
  await app.openTab("History");
}

function markDaysIncomplete(app, dayIndexes) {
  return app.patchApi("/history", (body) => ({
    ...body,
    days: body.days.map((day, index) => ({
      ...day,
      isComplete: !dayIndexes.includes(index),
    })),
  }));
}

test("history-data", async ({ app }) => {
  await openHistory(app, PRO);
  await app.captureScreen("Last 7 days");
});

test("history-day-selected", async ({ app, page }) => {
  await openHistory(app);
  await page
    .getByRole("button", { name: /day: \d+ strikes/ })
    .first()
    .click();
  await app.captureScreen("Show all 7 days");
});

test("history-loading", async ({ app }) => {
  await app.stallApi("/history");
  await openHistory(app);
  await app.captureScreen("Storms");
});

test("history-empty", async ({ app }) => {
  await openHistory(app, { "nearbolt-dev.location": { position: DENVER } });
  await app.captureScreen("No strikes detected in the last 7 days.");
});

test("history-incomplete-days", async ({ app }) => {
  await markDaysIncomplete(app, [1, 2]);
  await openHistory(app, PRO);
  await app.captureScreen("gaps on 2 days");
});

test("history-incomplete-no-strikes", async ({ app }) => {
  await markDaysIncomplete(app, [0, 1, 2]);
  await openHistory(app, { "nearbolt-dev.location": { position: DENVER } });
  await app.captureScreen("gaps on 3 days");
});

test("history-outside-coverage", async ({ app }) => {
  await openHistory(app, { "nearbolt-dev.location": { position: PARIS } });
  await app.captureScreen("doesn't cover everything");
});

test("history-error", async ({ app }) => {
  await app.failApi("/history");
  await openHistory(app);
  await app.captureScreen("History didn't load");
});

test("history-refresh-failed", async ({ app, page }) => {
  await openHistory(app, PRO);
  await page.getByText("Last 7 days").waitFor();
  await app.failApi("/history");
  await app.openTab("Map");
  await app.openTab("History");
  await app.captureScreen("Couldn't refresh");
});

test("history-no-place", async ({ app }) => {
  await app.open({ "nearbolt-dev.location": { permission: "undetermined" } });
  await app.openTab("History");
  await app.captureScreen("See the last 7 days");
});

test("history-free-replay-confirmation", async ({ app, page }) => {
  await openHistory(app);
  await page
    .getByRole("button", { name: /^Replay/ })
    .last()
    .click();
  await app.captureScreen("Use your free replay?");
});

test("history-next-free-replay", async ({ app }) => {
  const lastFreeReplayAt = new Date(Date.now() - 10 * DAY_MS).toISOString();
  await openHistory(app, { "nearbolt.usage": { lastFreeReplayAt } });
  await app.captureScreen("Next free replay");
});

test("history-long-name-large-counts", async ({ app }) => {
  await app.patchApi("/history", (body) => ({
    ...body,
    isCovered: false,
    days: body.days.map((day, index) => ({
      ...day,
      strikeCount: index * 4821,
    })),
    storms: body.storms.map((storm) => ({
      ...storm,
      count: 28_926,
      peakKA: 497,
    })),
  }));
  await openHistory(app, {
    "nearbolt.places": {
      savedPlaces: [{ ...MARINA, name: LONGEST_NAME, radiusValue: 30 }],
    },
    "nearbolt-dev.location": { position: null },
  });
  await app.captureScreen("28,926");
});
