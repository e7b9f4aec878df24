import createGrid from "~/lib/markers/createGrid";
import mergeOverlappingPoints from "~/lib/markers/mergeOverlappingPoints";
import { STRONG_STRIKE_MIN_KA } from "~/lib/symbols/constants";

const MIN_CELL_SIZE_DP = 7;
const CELL_GROWTH_FACTOR = 1.3;

const isStrong = ({ strike }) => strike.peakCurrentKA >= STRONG_STRIKE_MIN_KA;

/**
 * Returns the points to draw: all of them up to `maxCount`, and beyond that
 * the newest in each cell of the finest grid that meets `maxCount`. Strong
 * strikes are merged separately, so an old one never replaces a fresh strike.
 */
export default function layOutDotStyle(points, { view, maxCount }) {
  const strongPoints = points.filter(isStrong);
  const otherPoints = points.filter((point) => !isStrong(point));

  let singlePoints = points;
  let cellSizeDp = MIN_CELL_SIZE_DP;
  while (singlePoints.length > maxCount) {
    const grid = createGrid(view, cellSizeDp);
    singlePoints = [
      ...mergeOverlappingPoints(strongPoints, grid),
      ...mergeOverlappingPoints(otherPoints, grid),
    ];
    cellSizeDp *= CELL_GROWTH_FACTOR;
  }
  return { singlePoints, clusters: [] };
}
