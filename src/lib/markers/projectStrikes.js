import containsPoint from "~/lib/viewport/containsPoint";
import { projectLat, projectLon } from "~/lib/viewport/mercator";

/**
 * A strike with its Web Mercator position. `x` continues above 1 east of the
 * antimeridian.
 *
 * @typedef {{strike: object, x: number, y: number}} StrikePoint
 */

/** @returns {StrikePoint[]} The strikes that are inside `bbox`. */
export default function projectStrikes(strikes, bbox) {
  const [west] = bbox;
  return strikes
    .filter((strike) => containsPoint(bbox, strike))
    .map((strike) => ({
      strike,
      x: projectLon(strike.lon < west ? strike.lon + 360 : strike.lon),
      y: projectLat(strike.lat),
    }));
}
