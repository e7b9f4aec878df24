const COMPASS_POINTS =
  "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const SECTOR_DEG = 360 / COMPASS_POINTS.length;

/** Returns the 16-point compass direction of a bearing from 0 to 360. */
export default function getCompassPoint(bearingDeg) {
  const index = Math.round(bearingDeg / SECTOR_DEG) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index];
}
