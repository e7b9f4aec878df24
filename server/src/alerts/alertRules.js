import { MINUTE_MS } from "../time/durations.js";

export const SUPPRESSION_MS = 15 * MINUTE_MS;
export const QUIET_PERIOD_MS = 30 * MINUTE_MS;
export const MAX_ALL_CLEAR_DELAY_MS = 15 * MINUTE_MS;
export const MAX_RADIUS_KM = 50;

/** Returns the earliest time of a strike that can still make a place active. */
export function getActivationCutoffMs(nowMs) {
  return nowMs - QUIET_PERIOD_MS + 1;
}

/**
 * Returns the end of the 30 minutes of unbroken coverage that must follow
 * `lastStrikeMs`, and whether `coverageInterval`, the latest, has reached it.
 * The countdown and the all-clear both use it.
 */
export function getQuietPeriod(lastStrikeMs, coverageInterval) {
  if (coverageInterval === null) {
    return { endMs: lastStrikeMs + QUIET_PERIOD_MS, isComplete: false };
  }
  const endMs =
    Math.max(lastStrikeMs, coverageInterval.startMs) + QUIET_PERIOD_MS;
  return { endMs, isComplete: coverageInterval.endMs >= endMs };
}
