import createBackfill from "./createBackfill.js";
import pollFeed from "./pollFeed.js";
import waitUnlessAborted from "./waitUnlessAborted.js";

/** Polls an HTTP feed and backfills its gaps until `context.signal` aborts. */
export default async function runHttpFeed(context) {
  const { config, ingestTarget, signal } = context;
  const backfill = createBackfill(context);

  while (!signal.aborted) {
    try {
      await pollFeed(context);
      ingestTarget.recordFeedSuccess();
      backfill.startStep();
    } catch (error) {
      if (!signal.aborted) ingestTarget.recordFeedError(error);
    }
    await waitUnlessAborted(config.pollIntervalMs, signal);
  }
  await backfill.waitUntilIdle();
}
