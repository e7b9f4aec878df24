import { test } from "../support/fixtures";
import { LONGEST_NAME, MARINA } from "../support/places";

const PRO = { "nearbolt-dev.billing": { tier: "pro" } };
const PROGRESS_TEXT = /\d+ of .* strikes/;

/** Opens the newest storm before today, because today's may still be short. */
async function openReplay({ app, page }, storage = PRO) {
  await app.open(storage);
  await app.openTab("History");
  await page
    .getByRole("button", { name: /^Replay (?!Today)/ })
    .first()
    .click();
}

async function scrubTo(page, progress) {
  const scrubber = page.getByRole("slider", { name: "Replay time" });
  const { width, height } = await scrubber.boundingBox();
  await scrubber.click({
    position: { x: progress * (width - 1), y: height / 2 },
  });
}

test("replay-loading", async ({ app, page }) => {
  await app.stallApi("/history/strikes");
  await openReplay({ app, page });
  await app.captureScreen("Loading the storm");
});

test("replay-playing", async ({ app, page }) => {
  await openReplay({ app, page });
  await scrubTo(page, 0.4);
  await app.captureScreen(PROGRESS_TEXT);
});

test("replay-paused-dots", async ({ app, page }) => {
  await openReplay(
    { app, page },
    { ...PRO, "nearbolt.filters": { style: "dot" } },
  );
  await app.pressButton("Pause");
  await app.pressButton("Speed 60×");
  await scrubTo(page, 0.6);
  await app.captureScreen(PROGRESS_TEXT);
});

test("replay-finished", async ({ app, page }) => {
  await openReplay({ app, page });
  await scrubTo(page, 1);
  await app.captureScreen(/^(\d+) of \1 strikes/);
});

test("replay-error", async ({ app, page }) => {
  await app.failApi("/history/strikes");
  await openReplay({ app, page }, {});
  await app.pressButton("Use free replay");
  await app.captureScreen("The replay didn't load");
});

test("replay-long-name-sampled", async ({ app, page }) => {
  await app.patchApi("/history", (body) => ({
    ...body,
    storms: body.storms.map((storm) => ({
      ...storm,
      count: storm.count > 100 ? 28_926 : storm.count,
      peakKA: 497,
    })),
  }));
  await app.patchApi("/history/strikes", (body) => ({
    ...body,
    totalCount: 28_926,
  }));
  await openReplay(
    { app, page },
    {
      ...PRO,
      "nearbolt.places": {
        savedPlaces: [{ ...MARINA, name: LONGEST_NAME, radiusValue: 30 }],
      },
      "nearbolt-dev.location": { position: null },
    },
  );
  await scrubTo(page, 0.5);
  await app.captureScreen("of a sample of");
});
