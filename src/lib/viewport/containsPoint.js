import getLonSpanDeg from "~/lib/viewport/getLonSpanDeg";

/** Returns whether `point` is inside a bbox or on its edge. */
export default function containsPoint([west, south, east, north], point) {
  return (
    point.lat >= south &&
    point.lat <= north &&
    getLonSpanDeg(west, point.lon) <= getLonSpanDeg(west, east)
  );
}
