import wrapLongitude from "~/lib/geo/wrapLongitude";
import getLonSpanDeg from "~/lib/viewport/getLonSpanDeg";

/**
 * Returns the region that has the edges of a bbox.
 *
 * @returns {import("./types").Region}
 */
export default function getBboxRegion([west, south, east, north]) {
  const lonSpanDeg = getLonSpanDeg(west, east);
  return {
    lat: (south + north) / 2,
    lon: wrapLongitude(west + lonSpanDeg / 2),
    latDelta: north - south,
    lonDelta: Math.min(lonSpanDeg, 360),
  };
}
