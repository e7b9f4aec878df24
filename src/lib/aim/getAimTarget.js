import { EARTH_RADIUS_KM } from "~/lib/geo/earth";
import getBearingDeg from "~/lib/geo/getBearingDeg";
import getDistanceKm from "~/lib/geo/getDistanceKm";
import { SPRITE_ALTITUDE_KM } from "~/lib/sprites/constants";

import { toDegrees } from "./angles";

const MIN_CURVATURE_DISTANCE_KM = 300;
// My Location is only known to 500 m, so a closer strike can be on any side.
const MIN_BEARING_DISTANCE_KM = 0.5;

/**
 * @typedef {object} AimTarget
 * @property {number} distanceKm
 * @property {number | null} bearingDeg From true north; null when overhead.
 * @property {number} tiltDeg
 * @property {boolean} isBelowHorizon
 */

/** Returns the elevation of a sprite above a strike `distanceKm` away. */
export function getTiltDeg(distanceKm) {
  const dropKm =
    distanceKm < MIN_CURVATURE_DISTANCE_KM
      ? 0
      : distanceKm ** 2 / (2 * EARTH_RADIUS_KM);
  return toDegrees(Math.atan2(SPRITE_ALTITUDE_KM - dropKm, distanceKm));
}

/** @returns {AimTarget} */
export default function getAimTarget(observer, strike) {
  const distanceKm = getDistanceKm(observer, strike);
  const isOverhead = distanceKm < MIN_BEARING_DISTANCE_KM;
  const tiltDeg = getTiltDeg(distanceKm);
  return {
    distanceKm,
    bearingDeg: isOverhead ? null : getBearingDeg(observer, strike),
    tiltDeg,
    isBelowHorizon: tiltDeg < 0,
  };
}
