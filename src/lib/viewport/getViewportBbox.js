import { NO_PADDING } from "~/lib/viewport/constants";
import {
  projectLat,
  projectLon,
  unprojectX,
  unprojectY,
} from "~/lib/viewport/mercator";

/**
 * Returns the bbox of the whole map view, padded strips included. `region` is
 * fitted inside the padding as a map fits it, so it can be a camera target as
 * well as a region that the map reported.
 *
 * @param {import("./types").Region} region
 * @param {{width: number, height: number}} size In dp; 0 before layout.
 * @param {{top: number, bottom: number}} [padding] In dp.
 * @returns {import("./types").Bbox}
 */
export default function getViewportBbox(region, size, padding = NO_PADDING) {
  const hasInnerArea = size.height > padding.top + padding.bottom;
  const { top, bottom } = hasInnerArea ? padding : NO_PADDING;
  const widthDp = Math.max(size.width, 1);
  const innerHeightDp = Math.max(size.height - top - bottom, 1);

  const northY = projectLat(region.lat + region.latDelta / 2);
  const southY = projectLat(region.lat - region.latDelta / 2);
  const unitsPerDp = Math.max(
    region.lonDelta / 360 / widthDp,
    (southY - northY) / innerHeightDp,
  );

  const centerY = (northY + southY) / 2;
  const north = unprojectY(centerY - (innerHeightDp / 2 + top) * unitsPerDp);
  const south = unprojectY(centerY + (innerHeightDp / 2 + bottom) * unitsPerDp);
  if (unitsPerDp >= 1 / widthDp) return [-180, south, 180, north];

  const centerX = projectLon(region.lon);
  const west = unprojectX(centerX - (widthDp / 2) * unitsPerDp);
  const east = unprojectX(centerX + (widthDp / 2) * unitsPerDp);
  return [west, south, east, north];
}
