/** Maps `lon`, at most one turn out of range, into [-180, 180]. */
export default function wrapLongitude(lon) {
  if (lon > 180) return lon - 360;
  if (lon < -180) return lon + 360;
  return lon;
}
