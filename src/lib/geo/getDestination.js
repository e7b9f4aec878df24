import { computeDestinationPoint } from "geolib";

import { EARTH_RADIUS_KM } from "./earth";

export default function getDestination(from, distanceKm, bearingDeg) {
  const { latitude, longitude } = computeDestinationPoint(
    from,
    distanceKm,
    bearingDeg,
    EARTH_RADIUS_KM,
  );
  return { lat: latitude, lon: longitude };
}
