import { MINUTE_MS } from "../time/durations.js";

const STORM_GAP_MS = 30 * MINUTE_MS;

/**
 * Merges `{ startMs, endMs, count, peakKA }` summaries, each shorter than
 * STORM_GAP_MS, into storms of the same shape, oldest first.
 */
export default function groupIntoStorms(summaries) {
  const storms = [];
  const orderedSummaries = summaries.toSorted(
    (left, right) => left.startMs - right.startMs,
  );
  for (const summary of orderedSummaries) {
    const storm = storms.at(-1);
    if (storm && summary.startMs - storm.endMs < STORM_GAP_MS) {
      storm.endMs = Math.max(storm.endMs, summary.endMs);
      storm.count += summary.count;
      storm.peakKA = Math.max(storm.peakKA, summary.peakKA);
    } else {
      storms.push({ ...summary });
    }
  }
  return storms;
}
