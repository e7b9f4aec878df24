/** Returns the equivalent of `lon` from -180 (inclusive) to 180 (exclusive). */
export default function wrapLongitude(lon) {
  return lon - 360 * Math.floor((lon + 180) / 360);
}
