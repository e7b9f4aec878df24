import { test } from "../support/fixtures";
import { DENVER, LONGEST_NAME, MARINA, PARIS } from "../support/places";

const HOME = {
  ...MARINA,
  id: "7b0f3f0e-6f0a-4b57-9d58-0d6f6f1c2a02",
  name: "Home",
  lat: 27.34,
  lon: -82.53,
  radiusValue: 10,
};
const COMPLEX = {
  ...MARINA,
  id: "7b0f3f0e-6f0a-4b57-9d58-0d6f6f1c2a03",
  name: LONGEST_NAME,
  lat: 28.02,
  lon: -82.35,
  radiusValue: 30,
};
const AS_PRO = { "nearbolt-dev.billing": { tier: "pro" } };
const IN_DENVER = { "nearbolt-dev.location": { position: DENVER } };

async function openPlaces(app, savedPlaces, storage) {
  await app.open({ "nearbolt.places": { savedPlaces }, ...storage });
  await app.openTab("Places");
}

test("places-none-saved", async ({ app }) => {
  await openPlaces(app, [], IN_DENVER);
  await app.captureScreen("Denver, as of");
});

test("places-countdown", async ({ app }) => {
  await openPlaces(app, [MARINA, { ...HOME, alertsOn: false }], AS_PRO);
  await app.captureScreen("Sarasota");
});

test("places-waiting-for-data", async ({ app }) => {
  await app.patchApi("/proximity", (body) => ({
    ...body,
    feed: { ...body.feed, status: "delayed" },
  }));
  await openPlaces(app, [COMPLEX], IN_DENVER);
  await app.captureScreen("Last strike");
});

test("places-alerts-off", async ({ app }) => {
  await openPlaces(app, [MARINA], { "nearbolt.settings": { alertsOn: false } });
  await app.captureScreen("Alerts off for all places");
});

test("places-notifications-blocked", async ({ app }) => {
  await openPlaces(app, [MARINA], {
    "nearbolt-dev.push": { permission: "blocked" },
  });
  await app.captureScreen("as of");
});

test("places-not-active", async ({ app }) => {
  await app.failApi();
  await openPlaces(app, [MARINA]);
  await app.captureScreen("can't reach Nearbolt");
});

test("places-no-location-outside-coverage", async ({ app }) => {
  await openPlaces(app, [{ ...HOME, ...PARIS }], {
    "nearbolt-dev.location": { permission: "undetermined" },
  });
  await app.captureScreen("alerts can miss strikes");
});

test("places-downgrade", async ({ app }) => {
  await openPlaces(app, [MARINA, COMPLEX, HOME], {
    "nearbolt.entitlement": { hasDowngradeNotice: true },
  });
  await app.captureScreen("Pro has ended");
});

test("places-delete-confirmation", async ({ app, page }) => {
  await openPlaces(app, [COMPLEX]);
  await page.getByRole("button", { name: `Edit ${LONGEST_NAME}` }).click();
  await app.pressButton("Delete place");
  await app.captureScreen("You'll stop getting alerts");
});
