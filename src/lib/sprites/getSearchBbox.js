import { toDegrees, toRadians } from "~/lib/aim/angles";
import { KM_PER_DEGREE } from "~/lib/geo/earth";
import expandBbox from "~/lib/viewport/expandBbox";

import { MAX_SPRITE_DISTANCE_KM } from "./constants";

const RADIUS_DEG = MAX_SPRITE_DISTANCE_KM / KM_PER_DEGREE;

function getHalfWidthDeg(lat) {
  const hasPole = Math.abs(lat) + RADIUS_DEG >= 90;
  if (hasPole) return 180;
  return toDegrees(
    Math.asin(Math.sin(toRadians(RADIUS_DEG)) / Math.cos(toRadians(lat))),
  );
}

/**
 * Returns the bbox of every point within sprite range of an observer.
 *
 * @returns {import("~/lib/viewport/types").Bbox}
 */
export default function getSearchBbox({ lat, lon }) {
  const halfWidthDeg = getHalfWidthDeg(lat);
  const edges = [
    lon - halfWidthDeg,
    lat - RADIUS_DEG,
    lon + halfWidthDeg,
    lat + RADIUS_DEG,
  ];
  // With no margin, this wraps, clamps and rounds the edges.
  return expandBbox(edges, 0);
}
