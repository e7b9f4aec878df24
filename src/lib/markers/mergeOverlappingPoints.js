import isNewer from "~/lib/markers/isNewer";

/** Returns the point of the newest strike in each cell of `grid`. */
export default function mergeOverlappingPoints(points, grid) {
  const pointsByCellIndex = new Map();
  for (const point of points) {
    const cellIndex = grid.getCellIndex(point);
    const newestPoint = pointsByCellIndex.get(cellIndex);
    if (!newestPoint || isNewer(point.strike, newestPoint.strike)) {
      pointsByCellIndex.set(cellIndex, point);
    }
  }
  return [...pointsByCellIndex.values()];
}
