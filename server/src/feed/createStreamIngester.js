import FeedError from "./FeedError.js";
import parseUalfRecord from "./formats/parseUalfRecord.js";

// Any other text could be an error message, which must not count as coverage.
const KEEP_ALIVE_PATTERN = /^\s*$|keep[\s_-]?alive|heartbeat/i;

/**
 * Stores the lines of one UALF connection and tracks its coverage interval.
 * The interval opens with the connection. A rejected record closes it, since
 * that record may have been a strike, and the next valid record opens another.
 */
export default function createStreamIngester({ config, clock, ingestTarget }) {
  let coverageStartMs = clock.now();

  function closeCoverage(error) {
    if (coverageStartMs !== null) ingestTarget.recordFeedError(error);
    coverageStartMs = null;
  }

  function parseLines(lines, receivedAtMs) {
    const strikes = [];
    for (const line of lines) {
      if (KEEP_ALIVE_PATTERN.test(line)) continue;
      try {
        strikes.push(parseUalfRecord(line));
        coverageStartMs ??= receivedAtMs;
      } catch (error) {
        ingestTarget.recordRejected(1);
        closeCoverage(error);
      }
    }
    return strikes;
  }

  function extendCoverage(strikes, receivedAtMs) {
    // A stream that is working through a backlog has only reached the time of
    // its latest record.
    const streamTimeMs = strikes.at(-1)?.timeMs ?? receivedAtMs;
    const endMs = Math.min(streamTimeMs, receivedAtMs - config.latencyMs);
    ingestTarget.addCoverage(coverageStartMs, Math.max(coverageStartMs, endMs));
    ingestTarget.recordFeedSuccess();
  }

  return {
    async ingestLines(lines) {
      const receivedAtMs = clock.now();
      const strikes = parseLines(lines, receivedAtMs);
      const { rejectedCount } = await ingestTarget.storeStrikes(strikes);
      if (rejectedCount > 0) {
        closeCoverage(
          new FeedError(
            `Feed sent ${rejectedCount} strikes with a future time`,
          ),
        );
      }
      if (coverageStartMs !== null) extendCoverage(strikes, receivedAtMs);
    },
  };
}
