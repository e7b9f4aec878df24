import { test } from "../support/fixtures";
import { DENVER, MARINA } from "../support/places";

const TAMPA_REGION = { lat: 27.95, lon: -82.46, latDelta: 0.9, lonDelta: 0.9 };
const OVER_TAMPA = { "nearbolt.map": { lastRegion: TAMPA_REGION } };

async function openStrongestStrike(app, storage) {
  await app.open({
    ...OVER_TAMPA,
    "nearbolt.filters": { style: "dot" },
    ...storage,
  });
  await app.pressButton("Find");
  await app.pressButton(/Strongest in view/);
}

test("sheet-strike", async ({ app }) => {
  await openStrongestStrike(app);
  await app.captureScreen("Measured from");
});

test("sheet-strike-street-loading", async ({ app }) => {
  await app.stallApi("/reverse");
  await openStrongestStrike(app);
  await app.captureScreen("Looking up");
});

test("sheet-strike-497-ka-no-street", async ({ app }) => {
  await app.patchApi("/reverse", () => ({ street: null, locality: null }));
  await app.patchApi("/strikes", (body) => ({
    ...body,
    strikes: body.strikes.map((strike) => ({
      ...strike,
      peakCurrentKA: strike.peakCurrentKA > 60 ? 497 : strike.peakCurrentKA,
    })),
  }));
  await openStrongestStrike(app);
  await app.captureScreen("None nearby");
});

test("sheet-strike-no-reference-point", async ({ app }) => {
  await openStrongestStrike(app, {
    "nearbolt-dev.location": { position: null },
  });
  await app.captureScreen("Peak current");
});

test("sheet-filters", async ({ app }) => {
  await app.open({ "nearbolt.filters": { style: "dot", minKA: 10 } });
  await app.pressButton(/Filters/);
  await app.captureScreen("Minimum strength");
});

test("sheet-find", async ({ app }) => {
  await app.open(OVER_TAMPA);
  await app.pressButton("Find");
  await app.captureScreen(/kA · /);
});

test("sheet-find-nothing-in-view", async ({ app }) => {
  await app.open({ "nearbolt-dev.location": { position: DENVER } });
  await app.pressButton("Find");
  await app.captureScreen("Nothing in view");
});

test("sheet-layers", async ({ app }) => {
  await app.open({ "nearbolt.map": { isRadarOn: true } });
  await app.pressButton("Layers");
  await app.captureScreen("updated every 5 minutes");
});

test("sheet-layers-radar-unavailable", async ({ app }) => {
  await app.patchApi("/data-sources", (body) => ({
    ...body,
    radar: { isAvailable: false, attribution: null },
  }));
  await app.open();
  await app.pressButton("Layers");
  await app.captureScreen("Radar isn't available");
});

test("sheet-key", async ({ app }) => {
  await app.open();
  await app.pressButton("Key");
  await app.captureScreen("Age in minutes");
});

test("sheet-trend", async ({ app }) => {
  await app.open();
  await app.pressButton(/within 10 mi/);
  await app.captureScreen("Closest strikes went");
});

test("sheet-reference-point", async ({ app }) => {
  await app.open({ "nearbolt.places": { savedPlaces: [MARINA] } });
  await app.pressButton(/Closest strike to My Location/);
  await app.captureScreen("Measure from");
});
