import Supercluster from "supercluster";

import { ROW_STRIDE } from "~/lib/markers/createGrid";
import { unprojectX, unprojectY } from "~/lib/viewport/mercator";

const WORLD_BBOX = [-180, -90, 180, 90];

/** Maps the grid onto zoom level 0 at one pixel per cell, with no antimeridian. */
function createCellFeature({ index }) {
  const column = index % ROW_STRIDE;
  const row = Math.floor(index / ROW_STRIDE);
  const coordinates = [
    unprojectX((column + 0.5) / ROW_STRIDE),
    unprojectY((row + 0.5) / ROW_STRIDE),
  ];
  return { geometry: { type: "Point", coordinates }, properties: { index } };
}

/**
 * Clusters `rankedCells` within `radius` cells, and returns the index of each
 * cluster's first cell. Unlike a centroid, that cell stays put between polls.
 */
export default function findClusterCenters(rankedCells, radius) {
  const clusterIndex = new Supercluster({
    maxZoom: 0,
    extent: ROW_STRIDE,
    radius,
    // Small leaves make each neighbour search compare fewer cells.
    nodeSize: 16,
    // With a reducer, a cluster starts from the properties of its first point.
    reduce: () => {},
  });
  return clusterIndex
    .load(rankedCells.map(createCellFeature))
    .getClusters(WORLD_BBOX, 0)
    .map((cluster) => cluster.properties.index);
}
