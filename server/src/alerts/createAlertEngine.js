import createJob from "../jobs/createJob.js";
import createTimeSlicer from "../jobs/createTimeSlicer.js";
import { SECOND_MS } from "../time/durations.js";
import createAllClearSweeper from "./createAllClearSweeper.js";
import createStrikeAlerter from "./createStrikeAlerter.js";

const MAX_BATCH_STRIKE_COUNT = 20_000;

/** Creates the job that matches stored strikes and, once it has caught up, sweeps for all-clears. */
export default function createAlertEngine(services) {
  const { zoneRepository, recentStrikes, outboxDispatcher, logger } = services;
  const alerter = createStrikeAlerter(services);
  const sweeper = createAllClearSweeper(services);
  const pendingStrikes = recentStrikes.findAfterSequence(
    zoneRepository.getMatcherCursor(),
  );

  async function matchPendingStrikes(timeSlicer) {
    const batch = pendingStrikes.slice(0, MAX_BATCH_STRIKE_COUNT);
    await alerter.alertZones(batch, timeSlicer);
    pendingStrikes.splice(0, batch.length);
  }

  async function processPendingWork(signal) {
    const timeSlicer = createTimeSlicer(signal);
    while (!signal.aborted) {
      if (pendingStrikes.length > 0) await matchPendingStrikes(timeSlicer);
      else if (!sweeper.sweepBatch()) return;
      outboxDispatcher.requestRun();
      await timeSlicer.yieldIfDue();
    }
  }

  return {
    ...createJob({
      name: "Alert engine",
      intervalMs: SECOND_MS,
      logger,
      run: processPendingWork,
    }),

    /** Queues newly stored strikes, in ingest order, for the next run. */
    enqueueStrikes(storedStrikes) {
      pendingStrikes.push(...storedStrikes);
    },
  };
}
