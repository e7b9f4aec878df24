import { KM_PER_UNIT } from "../geo/constants.js";

export const SAVED_PLACE_LIMITS = { free: 1, pro: 3 };

export function getRadiusKm({ radiusValue, unit }) {
  return radiusValue * KM_PER_UNIT[unit];
}

/** Returns whether `place`, one of the device's ordered `places`, may alert. */
export function isAlertingEnabled(place, places, device) {
  const placesOverLimit = places
    .filter(({ kind }) => kind === "saved")
    .slice(SAVED_PLACE_LIMITS[device.tier]);
  return device.alertsOn && place.alertsOn && !placesOverLimit.includes(place);
}
