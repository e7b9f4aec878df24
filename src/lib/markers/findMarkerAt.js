import wrapLongitude from "~/lib/geo/wrapLongitude";
import getWorldWidthDp from "~/lib/markers/getWorldWidthDp";
import { projectLat } from "~/lib/viewport/mercator";

const TOUCH_RADIUS_DP = 22;

/**
 * Returns the marker nearest to `point` within 22 dp, or null. Of markers at
 * one position, it returns the one on top.
 */
export default function findMarkerAt({ markers, point, bbox, widthDp }) {
  const worldWidthDp = getWorldWidthDp(bbox, widthDp);
  const getDistanceDp = ({ lat, lon }) =>
    worldWidthDp *
    Math.hypot(
      wrapLongitude(lon - point.lon) / 360,
      projectLat(lat) - projectLat(point.lat),
    );

  const [nearest] = markers
    .map((marker) => ({ marker, distanceDp: getDistanceDp(marker) }))
    .filter(({ distanceDp }) => distanceDp <= TOUCH_RADIUS_DP)
    .sort(
      (a, b) =>
        a.distanceDp - b.distanceDp || b.marker.zIndex - a.marker.zIndex,
    );
  return nearest?.marker ?? null;
}
