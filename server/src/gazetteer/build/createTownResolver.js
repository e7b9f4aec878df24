import { LRUCache } from "lru-cache";
import { getCircleBbox } from "../../geo/bbox.js";
import getDistanceKm from "../../geo/getDistanceKm.js";
import { MAX_LOCALITY_DISTANCE_KM } from "../findNearest.js";

/** Positions within a cell of about 1 km share one lookup. */
const CELLS_PER_DEGREE = 100;
const MAX_CACHED_CELL_COUNT = 200_000;
/** GeoNames has no boundaries, so a town's extent is estimated from a low suburban density. */
const RESIDENTS_PER_SQUARE_KM = 400;
const MIN_TOWN_RADIUS_KM = 3;

function getTownRadiusKm({ population }) {
  const areaSquareKm = population / RESIDENTS_PER_SQUARE_KM;
  return Math.max(Math.sqrt(areaSquareKm / Math.PI), MIN_TOWN_RADIUS_KM);
}

function findTowns(repository, position) {
  const localities = repository
    .findLocalitiesInBbox(getCircleBbox(position, MAX_LOCALITY_DISTANCE_KM))
    .map((row) => ({ ...row, distanceKm: getDistanceKm(position, row) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_LOCALITY_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return {
    nearestLocality: localities[0],
    enclosingNames: localities
      .filter((locality) => locality.distanceKm <= getTownRadiusKm(locality))
      .map(({ name }) => name),
  };
}

/**
 * Returns a function that gives the `nearestLocality` of a position and the
 * `enclosingNames`: every town that an address there might name.
 */
export default function createTownResolver(repository) {
  const cache = new LRUCache({
    max: MAX_CACHED_CELL_COUNT,
    memoMethod: (key, value, { context }) => findTowns(repository, context),
  });

  return function resolveTowns(position) {
    const lat = Math.round(position.lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
    const lon = Math.round(position.lon * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
    return cache.memo(`${lat},${lon}`, { context: { lat, lon } });
  };
}
