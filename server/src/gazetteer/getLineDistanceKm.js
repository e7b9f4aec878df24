import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from "../geo/constants.js";
import wrapLongitude from "../geo/wrapLongitude.js";

const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the distance from the origin to the segment from `start` to `end`. */
function getSegmentDistance(start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return Math.hypot(start.x, start.y);

  const projection = -(start.x * deltaX + start.y * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
}

/**
 * Returns the distance from `position` to the nearest point of a line of
 * [lon, lat] `coordinates`. It uses a plane centered on `position`, which is
 * accurate over a few kilometres.
 */
export default function getLineDistanceKm(position, coordinates) {
  const kmPerLonDegree =
    KM_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE);
  const points = coordinates.map(([lon, lat]) => ({
    x: wrapLongitude(lon - position.lon) * kmPerLonDegree,
    y: (lat - position.lat) * KM_PER_DEGREE,
  }));
  const distancesKm = points
    .slice(1)
    .map((end, index) => getSegmentDistance(points[index], end));
  return Math.min(...distancesKm);
}
