const BUCKET_COUNT = 44;

/**
 * Returns the strike counts of equal parts of `timeline`, oldest first.
 *
 * @param {import("./getTimeline").Timeline} timeline
 */
export default function buildRateHistogram(strikes, { startMs, durationMs }) {
  const counts = Array(BUCKET_COUNT).fill(0);
  for (const { timeMs } of strikes) {
    const index = Math.floor(((timeMs - startMs) / durationMs) * BUCKET_COUNT);
    counts[Math.min(index, BUCKET_COUNT - 1)] += 1;
  }
  return counts;
}
