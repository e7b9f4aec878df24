import clusterPoints from "~/lib/markers/clusterPoints";
import createGrid from "~/lib/markers/createGrid";
import getWorldWidthDp from "~/lib/markers/getWorldWidthDp";
import mergeOverlappingPoints from "~/lib/markers/mergeOverlappingPoints";

const MIN_CELL_SIZE_DP = 10;
const CELL_GROWTH_FACTOR = 1.4;
const OVERLAP_CELL_SIZE_DP = 7;
// Zoom level 15. Strikes at one position would otherwise stay in a count circle
// at every zoom, and none of them could be opened.
const UNCLUSTERED_WORLD_WIDTH_DP = 256 * 2 ** 15;

/**
 * Returns clusters and single points, at most `maxCount` together. To meet
 * `maxCount`, overlapping dots first share the newest one's symbol, and then
 * each count circle stands for a wider area.
 */
export default function layOutNormalStyle(points, { view, maxCount, nowMs }) {
  const isStreetLevel =
    getWorldWidthDp(view.bbox, view.widthDp) >= UNCLUSTERED_WORLD_WIDTH_DP;
  if (isStreetLevel && points.length <= maxCount) {
    return { clusters: [], singlePoints: points };
  }

  const overlapGrid = createGrid(view, OVERLAP_CELL_SIZE_DP);

  function layOutCells(cellSizeDp) {
    const layout = clusterPoints(points, createGrid(view, cellSizeDp), nowMs);
    const maxSingleCount = maxCount - layout.clusters.length;
    if (layout.singlePoints.length <= maxSingleCount) return layout;

    const singlePoints = mergeOverlappingPoints(
      layout.singlePoints,
      overlapGrid,
    );
    return singlePoints.length <= maxSingleCount
      ? { ...layout, singlePoints }
      : layOutCells(cellSizeDp * CELL_GROWTH_FACTOR);
  }

  return layOutCells(MIN_CELL_SIZE_DP);
}
