import { test } from "../support/fixtures";
import { DENVER, LONGEST_NAME, MARINA, PARIS } from "../support/places";

const TAMPA_MARINA = { ...MARINA, lat: 27.95, lon: -82.46, radiusValue: 10 };

async function openWidgets(app, storage) {
  await app.open({ "nearbolt-dev.billing": { tier: "pro" }, ...storage });
  await app.openTab("Settings");
  await app.page.getByRole("button", { name: /widgets/i }).click();
}

function selectPlace(place) {
  return {
    "nearbolt.places": { savedPlaces: [place] },
    "nearbolt.settings": { widgetPlaceId: place.id },
  };
}

test("widgets-strike", async ({ app }) => {
  await openWidgets(app, selectPlace(TAMPA_MARINA));
  await app.captureScreen(/^At \d/);
});

test("widgets-long-name", async ({ app }) => {
  await openWidgets(
    app,
    selectPlace({ ...MARINA, name: LONGEST_NAME, radiusValue: 30 }),
  );
  await app.captureScreen(/^At \d/);
});

test("widgets-quiet", async ({ app }) => {
  await openWidgets(app, selectPlace({ ...MARINA, ...DENVER, name: "Home" }));
  await app.captureScreen(/^No strikes$/);
});

test("widgets-stale", async ({ app }) => {
  await app.patchApi("/proximity", (body) => ({
    ...body,
    feed: { ...body.feed, status: "delayed" },
  }));
  await openWidgets(app);
  await app.captureScreen("Not up to date");
});

test("widgets-no-data", async ({ app }) => {
  await app.failApi();
  await openWidgets(app);
  await app.captureScreen("Tap to check");
});

test("widgets-outside-coverage", async ({ app }) => {
  await openWidgets(app, { "nearbolt-dev.location": { position: PARIS } });
  await app.captureScreen(/^Strikes here can go undetected$/);
});

test("widgets-no-place", async ({ app }) => {
  await openWidgets(app, {
    "nearbolt-dev.location": { permission: "blocked" },
  });
  await app.captureScreen("No place yet");
});

test("widgets-not-pro", async ({ app }) => {
  await openWidgets(app, { "nearbolt-dev.billing": { tier: "free" } });
  await app.captureScreen("Get widgets with Pro");
});
