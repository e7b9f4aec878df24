import { MINUTE_MS, SECOND_MS } from "./durations.js";

const MINUTE_PREFIX_LENGTH = "YYYY-MM-DDTHH:mm:".length;

// Date#toISOString would be most of the cost of a /strikes response, in which
// consecutive strikes usually share their minute.
let cachedMinuteMs = null;
let cachedPrefix = "";

/** Returns `timeMs` as ISO 8601 in UTC, or null for null. */
export default function formatTimestamp(timeMs) {
  if (timeMs === null) return null;
  const minuteMs = Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
  if (minuteMs !== cachedMinuteMs) {
    cachedPrefix = new Date(minuteMs)
      .toISOString()
      .slice(0, MINUTE_PREFIX_LENGTH);
    cachedMinuteMs = minuteMs;
  }
  const offsetMs = Math.floor(timeMs - minuteMs);
  const seconds = String(Math.floor(offsetMs / SECOND_MS)).padStart(2, "0");
  const milliseconds = String(offsetMs % SECOND_MS).padStart(3, "0");
  return `${cachedPrefix}${seconds}.${milliseconds}Z`;
}
