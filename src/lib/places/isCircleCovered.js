import wrapLongitude from "~/lib/geo/wrapLongitude";
import containsBbox from "~/lib/viewport/containsBbox";
import getRegionAround from "~/lib/viewport/getRegionAround";

/** Returns whether the whole of `circle` is inside the feed's coverage. */
export default function isCircleCovered(circle, coverageBbox) {
  const { lat, lon, latDelta, lonDelta } = getRegionAround(
    circle,
    2 * circle.radiusKm,
  );
  return containsBbox(coverageBbox, [
    wrapLongitude(lon - lonDelta / 2),
    lat - latDelta / 2,
    wrapLongitude(lon + lonDelta / 2),
    lat + latDelta / 2,
  ]);
}
