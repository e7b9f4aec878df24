import { MINUTE_MS } from "~/lib/time/durations";

// One period of the background task, plus the feed's latency.
const MAX_DATA_AGE_MS = 20 * MINUTE_MS;

/**
 * Returns the phone time from which the data of `model` is stale, or 0 when it
 * has no live data.
 * @param {import("./types").WidgetModel | null} model
 */
export default function getStaleTimeMs(model) {
  const feed = model?.proximity?.feed;
  if (feed?.status !== "live") return 0;
  return Date.parse(feed.coveredUntil) + MAX_DATA_AGE_MS - model.clockOffsetMs;
}
