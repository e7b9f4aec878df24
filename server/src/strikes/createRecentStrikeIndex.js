import { getCircleBbox, isPointInBbox } from "../geo/bbox.js";
import { isInCircle } from "../geo/circle.js";
import { getGridCellId, getGridCellIds } from "../geo/grid.js";
import { RECENT_WINDOW_MS } from "./constants.js";

/** Returns the index of the first strike at or after `timeMs` in time-ordered `strikes`. */
function findLowerBound(strikes, timeMs) {
  let low = 0;
  let high = strikes.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (strikes[middle].timeMs < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Holds the stored strikes of the last hour in memory, by grid cell and in time order. */
export default function createRecentStrikeIndex({ strikeRepository, clock }) {
  const strikesByCellId = new Map();
  let latestSequence = 0;

  function getWindowStartMs() {
    return clock.now() - RECENT_WINDOW_MS;
  }

  function addStrikes(storedStrikes) {
    const windowStartMs = getWindowStartMs();
    for (const strike of storedStrikes) {
      if (strike.timeMs < windowStartMs) continue;
      const cellId = getGridCellId(strike);
      if (!strikesByCellId.has(cellId)) strikesByCellId.set(cellId, []);
      const cell = strikesByCellId.get(cellId);
      cell.splice(findLowerBound(cell, strike.timeMs + 1), 0, strike);
      latestSequence = Math.max(latestSequence, strike.sequence);
    }
  }

  function getCells(bbox) {
    return getGridCellIds(bbox)
      .map((cellId) => strikesByCellId.get(cellId))
      .filter(Boolean);
  }

  function getCircleCells(circle) {
    return getCells(getCircleBbox(circle, circle.radiusKm));
  }

  function filterCells(cells, sinceMs, isMatch) {
    const strikes = [];
    for (const cell of cells) {
      for (
        let index = findLowerBound(cell, sinceMs);
        index < cell.length;
        index++
      ) {
        if (isMatch(cell[index])) strikes.push(cell[index]);
      }
    }
    return strikes;
  }

  addStrikes(strikeRepository.iterateSince(getWindowStartMs()));

  return {
    addStrikes,
    getLatestSequence: () => latestSequence,

    findInBbox(bbox, sinceMs) {
      return filterCells(getCells(bbox), sinceMs, (strike) =>
        isPointInBbox(strike, bbox),
      );
    },

    findInCircle(circle, sinceMs) {
      return filterCells(getCircleCells(circle), sinceMs, (strike) =>
        isInCircle(strike, circle),
      );
    },

    /** Returns the strikes ingested after `sequence`, in ingest order. */
    findAfterSequence(sequence) {
      return filterCells(
        strikesByCellId.values(),
        0,
        (strike) => strike.sequence > sequence,
      ).sort((left, right) => left.sequence - right.sequence);
    },

    /** Returns the time of the latest strike in `circle` at or after `sinceMs`, or null. */
    findLatestTimeMs(circle, sinceMs) {
      let latestMs = null;
      for (const cell of getCircleCells(circle)) {
        const firstIndex = findLowerBound(cell, latestMs ?? sinceMs);
        let index = cell.length - 1;
        while (index >= firstIndex && !isInCircle(cell[index], circle)) index--;
        if (index >= firstIndex) latestMs = cell[index].timeMs;
      }
      return latestMs;
    },

    evictExpired() {
      const windowStartMs = getWindowStartMs();
      for (const [cellId, cell] of strikesByCellId) {
        cell.splice(0, findLowerBound(cell, windowStartMs));
        if (cell.length === 0) strikesByCellId.delete(cellId);
      }
    },
  };
}
