/** Returns `timeMs` as ISO 8601 in UTC, or null for null. */
export default function formatTimestamp(timeMs) {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}
