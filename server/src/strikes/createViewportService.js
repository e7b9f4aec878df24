import { hash, randomUUID } from "node:crypto";
import { MINUTE_MS } from "../time/durations.js";
import { MAX_RESPONSE_STRIKE_COUNT } from "./constants.js";
import createStrikeSampler from "./createStrikeSampler.js";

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

  function getCursorScope(bbox, sinceMin) {
    const digest = hash("sha256", `${instanceId} ${bbox} ${sinceMin}`);
    return digest.slice(0, CURSOR_SCOPE_LENGTH);
  }

  function findStrikes(viewport, afterSequence) {
    const strikes = [];
    let totalCount = 0;
    recentStrikes.scanBbox(viewport, (cell, index) => {
      totalCount++;
      const isNew = cell.getSequence(index) > afterSequence;
      if (isNew && totalCount <= MAX_RESPONSE_STRIKE_COUNT)
        strikes.push(cell.getStrike(index));
    });
    return { strikes, totalCount };
  }

  function sampleStrikes(viewport) {
    const sampler = createStrikeSampler(viewport.bbox);
    recentStrikes.scanBbox(viewport, sampler.addStrike);
    return sampler.getStrikes();
  }

  return {
    /** Returns the API's ViewportStrikes, with its strikes not yet serialized. */
    getViewportStrikes({ bbox, sinceMin, cursor }) {
      const viewport = { bbox, sinceMs: clock.now() - sinceMin * MINUTE_MS };
      const scope = getCursorScope(bbox, sinceMin);
      const cursorSequence = parseCursor(cursor, scope);
      const { strikes, totalCount } = findStrikes(
        viewport,
        cursorSequence ?? 0,
      );
      const isSampled = totalCount > MAX_RESPONSE_STRIKE_COUNT;
      return {
        strikes: isSampled ? sampleStrikes(viewport) : strikes,
        totalCount,
        isSampled,
        isIncremental: !isSampled && cursorSequence !== null,
        cursor: isSampled
          ? null
          : `${scope}-${recentStrikes.getLatestSequence()}`,
        feed: coverage.getFeedStatus(),
      };
    },
  };
}
