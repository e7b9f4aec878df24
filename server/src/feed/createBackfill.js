import { STRIKE_RETENTION_MS } from "../strikes/constants.js";
import { HOUR_MS, MINUTE_MS } from "../time/durations.js";
import ingestTimeRange from "./ingestTimeRange.js";

const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

async function fillNewestGapHour(context) {
  const { clock, ingestTarget } = context;
  const gap = ingestTarget.findNewestGap(clock.now() - STRIKE_RETENTION_MS);
  if (!gap) return;

  const startMs = Math.max(gap.startMs, gap.endMs - HOUR_MS);
  await ingestTimeRange(context, { startMs, endMs: gap.endMs });
  ingestTarget.addCoverage(startMs, gap.endMs);
}

/**
 * Fills the coverage gaps of the last 7 days, newest first, one hour per step.
 * Failed steps back off, because they spend the live poll's request quota.
 */
export default function createBackfill(context) {
  const { config, clock, logger, signal } = context;
  let pendingStep = null;
  let failureCount = 0;
  let nextAttemptAtMs = 0;

  async function runStep() {
    try {
      await fillNewestGapHour(context);
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      failureCount += 1;
      const delayMs = config.pollIntervalMs * 2 ** failureCount;
      nextAttemptAtMs = clock.now() + Math.min(delayMs, MAX_RETRY_DELAY_MS);
      logger.warn({ reason: error.message }, "Feed backfill failed");
    }
  }

  return {
    /** Starts a step in the background, unless one is running or backing off. */
    startStep() {
      if (pendingStep || clock.now() < nextAttemptAtMs) return;
      pendingStep = runStep().finally(() => (pendingStep = null));
    },

    async waitUntilIdle() {
      await pendingStep;
    },
  };
}
