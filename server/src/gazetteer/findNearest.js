import { getCircleBbox } from "../geo/bbox.js";
import getDistanceKm from "../geo/getDistanceKm.js";
import getLineDistanceKm from "./getLineDistanceKm.js";

const MAX_STREET_DISTANCE_KM = 1;
export const MAX_LOCALITY_DISTANCE_KM = 30;

/** The search widens in steps, so a dense area reads few rows. */
const RADIUS_FRACTIONS = [0.1, 0.3, 1];

function findNearest({ position, maxDistanceKm, findInBbox, measureKm }) {
  for (const fraction of RADIUS_FRACTIONS) {
    const radiusKm = maxDistanceKm * fraction;
    const [nearest] = findInBbox(getCircleBbox(position, radiusKm))
      .map((row) => ({ row, distanceKm: measureKm(row) }))
      .filter(({ distanceKm }) => distanceKm <= radiusKm)
      .sort((first, second) => first.distanceKm - second.distanceKm);
    if (nearest) return nearest.row;
  }
  return null;
}

export function findNearestStreet(repository, position) {
  return findNearest({
    position,
    maxDistanceKm: MAX_STREET_DISTANCE_KM,
    findInBbox: repository.findStreetLinesInBbox,
    measureKm: (line) => getLineDistanceKm(position, line.coordinates),
  });
}

export function findNearestLocality(repository, position) {
  return findNearest({
    position,
    maxDistanceKm: MAX_LOCALITY_DISTANCE_KM,
    findInBbox: repository.findLocalitiesInBbox,
    measureKm: (locality) => getDistanceKm(position, locality),
  });
}
