import { getCircleBbox } from "./bbox.js";

// Stored rows contain cell ids, so a different size requires a migration.
const CELL_SIZE_DEG = 0.5;
const COLUMN_COUNT = 360 / CELL_SIZE_DEG;
const ROW_COUNT = 180 / CELL_SIZE_DEG;

export const GRID_CELL_COUNT = ROW_COUNT * COLUMN_COUNT;

function getRowIndex(lat) {
  return Math.min(Math.floor((lat + 90) / CELL_SIZE_DEG), ROW_COUNT - 1);
}

function getColumnIndex(lon) {
  return Math.min(Math.floor((lon + 180) / CELL_SIZE_DEG), COLUMN_COUNT - 1);
}

export function getGridCellId({ lat, lon }) {
  return getRowIndex(lat) * COLUMN_COUNT + getColumnIndex(lon);
}

/** Calls `visitCellId` once for each cell that intersects the bbox. */
export function forEachGridCellId([west, south, east, north], visitCellId) {
  const firstColumn = getColumnIndex(west);
  const lastColumn = getColumnIndex(east) + (west > east ? COLUMN_COUNT : 0);
  const columnCount = Math.min(lastColumn - firstColumn + 1, COLUMN_COUNT);
  for (let row = getRowIndex(south); row <= getRowIndex(north); row++) {
    for (let offset = 0; offset < columnCount; offset++) {
      visitCellId(row * COLUMN_COUNT + ((firstColumn + offset) % COLUMN_COUNT));
    }
  }
}

/** Returns the ids of the cells that can contain a point within `radiusKm` of `center`. */
export function getGridCellIdsNear(center, radiusKm) {
  const cellIds = [];
  forEachGridCellId(getCircleBbox(center, radiusKm), (cellId) =>
    cellIds.push(cellId),
  );
  return cellIds;
}
