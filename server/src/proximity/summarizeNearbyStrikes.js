import { getCosine } from "../geo/circle.js";
import { RECENT_WINDOW_MS } from "../strikes/constants.js";
import { MINUTE_MS } from "../time/durations.js";

const BUCKET_DURATION_MS = 5 * MINUTE_MS;
const BUCKET_COUNT = RECENT_WINDOW_MS / BUCKET_DURATION_MS;

function summarizeBucket(cells, circle, startMs, endMs) {
  let strikeCount = 0;
  let closestStrike = null;
  let maxCosine = -Infinity;
  for (const cell of cells) {
    const endIndex = cell.findLowerBound(endMs);
    for (let index = cell.findLowerBound(startMs); index < endIndex; index++) {
      const cosine = getCosine(circle, cell.getUnitVector(index));
      if (cosine < circle.minCosine) continue;
      strikeCount++;
      if (cosine > maxCosine) {
        maxCosine = cosine;
        closestStrike = cell.getStrike(index);
      }
    }
  }
  return { startMs, strikeCount, closestStrike, maxCosine };
}

/** Counts the strikes of `cells` inside `circle` in 5-minute buckets, and finds the closest of each. */
export default function summarizeNearbyStrikes(cells, circle, windowStartMs) {
  return Array.from({ length: BUCKET_COUNT }, (_, index) => {
    const startMs = windowStartMs + index * BUCKET_DURATION_MS;
    // The last bucket includes strikes that are dated slightly in the future.
    const isLast = index === BUCKET_COUNT - 1;
    const endMs = isLast ? Infinity : startMs + BUCKET_DURATION_MS;
    return summarizeBucket(cells, circle, startMs, endMs);
  });
}
