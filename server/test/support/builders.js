import { randomUUID } from "node:crypto";
import getDestination from "../../src/geo/getDestination.js";
import { MINUTE_MS } from "../../src/time/durations.js";

export const TAMPA = { lat: 27.95, lon: -82.46 };
export const DEVICE_SECRET = "a".repeat(64);
/** 2:00 PM in Tampa. */
export const START_MS = Date.parse("2025-06-01T18:00:00Z");

/** Returns the time `minute` minutes after a test server's default start. */
export function getMinuteMs(minute) {
  return START_MS + minute * MINUTE_MS;
}

export function getMinuteTimestamp(minute) {
  return new Date(getMinuteMs(minute)).toISOString();
}

/** Builds a strike `distanceKm` from `origin`. Without `timeMs`, the test server dates it when it is ingested. */
export function buildStrike({
  origin = TAMPA,
  distanceKm = 8,
  bearingDeg = 45,
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    ...getDestination(origin, distanceKm, bearingDeg),
    type: "ground",
    polarity: "neg",
    peakCurrentKA: 20,
    source: "feed",
    ...overrides,
  };
}

export function buildPlace(overrides) {
  return {
    id: randomUUID(),
    kind: "saved",
    name: "Marina",
    ...TAMPA,
    radiusValue: 10,
    unit: "km",
    alertsOn: true,
    lastLocationAt: null,
    ...overrides,
  };
}

export function buildDevice(overrides) {
  return {
    deviceId: randomUUID(),
    pushToken: `token-${randomUUID()}`,
    platform: "ios",
    timeZone: "America/New_York",
    locale: "en-US",
    tier: "free",
    alertsOn: true,
    allClearOn: false,
    places: [buildPlace()],
    ...overrides,
  };
}

/** Builds a Pro device with the all-clear on. */
export function buildProDevice(overrides) {
  return buildDevice({ tier: "pro", allClearOn: true, ...overrides });
}
