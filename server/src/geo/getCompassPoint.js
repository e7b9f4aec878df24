const COMPASS_POINTS =
  "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;

export default function getCompassPoint(bearingDeg) {
  const index = Math.round(bearingDeg / DEGREES_PER_POINT);
  return COMPASS_POINTS[index % COMPASS_POINTS.length];
}
