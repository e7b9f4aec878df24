import { randomUUID } from "node:crypto";

import getDestination from "~/lib/geo/getDestination";
import { MINUTE_MS } from "~/lib/time/durations";

/** Every test starts on Friday 2 July 2027 at 3:42 PM in New York. */
export const NOW_MS = Date.parse("2027-07-02T19:42:00Z");
export const TAMPA = { lat: 27.95, lon: -82.46 };
export const DENVER = { lat: 39.74, lon: -104.99 };

/** Returns the ISO time `minutes` after the start of the test. */
export function getIsoTime(minutes = 0) {
  return new Date(NOW_MS + minutes * MINUTE_MS).toISOString();
}

export function buildStrike({
  origin = TAMPA,
  distanceKm = 8,
  bearingDeg = 45,
  ageMin = 1,
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    time: getIsoTime(-ageMin),
    timeMs: Date.parse(getIsoTime(-ageMin)),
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
    lat: 27.77,
    lon: -82.64,
    radiusValue: 6,
    unit: "mi",
    alertsOn: true,
    lastLocationAt: null,
    ...overrides,
  };
}

export function buildFeed(overrides) {
  return {
    status: "live",
    coveredSince: getIsoTime(-600),
    coveredUntil: getIsoTime(),
    ...overrides,
  };
}

/** Returns 12 buckets; `distancesKm` fills the newest ones, null for no strike. */
export function buildTrendBuckets(distancesKm = [], endMs = NOW_MS) {
  const emptyBuckets = Array(12 - distancesKm.length).fill(null);
  return [...emptyBuckets, ...distancesKm].map((closestDistanceKm, index) => ({
    start: new Date(endMs - (12 - index) * 5 * MINUTE_MS).toISOString(),
    strikeCount: closestDistanceKm === null ? 0 : 5,
    closestDistanceKm,
  }));
}

export function buildProximity(overrides) {
  return {
    closestStrike: null,
    recentClosestStrike: null,
    trendBuckets: buildTrendBuckets(),
    lastStrikeAt: null,
    quietAt: null,
    isCovered: true,
    feed: buildFeed(),
    ...overrides,
  };
}

export function buildEntitlement(overrides) {
  return {
    tier: "pro",
    productId: "pro.yearly",
    expiresAt: getIsoTime(365 * 24 * 60),
    lastVerifiedAt: getIsoTime(),
    ...overrides,
  };
}
