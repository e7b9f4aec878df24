import FeedError from "./FeedError.js";
import fetchFeedText from "./fetchFeedText.js";
import parseFeed from "./parseFeed.js";

/**
 * Fetches and stores the strikes of `timeRange`. It resolves only if the
 * response accounts for the whole range, so that the caller may add coverage.
 * The valid strikes of an incomplete response are stored before it rejects.
 */
export default async function ingestTimeRange(context, timeRange) {
  const { config, ingestTarget, logger, signal } = context;
  const text = await fetchFeedText({ config, timeRange, signal });
  const { strikes, rejectedCount, rejectionReason, isTruncated } =
    await parseFeed(config.format, text);
  if (rejectedCount > 0) {
    ingestTarget.recordRejected(rejectedCount);
    logger.warn({ rejectedCount, rejectionReason }, "Feed records rejected");
  }

  const storeResult = await ingestTarget.storeStrikes(strikes);

  if (isTruncated && strikes.length > 0) {
    throw new FeedError("Feed response ends inside a record");
  }
  const recordCount = strikes.length + rejectedCount;
  if (recordCount > 0 && storeResult.rejectedCount === strikes.length) {
    throw new FeedError(
      `Feed response has no valid ${config.format} record among ${recordCount}`,
    );
  }
}
