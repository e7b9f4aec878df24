import createJob from "../jobs/createJob.js";
import createTimeSlicer from "../jobs/createTimeSlicer.js";
import { SECOND_MS } from "../time/durations.js";
import createAllClearSweeper from "./createAllClearSweeper.js";
import createStrikeAlerter from "./createStrikeAlerter.js";

/** Creates the job that matches stored strikes and, once it has caught up, sweeps for all-clears. */
export default function createAlertEngine(services) {
  const { outboxDispatcher, logger } = services;
  const alerter = createStrikeAlerter(services);
  const sweeper = createAllClearSweeper(services);

  async function processPendingWork(signal) {
    const timeSlicer = createTimeSlicer(signal);
    while (!signal.aborted) {
      const range = alerter.findUnmatchedRange();
      if (range) await alerter.alertZones(range, timeSlicer);
      else if (!sweeper.sweepBatch()) return;
      outboxDispatcher.requestRun();
      await timeSlicer.yieldIfDue();
    }
  }

  return createJob({
    name: "Alert engine",
    intervalMs: SECOND_MS,
    logger,
    run: processPendingWork,
  });
}
