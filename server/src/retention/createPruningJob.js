import { setTimeout } from "node:timers/promises";
import { EVENT_RETENTION_MS } from "../alerts/createAlertLog.js";
import createJob from "../jobs/createJob.js";
import { STRIKE_RETENTION_MS } from "../strikes/constants.js";
import { DAY_MS, MINUTE_MS } from "../time/durations.js";

const INACTIVE_DEVICE_RETENTION_MS = 180 * DAY_MS;
const ROWS_PER_TRANSACTION = 200;
// Deleting at full speed saturates the disk, which stalls every other query.
const BATCH_PAUSE_MS = 25;

/** Creates the job that deletes expired rows, in transactions short enough not to delay alerts. */
export default function createPruningJob(services) {
  const { database, recentStrikes, clock, logger } = services;
  const policies = [
    [services.strikeRepository, STRIKE_RETENTION_MS],
    [services.coverageRepository, STRIKE_RETENTION_MS],
    [services.eventRepository, EVENT_RETENTION_MS],
    [services.deviceRepository, INACTIVE_DEVICE_RETENTION_MS],
  ];

  async function pruneExpiredRows(signal) {
    recentStrikes.evictExpired();
    for (const [repository, retentionMs] of policies) {
      const cutoffMs = clock.now() - retentionMs;
      const deleteBatch = () =>
        repository.deleteExpired(cutoffMs, ROWS_PER_TRANSACTION);
      while (database.runTransaction(deleteBatch) === ROWS_PER_TRANSACTION) {
        await setTimeout(BATCH_PAUSE_MS, null, { signal });
      }
    }
  }

  return createJob({
    name: "Pruning",
    intervalMs: MINUTE_MS,
    logger,
    run: pruneExpiredRows,
  });
}
