import { isCircleInBbox } from "../geo/bbox.js";
import { STRIKE_RETENTION_MS } from "../strikes/constants.js";
import { MINUTE_MS } from "../time/durations.js";
import formatTimestamp from "../time/formatTimestamp.js";

const DELAY_TOLERANCE_MS = 2 * MINUTE_MS;

/** Knows where and when the absence of stored strikes means that none were detected. */
export default function createCoverageService({
  database,
  coverageRepository,
  config,
  clock,
}) {
  const { latencyMs, coverageBbox } = config.feed;
  let latestInterval = coverageRepository.findLatestInterval();

  /** Returns the time that the coverage of a live feed has reached at least. */
  function getLiveThresholdMs() {
    return clock.now() - latencyMs - DELAY_TOLERANCE_MS;
  }

  function isLive() {
    return (
      latestInterval !== null && latestInterval.endMs >= getLiveThresholdMs()
    );
  }

  return {
    isLive,
    getLatestInterval: () => latestInterval,
    findLatestEndMs: coverageRepository.findLatestEndMs,

    /** Adds the part of the period that is not in the future. */
    addInterval(startMs, endMs) {
      const interval = {
        startMs: Math.round(startMs),
        endMs: Math.round(Math.min(endMs, clock.now())),
      };
      if (interval.endMs < interval.startMs) return;
      database.runTransaction(() => coverageRepository.mergeInterval(interval));
      latestInterval = coverageRepository.findLatestInterval();
    },

    /** Returns the newest uncovered period between `sinceMs` and the latest interval, or null. */
    findNewestGap(sinceMs) {
      if (latestInterval === null || latestInterval.startMs <= sinceMs)
        return null;
      const previousInterval = coverageRepository.findLatestInterval(
        latestInterval.startMs - 1,
      );
      return {
        startMs: Math.max(sinceMs, previousInterval?.endMs ?? sinceMs),
        endMs: latestInterval.startMs,
      };
    },

    /** Returns true when the period is covered, as far as a live feed can have reported it. */
    isPeriodCovered({ startMs, endMs }) {
      if (startMs < clock.now() - STRIKE_RETENTION_MS) return false;
      const interval = coverageRepository.findLatestInterval(startMs);
      return (
        interval !== null &&
        interval.endMs >= Math.min(endMs, getLiveThresholdMs())
      );
    },

    isCircleCovered: (circle) =>
      isCircleInBbox(circle, circle.radiusKm, coverageBbox),

    /** Returns the API's FeedStatus. */
    getFeedStatus() {
      return {
        status: isLive() ? "live" : "delayed",
        coveredSince: formatTimestamp(latestInterval?.startMs ?? null),
        coveredUntil: formatTimestamp(latestInterval?.endMs ?? null),
      };
    },
  };
}
