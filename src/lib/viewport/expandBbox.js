import wrapLongitude from "~/lib/geo/wrapLongitude";
import getLonSpanDeg from "~/lib/viewport/getLonSpanDeg";

// About 1 km, so a request does not reveal the exact centre of the map.
const STEPS_PER_DEG = 100;

const roundDown = (deg) => Math.floor(deg * STEPS_PER_DEG) / STEPS_PER_DEG;
const roundUp = (deg) => Math.ceil(deg * STEPS_PER_DEG) / STEPS_PER_DEG;

/**
 * Moves each edge outward by `fraction` of the bbox's width or height, then
 * rounds outward to two decimals.
 *
 * @returns {import("./types").Bbox}
 */
export default function expandBbox([west, south, east, north], fraction) {
  const latMarginDeg = (north - south) * fraction;
  const outerSouth = Math.max(roundDown(south - latMarginDeg), -90);
  const outerNorth = Math.min(roundUp(north + latMarginDeg), 90);

  const lonSpanDeg = getLonSpanDeg(west, east);
  const lonMarginDeg = lonSpanDeg * fraction;
  if (lonSpanDeg + 2 * (lonMarginDeg + 1 / STEPS_PER_DEG) >= 360) {
    return [-180, outerSouth, 180, outerNorth];
  }

  const outerWest = roundDown(wrapLongitude(west - lonMarginDeg));
  const outerEast = roundUp(wrapLongitude(east + lonMarginDeg));
  return [outerWest, outerSouth, outerEast, outerNorth];
}
