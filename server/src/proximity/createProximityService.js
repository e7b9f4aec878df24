import { getQuietPeriod, QUIET_PERIOD_MS } from "../alerts/alertRules.js";
import { createCircle } from "../geo/circle.js";
import getBearingDeg from "../geo/getBearingDeg.js";
import getDistanceKm from "../geo/getDistanceKm.js";
import { RECENT_WINDOW_MS } from "../strikes/constants.js";
import serializeStrike from "../strikes/serializeStrike.js";
import { MINUTE_MS } from "../time/durations.js";
import formatTimestamp from "../time/formatTimestamp.js";
import summarizeNearbyStrikes from "./summarizeNearbyStrikes.js";

const SEARCH_RADIUS_KM = 100;
const RECENT_CLOSEST_WINDOW_MS = 10 * MINUTE_MS;

function serializeBucket({ startMs, strikeCount, closestStrike }, center) {
  return {
    start: formatTimestamp(startMs),
    strikeCount,
    closestDistanceKm: closestStrike && getDistanceKm(center, closestStrike),
  };
}

export default function createProximityService({
  recentStrikes,
  strikeRepository,
  coverage,
  streetContexts,
  clock,
}) {
  function describeClosestStrike(buckets, center) {
    const { closestStrike } = buckets.reduce((closest, bucket) =>
      bucket.maxCosine >= closest.maxCosine ? bucket : closest,
    );
    if (!closestStrike) return null;
    return {
      ...serializeStrike(closestStrike),
      ...streetContexts.getStreetContext(closestStrike),
      distanceKm: getDistanceKm(center, closestStrike),
      bearingDeg: getBearingDeg(center, closestStrike),
    };
  }

  function findLastStrikeMs(circle, windowStartMs) {
    const recentMs = recentStrikes.findLatestTimeMs(circle, windowStartMs);
    if (recentMs !== null) return recentMs;

    // An outage keeps a place active after its strikes have left the window:
    // only those before the last 30 minutes of unbroken coverage have cleared.
    const startMs =
      (coverage.findLatestEndMs(QUIET_PERIOD_MS) ?? 0) - QUIET_PERIOD_MS;
    if (startMs >= windowStartMs) return null;
    const summaries = strikeRepository.findSummaries(circle, {
      startMs,
      endMs: windowStartMs,
    });
    if (summaries.length === 0) return null;
    return Math.max(...summaries.map(({ endMs }) => endMs));
  }

  function getQuietAtMs(lastStrikeMs) {
    if (lastStrikeMs === null) return null;
    const { endMs, isComplete } = getQuietPeriod(
      lastStrikeMs,
      coverage.getLatestInterval(),
    );
    return isComplete ? null : endMs;
  }

  return {
    /** Returns the API's Proximity. */
    getProximity({ lat, lon, radiusKm }) {
      const nowMs = clock.now();
      const startMs = nowMs - RECENT_WINDOW_MS;
      const searchCircle = createCircle({
        lat,
        lon,
        radiusKm: SEARCH_RADIUS_KM,
      });
      const circle = createCircle({ lat, lon, radiusKm });
      const cells = recentStrikes.getCircleCells(searchCircle);
      const buckets = summarizeNearbyStrikes(cells, searchCircle, startMs);
      const recentBuckets = buckets.filter(
        (bucket) => bucket.startMs >= nowMs - RECENT_CLOSEST_WINDOW_MS,
      );
      const lastStrikeMs = findLastStrikeMs(circle, startMs);
      return {
        closestStrike: describeClosestStrike(buckets, circle),
        recentClosestStrike: describeClosestStrike(recentBuckets, circle),
        trendBuckets: buckets.map((bucket) => serializeBucket(bucket, circle)),
        lastStrikeAt: formatTimestamp(lastStrikeMs),
        quietAt: formatTimestamp(getQuietAtMs(lastStrikeMs)),
        isCovered: coverage.isCircleCovered(circle),
        feed: coverage.getFeedStatus(),
      };
    },
  };
}
