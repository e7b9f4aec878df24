import { createBlocker } from "./blockers";

/**
 * @typedef {import("~/services/contracts").PermissionStatus} PermissionStatus
 *
 * @typedef {object} AlertConditions
 * @property {object[]} places My Location, with or without coordinates, and
 *   then the saved places.
 * @property {boolean} alertsOn The switch for all places.
 * @property {number} maxSavedPlaces
 * @property {PermissionStatus | null} locationPermission
 * @property {PermissionStatus | null} notificationPermission
 * @property {object[]} acceptedPlaces The place objects that the server holds.
 * @property {boolean} hasRegistrationFailed
 * @property {import("~/network/schema").components["schemas"]["DeviceStatus"] | null} deviceStatus
 */

const LOCATION_REASONS = {
  undetermined: "locationUndetermined",
  blocked: "locationBlocked",
};
const NOTIFICATION_REASONS = {
  undetermined: "notificationsUndetermined",
  blocked: "notificationsBlocked",
};

function isOverLimit(place, places, maxSavedPlaces) {
  const savedPlaces = places.filter(({ kind }) => kind === "saved");
  return savedPlaces.indexOf(place) >= maxSavedPlaces;
}

export function getSwitchBlocker(place, { places, maxSavedPlaces, alertsOn }) {
  if (isOverLimit(place, places, maxSavedPlaces)) {
    return createBlocker("overLimit");
  }
  if (!place.alertsOn) return createBlocker("placeOff");
  return alertsOn ? null : createBlocker("allOff");
}

/** Returns why the phone reports no position. */
export function getPositionBlocker({ locationPermission }) {
  return createBlocker(LOCATION_REASONS[locationPermission] ?? "noPosition");
}

export function getPermissionBlocker({ notificationPermission }) {
  const reason = NOTIFICATION_REASONS[notificationPermission];
  return reason ? createBlocker(reason) : null;
}

function getRegistrationBlocker(place, conditions) {
  const { acceptedPlaces, maxSavedPlaces, hasRegistrationFailed } = conditions;
  // Until the server learns that an earlier place was deleted, it still counts
  // this one as over the limit.
  const isRegistered =
    acceptedPlaces.includes(place) &&
    !isOverLimit(place, acceptedPlaces, maxSavedPlaces);
  if (isRegistered) return null;
  return createBlocker(
    hasRegistrationFailed ? "registrationFailed" : "registering",
  );
}

export function getDeliveryBlocker({ deviceStatus: { pushStatus } }) {
  return pushStatus === "ready" ? null : createBlocker(pushStatus);
}

export function getCoverageBlocker(place, { deviceStatus }) {
  const { proximity } = deviceStatus.places.find(({ id }) => id === place.id);
  return proximity.isCovered ? null : createBlocker("uncovered");
}

/** My Location still alerts without the permission, but for an old position. */
function getRevocationBlocker(place, { locationPermission }) {
  const isRevoked =
    place.kind === "myLocation" && locationPermission in LOCATION_REASONS;
  return isRevoked ? createBlocker("locationRevoked") : null;
}

/**
 * The one rule for whether `place` alerts. Returns its first blocker, or null
 * once the server has confirmed that nothing blocks it.
 *
 * @param {AlertConditions} conditions
 * @returns {import("./blockers").AlertBlocker | null}
 */
export default function getAlertBlocker(place, conditions) {
  return (
    getSwitchBlocker(place, conditions) ??
    (place.lat === null ? getPositionBlocker(conditions) : null) ??
    getPermissionBlocker(conditions) ??
    getRegistrationBlocker(place, conditions) ??
    getDeliveryBlocker(conditions) ??
    getCoverageBlocker(place, conditions) ??
    getRevocationBlocker(place, conditions)
  );
}
