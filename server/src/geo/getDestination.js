import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from "./constants.js";
import wrapLongitude from "./wrapLongitude.js";

/** Returns the point `distanceKm` from `from` along the initial bearing `bearingDeg`. */
export default function getDestination(from, distanceKm, bearingDeg) {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const sinLat = Math.sin(from.lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(from.lat * RADIANS_PER_DEGREE);
  const sinDestinationLat =
    sinLat * Math.cos(angle) + cosLat * Math.sin(angle) * Math.cos(bearing);
  const deltaLon = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * cosLat,
    Math.cos(angle) - sinLat * sinDestinationLat,
  );
  return {
    lat: Math.asin(sinDestinationLat) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(from.lon + deltaLon / RADIANS_PER_DEGREE),
  };
}
