// Every feature is indexed with one token per grid, so a text query can be limited to an area.

const CELL_SIZES_DEG = [0.1, 1];
const NEIGHBOR_OFFSETS = [-1, 0, 1];

function getCellToken({ lat, lon }, sizeDeg, rowOffset = 0, columnOffset = 0) {
  const columnCount = Math.round(360 / sizeDeg);
  const row = Math.floor((lat + 90) / sizeDeg) + rowOffset;
  const column = Math.floor((lon + 180) / sizeDeg) + columnOffset;
  return `g${columnCount}r${row}c${(column + columnCount) % columnCount}`;
}

/** Returns the token of the cell that contains `position` in each grid. */
export function getCellTokens(position) {
  return CELL_SIZES_DEG.map((sizeDeg) => getCellToken(position, sizeDeg));
}

/** Returns, for each grid, the tokens of the 3 × 3 cells around `position`. */
export function getCellBlocks(position) {
  return CELL_SIZES_DEG.map((sizeDeg) =>
    NEIGHBOR_OFFSETS.flatMap((rowOffset) =>
      NEIGHBOR_OFFSETS.map((columnOffset) =>
        getCellToken(position, sizeDeg, rowOffset, columnOffset),
      ),
    ),
  );
}
