import { MINUTE_MS } from "~/lib/time/durations";

/**
 * How current a polled response is. Only "live" data may reassure.
 * @typedef {"loading" | "live" | "delayed" | "offline"} DataStatus
 */

/**
 * What the app may say about a place's circle.
 * @typedef {(
 *   | {kind: "countdown", remainingMs: number}
 *   | {kind: "confirming"}
 *   | {kind: "waiting"}
 *   | {kind: "partlyCovered"}
 *   | {kind: "quiet", sinceMs: number, untilMs: number}
 *   | {kind: "uncovered" | "loading" | "delayed" | "offline"}
 * ) & {hasLightning: boolean}} LightningStatus
 */

function getActiveStatus(proximity, dataStatus, nowMs) {
  if (dataStatus !== "live") return { kind: "waiting" };
  if (!proximity.isCovered) return { kind: "partlyCovered" };

  const remainingMs = Date.parse(proximity.quietAt) - nowMs;
  return remainingMs > 0
    ? { kind: "countdown", remainingMs }
    : { kind: "confirming" };
}

function getInactiveStatus(proximity, dataStatus) {
  if (dataStatus !== "live") return { kind: dataStatus };
  if (!proximity) return { kind: "loading" };
  if (!proximity.isCovered) return { kind: "uncovered" };

  const { feed, lastStrikeAt, trendBuckets } = proximity;
  const untilMs = Date.parse(feed.coveredUntil);
  const sinceMs = Math.max(
    Date.parse(feed.coveredSince),
    Date.parse(trendBuckets[0].start),
    lastStrikeAt ? Date.parse(lastStrikeAt) : 0,
  );
  // A feed that resumed seconds ago has not covered a period worth naming.
  return untilMs - sinceMs < MINUTE_MS
    ? { kind: "delayed" }
    : { kind: "quiet", sinceMs, untilMs };
}

/**
 * The one rule behind every status text. "quiet" and "countdown" require live
 * data that covers the whole circle.
 *
 * @param {import("~/network/proximity").Proximity | undefined} proximity
 * @param {DataStatus} dataStatus
 * @returns {LightningStatus}
 */
export default function getLightningStatus(proximity, dataStatus, nowMs) {
  const hasLightning = Boolean(proximity?.quietAt);
  const status = hasLightning
    ? getActiveStatus(proximity, dataStatus, nowMs)
    : getInactiveStatus(proximity, dataStatus);
  return { ...status, hasLightning };
}
