import createTimeSlicer from "../jobs/createTimeSlicer.js";
import splitIntoChunks from "../jobs/splitIntoChunks.js";
import { STRIKE_RETENTION_MS } from "../strikes/constants.js";
import { MINUTE_MS } from "../time/durations.js";

const MAX_FUTURE_OFFSET_MS = MINUTE_MS;
const STRIKES_PER_TRANSACTION = 500;

/** Creates the interface through which a feed source delivers strikes and coverage. */
export default function createIngestTarget({
  database,
  strikeRepository,
  recentStrikes,
  coverage,
  alertEngine,
  metrics,
  clock,
  logger,
}) {
  let hasFeedError = false;

  function storeChunk(strikes) {
    const storedStrikes = database.runTransaction(() =>
      strikeRepository.insertStrikes(strikes),
    );
    recentStrikes.addStrikes(storedStrikes);
    metrics.storedStrikes.inc(storedStrikes.length);
    return storedStrikes.length;
  }

  return {
    /**
     * Stores the new `strikes` and starts matching them. Duplicates and expired
     * strikes are dropped; only future ones count as rejected. Rejects if a write fails.
     */
    async storeStrikes(strikes) {
      const nowMs = clock.now();
      const validStrikes = strikes.filter(
        ({ timeMs }) => timeMs <= nowMs + MAX_FUTURE_OFFSET_MS,
      );
      const retainedStrikes = validStrikes.filter(
        ({ timeMs }) => timeMs >= nowMs - STRIKE_RETENTION_MS,
      );
      const rejectedCount = strikes.length - validStrikes.length;
      metrics.rejectedRecords.inc(rejectedCount);

      const timeSlicer = createTimeSlicer();
      let storedCount = 0;
      for (const chunk of splitIntoChunks(
        retainedStrikes,
        STRIKES_PER_TRANSACTION,
      )) {
        await timeSlicer.yieldIfDue();
        storedCount += storeChunk(chunk);
      }
      alertEngine.requestRun();
      return { storedCount, rejectedCount };
    },

    /** Declares that every strike of the period is stored. */
    addCoverage(startMs, endMs) {
      coverage.addInterval(startMs, endMs);
      alertEngine.requestRun();
    },

    getLatestCoverage: coverage.getLatestInterval,
    findNewestGap: coverage.findNewestGap,
    recordRejected: (count) => metrics.rejectedRecords.inc(count),

    recordFeedError(error) {
      hasFeedError = true;
      metrics.feedErrors.inc();
      logger.warn({ reason: error.message }, "Feed failed");
    },

    recordFeedSuccess() {
      hasFeedError = false;
    },

    getStatus() {
      if (hasFeedError) return "failing";
      if (coverage.getLatestInterval() === null) return "starting";
      return coverage.isLive() ? "ok" : "failing";
    },
  };
}
