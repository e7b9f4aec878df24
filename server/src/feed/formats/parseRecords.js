import { setImmediate } from "node:timers/promises";

import FeedError from "../FeedError.js";

const RECORDS_PER_EVENT_LOOP_TURN = 1000;

/**
 * Applies `parseRecord` to each of `records`. An invalid record is counted and
 * skipped; `rejectionReason` is the error message of the first one.
 */
export default async function parseRecords(records, parseRecord) {
  const strikes = [];
  let rejectedCount = 0;
  let rejectionReason;

  for (const record of records) {
    try {
      strikes.push(parseRecord(record));
    } catch (error) {
      if (!(error instanceof FeedError)) throw error;
      rejectedCount += 1;
      rejectionReason ??= error.message;
    }
    if ((strikes.length + rejectedCount) % RECORDS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
  }
  return { strikes, rejectedCount, rejectionReason };
}
