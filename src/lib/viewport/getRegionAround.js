import { KM_PER_DEGREE } from "~/lib/geo/earth";
import wrapLongitude from "~/lib/geo/wrapLongitude";

/**
 * Returns the square of side `spanKm` centred on `point`.
 *
 * @returns {import("./types").Region}
 */
export default function getRegionAround(point, spanKm) {
  const spanDeg = spanKm / KM_PER_DEGREE;
  return {
    lat: point.lat,
    lon: wrapLongitude(point.lon),
    latDelta: Math.min(spanDeg, 180),
    lonDelta: Math.min(spanDeg / Math.cos((point.lat * Math.PI) / 180), 360),
  };
}
