// Web Mercator on the unit square: x grows eastward and y southward.

export const MAX_LAT_DEG = 85.0511;

const RADIANS_PER_DEG = Math.PI / 180;

export function projectLon(lon) {
  return lon / 360 + 0.5;
}

export function projectLat(lat) {
  if (lat >= MAX_LAT_DEG) return 0;
  if (lat <= -MAX_LAT_DEG) return 1;
  return 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEG)) / (2 * Math.PI);
}

/** Returns the wrapped longitude of `x`, which may lie outside [0, 1]. */
export function unprojectX(x) {
  return (x - Math.floor(x) - 0.5) * 360;
}

/** Returns the latitude of `y`, or of the pole when `y` is outside (0, 1). */
export function unprojectY(y) {
  if (y <= 0) return 90;
  if (y >= 1) return -90;
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEG;
}
