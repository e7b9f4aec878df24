import getBearingDeg from "~/lib/geo/getBearingDeg";
import getDistanceKm from "~/lib/geo/getDistanceKm";
import { getPlaceCircle } from "~/lib/places/circle";
import { MINUTE_MS } from "~/lib/time/durations";
import containsPoint from "~/lib/viewport/containsPoint";

import { buildFeed, buildProximity, buildTrendBuckets } from "./builders";

const formatIso = (timeMs) => new Date(timeMs).toISOString();
const getNowMs = (api) => Date.now() + api.clockOffsetMs;

function getFeed(api) {
  return buildFeed({ coveredUntil: formatIso(getNowMs(api)), ...api.feed });
}

function getRecentStrikes(api, minutes) {
  const sinceMs = getNowMs(api) - minutes * MINUTE_MS;
  return api.strikes.filter((strike) => strike.timeMs >= sinceMs);
}

function getNearbyStrikes(api, point, minutes) {
  return getRecentStrikes(api, minutes)
    .map((strike) => ({
      ...strike,
      ...api.streetContext,
      distanceKm: getDistanceKm(point, strike),
      bearingDeg: getBearingDeg(point, strike),
    }))
    .filter((strike) => strike.distanceKm <= 100)
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

export function buildTimeResponse(api) {
  return { time: formatIso(getNowMs(api)) };
}

export function buildStrikesResponse(api, { bbox, sinceMin, cursor }) {
  const edges = bbox.split(",").map(Number);
  const strikes = getRecentStrikes(api, sinceMin).filter((strike) =>
    containsPoint(edges, strike),
  );
  const unsentStrikes = new Set(api.strikes.slice(Number(cursor)));
  return {
    strikes: strikes.filter((strike) => unsentStrikes.has(strike)),
    totalCount: strikes.length,
    isSampled: false,
    isIncremental: cursor !== null,
    cursor: String(api.strikes.length),
    feed: getFeed(api),
  };
}

export function buildProximityResponse(api, circle) {
  const strikes = getNearbyStrikes(api, circle, 60);
  const lastStrikeMs = strikes
    .filter((strike) => strike.distanceKm <= circle.radiusKm)
    .reduce((latestMs, strike) => Math.max(latestMs, strike.timeMs), 0);
  const quietAtMs = lastStrikeMs + 30 * MINUTE_MS;

  return buildProximity({
    closestStrike: strikes[0] ?? null,
    recentClosestStrike: getNearbyStrikes(api, circle, 10)[0] ?? null,
    trendBuckets: buildTrendBuckets([], getNowMs(api)),
    lastStrikeAt: lastStrikeMs ? formatIso(lastStrikeMs) : null,
    quietAt: quietAtMs > getNowMs(api) ? formatIso(quietAtMs) : null,
    feed: getFeed(api),
    ...api.proximity,
  });
}

export function buildDeviceResponse(api) {
  const { pushToken, places, ...device } = api.device;
  return {
    ...device,
    createdAt: formatIso(getNowMs(api)),
    pushStatus: pushToken ? api.pushStatus : "noToken",
    feed: getFeed(api),
    places: places.map((place) => ({
      ...place,
      alertState: "quiet",
      lastStrikeAt: null,
      locality: api.streetContext.locality,
      proximity: buildProximityResponse(api, getPlaceCircle(place)),
    })),
  };
}
