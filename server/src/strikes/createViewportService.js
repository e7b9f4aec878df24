import { hash, randomUUID } from "node:crypto";
import { MINUTE_MS } from "../time/durations.js";
import { MAX_RESPONSE_STRIKE_COUNT } from "./constants.js";
import sampleStrikes from "./sampleStrikes.js";
import serializeStrike from "./serializeStrike.js";

const CURSOR_SCOPE_LENGTH = 16;
const CURSOR_PATTERN = /^(?<scope>\w+)-(?<sequence>\d+)$/;

/** Returns the ingest sequence in `cursor`, or null if it was not issued for `scope`. */
function parseCursor(cursor, scope) {
  const groups = cursor?.match(CURSOR_PATTERN)?.groups;
  return groups?.scope === scope ? Number(groups.sequence) : null;
}

export default function createViewportService({
  recentStrikes,
  coverage,
  clock,
}) {
  const instanceId = randomUUID();

  function selectStrikes(strikes, { bbox, sinceMin, cursor }) {
    if (strikes.length > MAX_RESPONSE_STRIKE_COUNT) {
      return {
        strikes: sampleStrikes(strikes, bbox),
        isSampled: true,
        isIncremental: false,
        cursor: null,
      };
    }
    const scope = hash("sha256", `${instanceId} ${bbox} ${sinceMin}`).slice(
      0,
      CURSOR_SCOPE_LENGTH,
    );
    const sequence = parseCursor(cursor, scope);
    const isIncremental = sequence !== null;
    return {
      strikes: isIncremental
        ? strikes.filter((strike) => strike.sequence > sequence)
        : strikes,
      isSampled: false,
      isIncremental,
      cursor: `${scope}-${recentStrikes.getLatestSequence()}`,
    };
  }

  return {
    /** Returns the API's ViewportStrikes for `{ bbox, sinceMin, cursor }`. */
    getViewportStrikes(query) {
      const sinceMs = clock.now() - query.sinceMin * MINUTE_MS;
      const strikes = recentStrikes.findInBbox(query.bbox, sinceMs);
      const selection = selectStrikes(strikes, query);
      return {
        ...selection,
        strikes: selection.strikes.map(serializeStrike),
        totalCount: strikes.length,
        feed: coverage.getFeedStatus(),
      };
    },
  };
}
