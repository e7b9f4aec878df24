import { MINUTE_MS, SECOND_MS } from "../src/time/durations.js";

// Just beyond the tolerance after which a feed is reported as delayed.
const INITIAL_DELAY_MS = 2 * MINUTE_MS + SECOND_MS;

/** Stops and restarts `feedSource`. An interrupted feed is delayed at once. */
export default function createFeedInterrupter({ feedSource, services }) {
  const { config, clock, database, ingestTarget } = services;
  let isInterrupted = false;

  function truncateCoverage() {
    const endMs = clock.now() - config.feed.latencyMs - INITIAL_DELAY_MS;
    const coverage = ingestTarget.getLatestCoverage();
    if (!coverage || coverage.endMs <= endMs) return;
    database
      .prepare("DELETE FROM coverage_intervals WHERE end_ms > ?")
      .run(endMs);
    ingestTarget.addCoverage(Math.min(coverage.startMs, endMs), endMs);
  }

  return {
    getState: () => ({ isInterrupted }),

    async setInterrupted(value) {
      if (value === isInterrupted) return;
      isInterrupted = value;
      if (isInterrupted) {
        await feedSource.stop();
        truncateCoverage();
      } else {
        await feedSource.start(ingestTarget);
      }
    },
  };
}
