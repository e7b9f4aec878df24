import { randomUUID } from "node:crypto";

import { test } from "../support/fixtures";
import { DENVER, LONGEST_NAME, MARINA, PARIS } from "../support/places";

const LOG_PATH = "/devices/[^/]+/alerts";
const MINUTE_MS = 60_000;

function buildEvent(ageMin, overrides) {
  const sentAt = new Date(Date.now() - ageMin * MINUTE_MS).toISOString();
  return {
    id: ageMin,
    placeName: "Marina",
    kind: "strike",
    nearestKm: 8,
    bearingDeg: 45,
    radiusValue: 6,
    unit: "mi",
    strikeAt: sentAt,
    sentAt,
    ...overrides,
  };
}

async function openSettingsRow(app, name, storage) {
  await app.open({ "nearbolt.places": { savedPlaces: [MARINA] }, ...storage });
  await app.openTab("Settings");
  await app.page.getByRole("button", { name }).click();
}

function openCheck(app, storage) {
  return openSettingsRow(app, "Check my alerts", storage);
}

test("check-passed", async ({ app }) => {
  await openCheck(app);
  await app.captureScreen("Alerts are active for 2 places");
});

test("check-permissions-blocked", async ({ app }) => {
  await openCheck(app, {
    "nearbolt-dev.location": { permission: "undetermined" },
    "nearbolt-dev.push": { permission: "blocked" },
  });
  await app.captureScreen("Alerts aren't active");
});

test("check-offline", async ({ app }) => {
  await app.failApi();
  await openCheck(app);
  await app.captureScreen("Alerts aren't active");
});

test("check-not-configured", async ({ app }) => {
  await app.patchApi("/devices.*", (body) => ({
    ...body,
    pushStatus: "notConfigured",
  }));
  await openCheck(app);
  await app.captureScreen("You can't fix this from here");
});

test("check-feed-coverage-precision", async ({ app }) => {
  await app.patchApi("/proximity", (body) => ({
    ...body,
    feed: { ...body.feed, status: "delayed" },
  }));
  await openCheck(app, {
    "nearbolt-dev.location": { isPrecise: false },
    "nearbolt.places": {
      savedPlaces: [{ ...MARINA, ...PARIS, name: LONGEST_NAME }],
    },
  });
  await app.captureScreen("Your alerts need attention");
});

test("check-no-token-outdated-location", async ({ app }) => {
  await openCheck(app, {
    "nearbolt-dev.location": { position: null },
    "nearbolt-dev.push": { token: null },
    "nearbolt.places": {
      myLocation: { ...MARINA, kind: "myLocation", name: "My Location" },
      locationConfirmedAtMs: Date.now() - 90 * MINUTE_MS,
    },
  });
  await app.captureScreen("Alerts aren't active");
});

test("check-test-sent", async ({ app }) => {
  await openCheck(app);
  await app.pressButton("Send a test alert");
  await app.captureScreen("Test sent");
});

test("check-test-failed", async ({ app }) => {
  await openCheck(app, {
    "nearbolt-dev.location": { position: DENVER },
    "nearbolt-dev.push": { token: `rejected-${randomUUID()}` },
  });
  await app.pressButton("Send a test alert");
  await app.captureScreen("Test failed");
});

test("log-data", async ({ app }) => {
  const longEvent = { placeName: LONGEST_NAME, radiusValue: 30 };
  await app.patchApi(LOG_PATH, () => ({
    alerts: [
      buildEvent(5, { kind: "allClear" }),
      buildEvent(41, { nearestKm: 3.2, bearingDeg: 110 }),
      buildEvent(58),
      buildEvent(4300, { ...longEvent, kind: "allClear" }),
      buildEvent(4345, { ...longEvent, nearestKm: 47.9, bearingDeg: 290 }),
    ],
  }));
  await openSettingsRow(app, "Alert log");
  await app.captureScreen("All-clear for Marina");
});

test("log-loading", async ({ app }) => {
  await app.stallApi(LOG_PATH);
  await openSettingsRow(app, "Alert log");
  await app.captureScreen("Loading your alerts");
});

test("log-empty", async ({ app }) => {
  await app.patchApi(LOG_PATH, () => ({ alerts: [] }));
  await openSettingsRow(app, "Alert log");
  await app.captureScreen("No alerts in the last 30 days");
});

test("log-error", async ({ app }) => {
  await app.failApi(LOG_PATH);
  await openSettingsRow(app, "Alert log");
  await app.captureScreen("Couldn't load the alert log");
});
