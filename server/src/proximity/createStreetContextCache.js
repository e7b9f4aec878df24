import { LRUCache } from "lru-cache";

const MAX_ENTRY_COUNT = 20_000;
const EMPTY_CONTEXT = { street: null, locality: null };

/** Caches reverse geocoding, because many places share their closest strike. */
export default function createStreetContextCache({ gazetteer, logger }) {
  const cache = new LRUCache({
    max: MAX_ENTRY_COUNT,
    memoMethod: (_key, _staleValue, { context }) => gazetteer.reverse(context),
  });

  return {
    /** Returns `{ street, locality }`. Never throws: an alert must go out without a street too. */
    getStreetContext({ lat, lon }) {
      if (gazetteer.getStatus() !== "ready") return EMPTY_CONTEXT;
      try {
        return cache.memo(`${lat},${lon}`, { context: { lat, lon } });
      } catch (error) {
        logger.error({ err: error }, "Reverse geocoding failed");
        return EMPTY_CONTEXT;
      }
    },
  };
}
