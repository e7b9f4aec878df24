import { MINUTE_MS } from "~/lib/time/durations";

export const BUCKET_DURATION_MS = 5 * MINUTE_MS;
const MIN_BUCKET_COUNT = 3;
// Comparing the ends of the whole hour would hide a storm that has turned back.
const MAX_BUCKET_COUNT = 4;

/**
 * Compares the first and last of the most recent buckets with strikes. Returns
 * null when too few buckets have any.
 */
export default function getObservedTrend(trendBuckets) {
  const buckets = trendBuckets
    .filter((bucket) => bucket.strikeCount > 0)
    .slice(-MAX_BUCKET_COUNT);
  if (buckets.length < MIN_BUCKET_COUNT) return null;

  const first = buckets[0];
  const last = buckets.at(-1);
  return {
    fromKm: first.closestDistanceKm,
    toKm: last.closestDistanceKm,
    durationMin: (Date.parse(last.start) - Date.parse(first.start)) / MINUTE_MS,
    endMs: Date.parse(last.start) + BUCKET_DURATION_MS,
  };
}
