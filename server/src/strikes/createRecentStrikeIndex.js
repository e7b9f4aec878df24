import { getCircleBbox, isPointInBbox } from "../geo/bbox.js";
import { isInCircle } from "../geo/circle.js";
import {
  forEachGridCellId,
  getGridCellId,
  GRID_CELL_COUNT,
} from "../geo/grid.js";
import { RECENT_WINDOW_MS } from "./constants.js";
import StrikeCell from "./StrikeCell.js";

/** Holds the stored strikes of the last hour in memory, by grid cell. */
export default function createRecentStrikeIndex({ strikeRepository, clock }) {
  const cellsById = new Array(GRID_CELL_COUNT).fill(null);
  let latestSequence = 0;

  function getWindowStartMs() {
    return clock.now() - RECENT_WINDOW_MS;
  }

  function addStrikes(storedStrikes) {
    const windowStartMs = getWindowStartMs();
    for (const strike of storedStrikes) {
      if (strike.timeMs < windowStartMs) continue;
      const cellId = getGridCellId(strike);
      cellsById[cellId] ??= new StrikeCell();
      cellsById[cellId].insertStrike(strike);
      latestSequence = Math.max(latestSequence, strike.sequence);
    }
  }

  function getCells(bbox) {
    const cells = [];
    forEachGridCellId(bbox, (cellId) => {
      if (cellsById[cellId]) cells.push(cellsById[cellId]);
    });
    return cells;
  }

  /** Returns the cells that can hold strikes of `circle`. */
  function getCircleCells(circle) {
    return getCells(getCircleBbox(circle, circle.radiusKm));
  }

  addStrikes(strikeRepository.iterateSince(getWindowStartMs()));

  return {
    addStrikes,
    getCircleCells,
    getLatestSequence: () => latestSequence,

    /** Calls `visitStrike(cell, index)` for each strike in `bbox` at or after `sinceMs`. */
    scanBbox({ bbox, sinceMs }, visitStrike) {
      for (const cell of getCells(bbox)) {
        const firstIndex = cell.findLowerBound(sinceMs);
        for (let index = firstIndex; index < cell.length; index++) {
          const point = { lat: cell.getLat(index), lon: cell.getLon(index) };
          if (isPointInBbox(point, bbox)) visitStrike(cell, index);
        }
      }
    },

    /** Returns the time of the latest strike in `circle` at or after `sinceMs`, or null. */
    findLatestTimeMs(circle, sinceMs) {
      let latestMs = null;
      for (const cell of getCircleCells(circle)) {
        const firstIndex = cell.findLowerBound(latestMs ?? sinceMs);
        for (let index = cell.length - 1; index >= firstIndex; index--) {
          if (isInCircle(cell.getUnitVector(index), circle)) {
            latestMs = cell.getTimeMs(index);
            break;
          }
        }
      }
      return latestMs;
    },

    evictExpired() {
      const windowStartMs = getWindowStartMs();
      cellsById.forEach((cell, cellId) => {
        cell?.removeStrikesBefore(windowStartMs);
        if (cell?.length === 0) cellsById[cellId] = null;
      });
    },
  };
}
