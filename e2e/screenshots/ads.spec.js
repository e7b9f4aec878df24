import { test } from "../support/fixtures";

const WATCH_AD = "Watch ad to continue live updates";
const NO_REFRESHES = { sessionRefreshesLeft: 0 };
const LIVE_COUNT = /Live · \d\d/;

/** Loads strikes first, so that the paused map shows them in gray. */
async function openPausedMap(app, adSwitches) {
  await app.open({ "nearbolt-dev.ads": adSwitches });
  await app.page.getByText(LIVE_COUNT).waitFor();
  await app.page.evaluate(
    (state) =>
      localStorage.setItem("nearbolt.usage", JSON.stringify({ state })),
    NO_REFRESHES,
  );
  await app.page.reload();
}

test("ads-banner", async ({ app }) => {
  await app.open({ "nearbolt-dev.ads": { hasBanner: true } });
  await app.captureScreen(LIVE_COUNT);
});

test("ads-prompt", async ({ app }) => {
  await openPausedMap(app, { hasBanner: true });
  await app.captureScreen("Live map paused");
});

test("ads-rewarded", async ({ app }) => {
  await app.open({ "nearbolt.usage": NO_REFRESHES });
  await app.pressButton(WATCH_AD);
  await app.captureScreen("Finish ad");
});

test("ads-failed", async ({ app }) => {
  await openPausedMap(app, { result: "fail" });
  await app.pressButton(WATCH_AD);
  await app.captureScreen("no updates were added");
});
