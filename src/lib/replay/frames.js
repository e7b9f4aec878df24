import { AGE_BANDS } from "~/lib/symbols/ageBands";
import { MINUTE_MS } from "~/lib/time/durations";

/** A native map drops frames when its markers change more often than this. */
export const FRAME_INTERVAL_MS = 250;

const MAX_STRIKE_AGE_MS = AGE_BANDS.at(-1).toMin * MINUTE_MS;

/** Counts the `strikes` (oldest first) up to and including `timeMs`. */
export function countStrikesUntil(strikes, timeMs) {
  let lowIndex = 0;
  let highIndex = strikes.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (strikes[middleIndex].timeMs <= timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the `strikes` (oldest first) that the live map held at `timeMs`. */
export function getFrameStrikes(strikes, timeMs) {
  return strikes.slice(
    countStrikesUntil(strikes, timeMs - MAX_STRIKE_AGE_MS),
    countStrikesUntil(strikes, timeMs),
  );
}
