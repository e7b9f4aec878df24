import { getDistance } from "geolib";

import { EARTH_RADIUS_KM } from "./earth";

const GEOLIB_EARTH_RADIUS_M = 6_378_137;
const ACCURACY_M = 0.001;

/** Returns the haversine distance, rescaled from geolib's equatorial radius. */
export default function getDistanceKm(from, to) {
  const angleRad = getDistance(from, to, ACCURACY_M) / GEOLIB_EARTH_RADIUS_M;
  return angleRad * EARTH_RADIUS_KM;
}
