import { MINUTE_MS } from "~/lib/time/durations";

const MIN_DURATION_MS = 3 * MINUTE_MS;

/** @typedef {{startMs: number, endMs: number, durationMs: number}} Timeline */

/**
 * Returns the period that a replay of `storm` covers. A short storm is extended
 * at its start, because the time after its end may hold newer strikes.
 *
 * @returns {Timeline}
 */
export default function getTimeline(storm) {
  const endMs = Date.parse(storm.end);
  const durationMs = Math.max(endMs - Date.parse(storm.start), MIN_DURATION_MS);
  return { startMs: endMs - durationMs, endMs, durationMs };
}
