import getDestination from "../../src/lib/geo/getDestination";
import { test } from "../support/fixtures";
import { DENVER, MARINA, PARIS } from "../support/places";

const MINUTE_MS = 60_000;
const TURNING = { headingDeg: 262, elevationDeg: 12 };
const ON_TARGET = { headingDeg: 291, elevationDeg: 18 };
const NIGHT_MODE = { "nearbolt.settings": { isNightModeOn: true } };
const IN_DENVER = { "nearbolt-dev.location": { position: DENVER } };
const WITHOUT_LOCATION = {
  "nearbolt-dev.location": { permission: "undetermined" },
};

function buildStrike({
  distanceKm = 250,
  bearingDeg = 291,
  peakCurrentKA = 186,
  ageMin = 2,
}) {
  return {
    id: `${distanceKm}-${bearingDeg}`,
    time: new Date(Date.now() - ageMin * MINUTE_MS).toISOString(),
    ...getDestination(DENVER, distanceKm, bearingDeg),
    type: "ground",
    polarity: "pos",
    peakCurrentKA,
    source: "feed",
  };
}

function buildStoredLocation({ ageMin }) {
  const myLocation = {
    ...MARINA,
    ...DENVER,
    kind: "myLocation",
    name: "My Location",
  };
  const locationConfirmedAtMs = Date.now() - ageMin * MINUTE_MS;
  return { "nearbolt.places": { myLocation, locationConfirmedAtMs } };
}

async function openCameraAim(app, { distanceKm, pose, storage } = {}) {
  const strike = buildStrike({ distanceKm });
  const { lat, lon } = strike;
  await app.patchApi("/strikes", (body) => ({ ...body, strikes: [strike] }));
  await app.open({
    ...buildStoredLocation({ ageMin: 0 }),
    // A fix would move the map away from the strike.
    "nearbolt-dev.location": { position: null },
    "nearbolt.map": { lastRegion: { lat, lon, latDelta: 1, lonDelta: 1 } },
    "nearbolt-dev.orientation": { ...TURNING, ...pose },
    ...storage,
  });
  await app.pressButton("Find");
  await app.pressButton(/Strongest in view/);
  await app.pressButton("Camera aim");
}

async function openCandidates(app, storage) {
  await app.open(storage);
  await app.pressButton("Find");
  await app.pressButton(/Sprite candidates/);
}

function reportNearbyLightning(app) {
  return app.patchApi("/proximity", (body) => ({
    ...body,
    lastStrikeAt: new Date().toISOString(),
    quietAt: new Date(Date.now() + 30 * MINUTE_MS).toISOString(),
  }));
}

test("aim-turning", async ({ app }) => {
  await openCameraAim(app);
  await app.captureScreen("Turn right 29°");
});

test("aim-on-target", async ({ app }) => {
  await openCameraAim(app, { pose: ON_TARGET });
  await app.captureScreen("On target");
});

test("aim-low-accuracy", async ({ app }) => {
  await openCameraAim(app, { pose: { accuracy: 1, elevationDeg: -90 } });
  await app.captureScreen("Compass accuracy is low");
});

test("aim-magnetic-north", async ({ app }) => {
  await openCameraAim(app, { pose: { hasTrueNorth: false } });
  await app.captureScreen("Magnetic north only");
});

test("aim-no-sensor", async ({ app }) => {
  await openCameraAim(app, { pose: { hasSensor: false } });
  await app.captureScreen("no working compass");
});

test("aim-below-horizon", async ({ app }) => {
  await openCameraAim(app, { distanceKm: 1700 });
  await app.captureScreen("Below the horizon");
});

test("aim-overhead", async ({ app }) => {
  await reportNearbyLightning(app);
  await openCameraAim(app, { distanceKm: 0.2 });
  await app.captureScreen("Overhead");
});

test("aim-night", async ({ app }) => {
  await openCameraAim(app, { storage: NIGHT_MODE });
  await app.captureScreen("Turn right 29°");
});

test("aim-night-lightning-nearby", async ({ app }) => {
  await reportNearbyLightning(app);
  await openCameraAim(app, { storage: NIGHT_MODE });
  await app.captureScreen("Go indoors");
});

test("aim-offline-outdated-location", async ({ app }) => {
  await app.failApi("/proximity");
  await openCameraAim(app, {
    distanceKm: 60,
    storage: buildStoredLocation({ ageMin: 90 }),
  });
  await app.captureScreen("Can't check for lightning near you");
});

test("aim-no-location", async ({ app }) => {
  await openCameraAim(app, {
    storage: { ...WITHOUT_LOCATION, "nearbolt.places": {} },
  });
  await app.captureScreen("Your location is needed");
});

test("sprites-list", async ({ app }) => {
  await openCandidates(app);
  await app.captureScreen(/Tilt \d+°/);
});

test("sprites-loading", async ({ app }) => {
  await app.stallApi("/strikes");
  await openCandidates(app);
  await app.captureScreen("Searching distant storms");
});

test("sprites-none", async ({ app }) => {
  await openCandidates(app, IN_DENVER);
  await app.captureScreen("No sprite candidates");
});

test("sprites-offline", async ({ app }) => {
  await app.failApi();
  await openCandidates(app);
  await app.captureScreen("Can't search right now");
});

test("sprites-feed-delayed-497-ka", async ({ app }) => {
  await app.patchApi("/strikes", (body) => ({
    ...body,
    strikes: [
      buildStrike({ peakCurrentKA: 497, ageMin: 48 }),
      buildStrike({ distanceKm: 480, ageMin: 12 }),
    ],
    feed: { ...body.feed, status: "delayed" },
  }));
  await openCandidates(app, IN_DENVER);
  await app.captureScreen("Recent strikes may be missing");
});

test("sprites-outside-coverage", async ({ app }) => {
  await openCandidates(app, { "nearbolt-dev.location": { position: PARIS } });
  await app.captureScreen("can't search it");
});

test("sprites-no-location", async ({ app }) => {
  await openCandidates(app, WITHOUT_LOCATION);
  await app.captureScreen("Your location is needed");
});
