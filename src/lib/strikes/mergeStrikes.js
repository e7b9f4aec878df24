/**
 * Returns the distinct strikes of both lists from `sinceMs` on, oldest first.
 */
export default function mergeStrikes(loadedStrikes, newStrikes, sinceMs) {
  const newIds = new Set(newStrikes.map((strike) => strike.id));
  return loadedStrikes
    .filter((strike) => strike.timeMs >= sinceMs && !newIds.has(strike.id))
    .concat(newStrikes)
    .sort((a, b) => a.timeMs - b.timeMs);
}
