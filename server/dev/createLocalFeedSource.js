import createJob from "../src/jobs/createJob.js";
import { SECOND_MS } from "../src/time/durations.js";

/**
 * A feed source over `getStrikes(timeRange)`. It continues from the end of the
 * stored coverage, or from `earliestMs`, so neither a restart nor an
 * interruption leaves a gap.
 */
export default function createLocalFeedSource({
  getStrikes,
  earliestMs,
  clock,
  logger,
}) {
  let job;

  async function ingestUntilNow(ingestTarget) {
    const coveredUntilMs = ingestTarget.getLatestCoverage()?.endMs ?? 0;
    const startMs = Math.max(coveredUntilMs, earliestMs);
    const endMs = clock.now();
    await ingestTarget.storeStrikes(getStrikes({ startMs, endMs }));
    ingestTarget.addCoverage(startMs, endMs);
  }

  return {
    ingestUntilNow,

    /** Resolves once the coverage has reached the present. */
    async start(ingestTarget) {
      job = createJob({
        name: "Local feed",
        intervalMs: SECOND_MS,
        logger,
        run: () => ingestUntilNow(ingestTarget),
      });
      job.start();
      await job.requestRun();
    },

    async stop() {
      await job?.stop();
    },
  };
}
