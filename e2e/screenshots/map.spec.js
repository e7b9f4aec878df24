import { test } from "../support/fixtures";
import { DENVER, LONGEST_NAME, MARINA, PARIS } from "../support/places";

const WITH_MARINA = { "nearbolt.places": { savedPlaces: [MARINA] } };
const LIVE_COUNT = /Live · \d\d/;

test("map-storm-normal", async ({ app }) => {
  await app.open(WITH_MARINA);
  await app.captureScreen(LIVE_COUNT);
});

test("map-storm-dots", async ({ app }) => {
  await app.open({ ...WITH_MARINA, "nearbolt.filters": { style: "dot" } });
  await app.captureScreen(LIVE_COUNT);
});

test("map-radar", async ({ app }) => {
  await app.open({ ...WITH_MARINA, "nearbolt.map": { isRadarOn: true } });
  await app.captureScreen(LIVE_COUNT);
});

test("map-loading", async ({ app }) => {
  await app.stallApi();
  await app.open();
  await app.captureScreen("Checking for lightning");
});

test("map-quiet", async ({ app }) => {
  await app.open({ "nearbolt-dev.location": { position: DENVER } });
  await app.captureScreen("No strikes detected");
});

test("map-filters-active", async ({ app }) => {
  await app.open({ "nearbolt.filters": { typeMode: "ground", windowMin: 30 } });
  await app.captureScreen(/Live · \d+ of/);
});

test("map-all-filtered-out", async ({ app }) => {
  await app.open({ "nearbolt.filters": { typeMode: "cloud", minKA: 300 } });
  await app.captureScreen("Live · 0 of");
});

test("map-offline-no-cache", async ({ app }) => {
  await app.failApi();
  await app.open();
  await app.captureScreen("No lightning data yet");
});

test("map-offline-cached", async ({ app, page }) => {
  await app.open(WITH_MARINA);
  await app.captureScreen(LIVE_COUNT);
  await app.failApi();
  await page.reload();
  await app.captureScreen("Offline. Last updated");
});

test("map-feed-delayed", async ({ app }) => {
  await app.patchApi("/(strikes|proximity)", (body) => ({
    ...body,
    feed: { ...body.feed, status: "delayed" },
  }));
  await app.open();
  await app.captureScreen("Lightning data is delayed. Last updated");
});

test("map-outside-coverage", async ({ app }) => {
  await app.open({ "nearbolt-dev.location": { position: PARIS } });
  await app.captureScreen("Outside coverage");
});

test("map-no-reference-point", async ({ app }) => {
  await app.open({ "nearbolt-dev.location": { permission: "undetermined" } });
  await app.captureScreen("Zoom in");
});

test("map-permissions-denied", async ({ app }) => {
  await app.open({
    "nearbolt-dev.location": { permission: "blocked" },
    "nearbolt-dev.push": { permission: "blocked" },
  });
  await app.captureScreen("Open settings");
});

test("map-wrong-clock", async ({ app, page }) => {
  await page.clock.setSystemTime(Date.now() + 5 * 60_000);
  await app.open();
  await app.captureScreen("Your clock is 5 min ahead");
});

test("map-long-name-large-count", async ({ app }) => {
  await app.patchApi("/strikes", (body) => ({
    ...body,
    isSampled: true,
    totalCount: 48_213,
  }));
  await app.open({
    "nearbolt.places": { savedPlaces: [{ ...MARINA, name: LONGEST_NAME }] },
    "nearbolt-dev.location": { position: null },
  });
  await app.captureScreen("48,213");
});

test("map-after-outage-approximate", async ({ app }) => {
  await app.patchApi("/proximity", (body) => ({
    ...body,
    closestStrike: null,
    recentClosestStrike: null,
  }));
  await app.open({ "nearbolt-dev.location": { isPrecise: false } });
  await app.captureScreen("Lightning was nearby");
});

test("storage-error", async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem("nearbolt.places", "{"));
  await app.open();
  await app.captureScreen("Couldn't open your places");
});

test("crash", async ({ app, page }) => {
  // React logs the error that this test provokes.
  await page.addInitScript(() => (console.error = () => {}));
  await app.open({ "nearbolt.places": { savedPlaces: null } });
  await app.captureScreen("Restart");
});
