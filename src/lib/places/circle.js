import { KM_PER_DEGREE } from "~/lib/geo/earth";
import getDistanceKm from "~/lib/geo/getDistanceKm";
import { getRadiusKm } from "~/lib/units/radius";

/** Returns the alert circle of `place`. Its `key` changes with its geometry. */
export function getPlaceCircle(place) {
  const { lat, lon } = place;
  const radiusKm = getRadiusKm(place);
  return { key: `${lat},${lon},${radiusKm}`, lat, lon, radiusKm };
}

export function isInsideCircle(point, circle) {
  // The latitude comparison rejects most points without trigonometry.
  return (
    Math.abs(point.lat - circle.lat) * KM_PER_DEGREE <= circle.radiusKm &&
    getDistanceKm(circle, point) <= circle.radiusKm
  );
}
