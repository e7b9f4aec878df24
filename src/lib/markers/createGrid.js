import getWorldWidthDp from "~/lib/markers/getWorldWidthDp";
import {
  projectLat,
  projectLon,
  unprojectX,
  unprojectY,
} from "~/lib/viewport/mercator";

const STEPS_PER_ZOOM_LEVEL = 4;
// The difference between the indexes of two vertically adjacent cells.
export const ROW_STRIDE = 4096;

/** Returns the index offset and distance of each cell within `radius` cells. */
export function getNeighborhood(radius) {
  const limit = Math.floor(radius);
  const neighbors = [];
  for (let row = -limit; row <= limit; row += 1) {
    for (let column = -limit; column <= limit; column += 1) {
      neighbors.push({
        offset: row * ROW_STRIDE + column,
        distance: Math.hypot(row, column),
      });
    }
  }
  return neighbors.filter(({ distance }) => distance <= radius);
}

/**
 * Returns a grid of square cells of `cellSizeDp` ± 9%. The grid is fixed to
 * the world and the zoom is rounded, so a pan moves no strike to another cell.
 * Cell indexes count from the north-west corner of `bbox`, which keeps them
 * small integers at every zoom; ids and hashes do not depend on the pan.
 */
export default function createGrid({ bbox, widthDp }, cellSizeDp) {
  const [west, , , north] = bbox;
  const zoom = Math.log2(getWorldWidthDp(bbox, widthDp));
  const roundedZoom =
    Math.round(zoom * STEPS_PER_ZOOM_LEVEL) / STEPS_PER_ZOOM_LEVEL;
  // An integer, so that the grid continues across the antimeridian.
  const cellsPerSide = Math.max(Math.round(2 ** roundedZoom / cellSizeDp), 1);
  const firstColumn = Math.floor(projectLon(west) * cellsPerSide);
  const firstRow = Math.floor(projectLat(north) * cellsPerSide);

  const getColumn = (index) =>
    (firstColumn + (index % ROW_STRIDE)) % cellsPerSide;
  const getRow = (index) => firstRow + Math.floor(index / ROW_STRIDE);

  return {
    getCellIndex({ x, y }) {
      const column = Math.floor(x * cellsPerSide);
      const row = Math.floor(y * cellsPerSide);
      return (row - firstRow) * ROW_STRIDE + (column - firstColumn);
    },

    getCellCenter(index) {
      const column = getColumn(index);
      const row = getRow(index);
      return {
        id: `${cellsPerSide}/${column}/${row}`,
        lat: unprojectY((row + 0.5) / cellsPerSide),
        lon: unprojectX((column + 0.5) / cellsPerSide),
      };
    },

    /** A spatial hash; the factors are arbitrary large primes. */
    getCellHash(index) {
      return (
        Math.imul(getColumn(index), 0x9e3779b1) ^
        Math.imul(getRow(index), 0x27d4eb2f)
      );
    },
  };
}
