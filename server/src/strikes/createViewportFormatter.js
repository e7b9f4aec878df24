import { LRUCache } from "lru-cache";
import serializeStrike from "./serializeStrike.js";

// About 20 MB.
const MAX_CACHED_STRIKE_COUNT = 100_000;

/**
 * Returns a function that formats a viewport as the JSON of the API's
 * ViewportStrikes. Many clients load the same strikes, and encoding them would
 * be most of each response's cost, so the JSON of each strike is cached.
 */
export default function createViewportFormatter() {
  const jsonBySequence = new LRUCache({ max: MAX_CACHED_STRIKE_COUNT });

  function formatStrike(strike) {
    const cachedJson = jsonBySequence.get(strike.sequence);
    if (cachedJson) return cachedJson;
    const json = JSON.stringify(serializeStrike(strike));
    jsonBySequence.set(strike.sequence, json);
    return json;
  }

  return function formatViewport({ strikes, ...otherFields }) {
    const otherMembers = JSON.stringify(otherFields).slice(1, -1);
    return `{"strikes":[${strikes.map(formatStrike).join(",")}],${otherMembers}}`;
  };
}
