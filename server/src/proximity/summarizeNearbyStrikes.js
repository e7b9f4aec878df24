import { getCosine } from "../geo/circle.js";
import { RECENT_WINDOW_MS } from "../strikes/constants.js";
import { MINUTE_MS } from "../time/durations.js";

const BUCKET_DURATION_MS = 5 * MINUTE_MS;
const BUCKET_COUNT = RECENT_WINDOW_MS / BUCKET_DURATION_MS;

/** Counts `strikes` in 5-minute buckets from `startMs`, and finds the closest to `center` in each. */
export default function summarizeNearbyStrikes(strikes, center, startMs) {
  const buckets = Array.from({ length: BUCKET_COUNT }, (_, index) => ({
    startMs: startMs + index * BUCKET_DURATION_MS,
    strikeCount: 0,
    closestStrike: null,
    maxCosine: -Infinity,
  }));
  for (const strike of strikes) {
    const index = Math.floor((strike.timeMs - startMs) / BUCKET_DURATION_MS);
    // A strike can be dated up to a minute after the last bucket's end.
    const bucket = buckets[Math.min(index, BUCKET_COUNT - 1)];
    const cosine = getCosine(center, strike);
    bucket.strikeCount++;
    if (cosine > bucket.maxCosine) {
      bucket.maxCosine = cosine;
      bucket.closestStrike = strike;
    }
  }
  return buckets;
}
