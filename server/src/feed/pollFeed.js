import { MINUTE_MS } from "../time/durations.js";
import ingestTimeRange from "./ingestTimeRange.js";

// Strikes that the source publishes late fall inside the overlap.
const OVERLAP_MS = 10 * MINUTE_MS;
// After a long outage the last hour comes first; the backfill does the rest.
const MAX_LOOKBACK_MS = 60 * MINUTE_MS;

/** Ingests the most recent strikes once and extends the coverage. */
export default async function pollFeed(context) {
  const { config, clock, ingestTarget } = context;
  const nowMs = clock.now();
  const coveredUntilMs = ingestTarget.getLatestCoverage()?.endMs ?? 0;
  const startMs = Math.max(
    Math.min(coveredUntilMs, nowMs) - OVERLAP_MS,
    nowMs - MAX_LOOKBACK_MS,
  );

  await ingestTimeRange(context, { startMs, endMs: nowMs });

  ingestTarget.addCoverage(
    startMs,
    Math.max(startMs, nowMs - config.latencyMs),
  );
}
