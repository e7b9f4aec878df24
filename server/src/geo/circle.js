import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from "./constants.js";

// Radius tests compare unit vectors: three multiplications give the same
// answer as the haversine formula, without its trigonometry for each pair.

// 1 mm, so that rounding never excludes a point at exactly the radius.
const RADIUS_TOLERANCE_KM = 1e-6;

/** Returns the direction from the centre of the Earth to the point. */
export function getUnitVector({ lat, lon }) {
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: cosLat * Math.cos(lon * RADIANS_PER_DEGREE),
    y: cosLat * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Returns the cosine of the angle between two unit vectors. It decreases with distance. */
export function getCosine(from, to) {
  return from.x * to.x + from.y * to.y + from.z * to.z;
}

export function createCircle({ lat, lon, radiusKm }) {
  const { x, y, z } = getUnitVector({ lat, lon });
  const minCosine = Math.cos(
    (radiusKm + RADIUS_TOLERANCE_KM) / EARTH_RADIUS_KM,
  );
  return { lat, lon, radiusKm, x, y, z, minCosine };
}

export function isInCircle(vector, circle) {
  return getCosine(circle, vector) >= circle.minCosine;
}
