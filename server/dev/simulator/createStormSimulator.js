import createHistoryCells from "./createHistoryCells.js";
import createPassingCell from "./createPassingCell.js";
import createStandingCells from "./createStandingCells.js";
import generateCellStrikes from "./generateCellStrikes.js";

const FULL_RADAR_INTENSITY_STRIKES_PER_MIN = 4;

function getRadarCell(cell, timeMs) {
  const strikesPerMin = cell.strikesPerMin * cell.getIntensity(timeMs);
  const relativeRate = strikesPerMin / FULL_RADAR_INTENSITY_STRIKES_PER_MIN;
  return {
    ...cell.getCenter(timeMs),
    radiusKm: cell.radiusKm,
    intensity: Math.min(Math.cbrt(relativeRate), 1),
  };
}

/** Simulates the past week and the present of the weather around Tampa Bay. */
export default function createStormSimulator({ clock }) {
  const cells = [
    ...createHistoryCells(clock.now()),
    ...createStandingCells(clock.now()),
  ];

  return {
    /** Returns the strikes of `timeRange` in time order. */
    getStrikes(timeRange) {
      return cells
        .flatMap((cell) => generateCellStrikes(cell, timeRange))
        .sort((first, second) => first.timeMs - second.timeMs);
    },

    /** Returns the active cells, for the simulated radar. */
    getCells() {
      const nowMs = clock.now();
      return cells
        .filter((cell) => cell.startMs <= nowMs && nowMs < cell.endMs)
        .map((cell) => getRadarCell(cell, nowMs));
    },

    /** Adds a storm that peaks over `position` now. Returns its strikes so far. */
    addStorm(position) {
      const nowMs = clock.now();
      const cell = createPassingCell({
        peakPosition: position,
        peakAtMs: nowMs,
      });
      cells.push(cell);
      return generateCellStrikes(cell, { startMs: cell.startMs, endMs: nowMs });
    },
  };
}
