/**
 * A failure of the feed: its connection, its response or one of its records.
 * The message is safe to log: it never contains the feed URL or credentials.
 */
export default class FeedError extends Error {
  name = "FeedError";
}
