import { formatISO } from "date-fns/formatISO";

import { MINUTE_MS } from "~/lib/time/durations";

const STORM_GAP_MS = 30 * MINUTE_MS;
const MIN_MAJOR_STRIKE_COUNT = 5;

const getLocalDate = (time) => formatISO(time, { representation: "date" });

/** A storm lasts until 30 minutes have passed without a strike. */
export function isStormOngoing(storm, nowMs) {
  return nowMs - Date.parse(storm.end) < STORM_GAP_MS;
}

/** `date` is "yyyy-MM-dd". A storm that spans midnight is on both dates. */
export function isStormOnDate(storm, date) {
  return getLocalDate(storm.start) <= date && date <= getLocalDate(storm.end);
}

/**
 * Separates the storms of a few strikes, which can outnumber the others. An
 * ongoing storm is always major, because it may have only just started.
 */
export function partitionStorms(storms, nowMs) {
  const isMajor = (storm) =>
    storm.count >= MIN_MAJOR_STRIKE_COUNT || isStormOngoing(storm, nowMs);
  return {
    major: storms.filter(isMajor),
    minor: storms.filter((storm) => !isMajor(storm)),
  };
}
