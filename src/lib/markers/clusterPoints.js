import { getNeighborhood } from "~/lib/markers/createGrid";
import findClusterCenters from "~/lib/markers/findClusterCenters";
import isNewer from "~/lib/markers/isNewer";
import { COUNT_TIERS } from "~/lib/symbols/constants";
import getAgeBand from "~/lib/symbols/getAgeBand";

const MIN_CLUSTER_COUNT = COUNT_TIERS[0].minCount;

// Radii are in cells. With cells of 10 dp, the largest count circle covers no
// cell beyond COVERED_RADIUS, and centres beyond CLUSTER_RADIUS do not overlap.
const ADJACENT_RADIUS = 1.5;
const COVERED_RADIUS = 2.3;
const CLUSTER_RADIUS = 3.9;

// Half of the neighbours, so that each pair of adjacent cells is visited once.
const FORWARD_OFFSETS = getNeighborhood(ADJACENT_RADIUS)
  .map(({ offset }) => offset)
  .filter((offset) => offset > 0);
const CLUSTER_NEIGHBORHOOD = getNeighborhood(CLUSTER_RADIUS);

const isCrowded = (cell) => cell.adjacentCount >= MIN_CLUSTER_COUNT;

function createCell(index, point) {
  return {
    index,
    points: [point],
    newestPoint: point,
    adjacentCount: 0,
    cluster: null,
    clusterDistance: Infinity,
  };
}

function addPoint(cell, point) {
  cell.points.push(point);
  if (isNewer(point.strike, cell.newestPoint.strike)) cell.newestPoint = point;
}

/** `adjacentCount` counts the strikes in a cell and the eight around it. */
function groupByCell(points, grid) {
  const cells = new Map();
  for (const point of points) {
    const index = grid.getCellIndex(point);
    const cell = cells.get(index);
    if (cell) addPoint(cell, point);
    else cells.set(index, createCell(index, point));
  }

  for (const cell of cells.values()) {
    cell.adjacentCount += cell.points.length;
    for (const offset of FORWARD_OFFSETS) {
      const neighbor = cells.get(cell.index + offset);
      if (!neighbor) continue;
      cell.adjacentCount += neighbor.points.length;
      neighbor.adjacentCount += cell.points.length;
    }
  }
  return cells;
}

/**
 * Returns the possible centres, densest first: crowded cells with more than one
 * strike. Densities are compared as powers of two and ties are broken by hash,
 * so a change in one cell seldom reorders the list and moves only nearby clusters.
 */
function rankCrowdedCells(cells, grid) {
  return [...cells.values()]
    .filter((cell) => isCrowded(cell) && cell.points.length > 1)
    .map((cell) => ({
      cell,
      level: Math.floor(Math.log2(cell.adjacentCount / MIN_CLUSTER_COUNT)),
      hash: grid.getCellHash(cell.index),
    }))
    .sort((a, b) => b.level - a.level || a.hash - b.hash)
    .map(({ cell }) => cell);
}

/** Chooses the cluster centres and links each cell to the nearest in range. */
function createClusters(cells, grid) {
  const rankedCells = rankCrowdedCells(cells, grid);
  return findClusterCenters(rankedCells, CLUSTER_RADIUS).map((centerIndex) => {
    const cluster = {
      ...grid.getCellCenter(centerIndex),
      count: 0,
      newestStrike: cells.get(centerIndex).newestPoint.strike,
    };
    for (const { offset, distance } of CLUSTER_NEIGHBORHOOD) {
      const cell = cells.get(centerIndex + offset);
      if (cell && distance < cell.clusterDistance) {
        cell.cluster = cluster;
        cell.clusterDistance = distance;
      }
    }
    return cluster;
  });
}

/** Returns the points of `cell` that its cluster does not count. */
function getSinglePoints(cell, nowMs) {
  if (cell.clusterDistance <= COVERED_RADIUS) return [];
  if (!cell.cluster || !isCrowded(cell)) return cell.points;

  // The gap between two count circles must not look free of fresh strikes.
  const isFresh = getAgeBand(cell.newestPoint.strike, nowMs).index === 0;
  return isFresh ? [cell.newestPoint] : [];
}

/**
 * Merges crowded points into clusters of 10 or more. Every point is either
 * counted by one cluster or returned in `singlePoints`.
 */
export default function clusterPoints(points, grid, nowMs) {
  const cells = groupByCell(points, grid);
  const clusters = createClusters(cells, grid);

  const singlePoints = [];
  for (const cell of cells.values()) {
    const cellSinglePoints = getSinglePoints(cell, nowMs);
    singlePoints.push(...cellSinglePoints);

    const mergedCount = cell.points.length - cellSinglePoints.length;
    if (mergedCount === 0) continue;
    const { cluster, newestPoint } = cell;
    cluster.count += mergedCount;
    if (isNewer(newestPoint.strike, cluster.newestStrike)) {
      cluster.newestStrike = newestPoint.strike;
    }
  }
  return { clusters, singlePoints };
}
