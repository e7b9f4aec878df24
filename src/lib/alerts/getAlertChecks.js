import { createBlocker } from "./blockers";
import {
  getCoverageBlocker,
  getDeliveryBlocker,
  getPermissionBlocker,
  getPositionBlocker,
  getSwitchBlocker,
} from "./getAlertBlocker";

/**
 * @typedef {object} AlertCheck
 * @property {string} name
 * @property {string} reason
 * @property {"none" | "off" | "pending" | "fault"} severity
 * @property {string | null} fix
 * @property {object} [place] The place that `fix` applies to.
 *
 * @typedef {import("./getAlertBlocker").AlertConditions & {
 *   isRegistered: boolean,
 *   dataStatus: import("~/lib/status/getLightningStatus").DataStatus,
 *   isLocationPrecise: boolean,
 *   isLocationOutdated: boolean,
 * }} CheckConditions
 */

const PASSED = { reason: "passed", severity: "none", fix: null };
const UNKNOWN = { reason: "unknown", severity: "pending", fix: null };
const UNUSED = { reason: "unused", severity: "off", fix: null };

function createFault(reason, fix) {
  return { reason, severity: "fault", fix };
}

function checkPermission(conditions) {
  if (conditions.notificationPermission === null) return UNKNOWN;
  return getPermissionBlocker(conditions) ?? PASSED;
}

function checkRegistration({ isRegistered, hasRegistrationFailed }) {
  if (hasRegistrationFailed) return createBlocker("registrationFailed");
  return isRegistered ? PASSED : UNKNOWN;
}

function checkDelivery(conditions) {
  // Without the permission no token is registered, which is not a second fault.
  if (!conditions.isRegistered || getPermissionBlocker(conditions)) {
    return UNKNOWN;
  }
  return getDeliveryBlocker(conditions) ?? PASSED;
}

function checkFeed({ dataStatus, deviceStatus, places }) {
  // With no position to poll, "live" only means that the server answered.
  const isConclusive =
    dataStatus !== "live" || places.some(({ lat }) => lat !== null);
  const status = isConclusive
    ? dataStatus
    : (deviceStatus?.feed.status ?? "loading");
  if (status === "live") return PASSED;
  if (status === "loading") return UNKNOWN;
  return createFault(status, "retryRequests");
}

function checkCoverage(conditions) {
  const enabledPlaces = conditions.places.filter(
    (place) => place.lat !== null && !getSwitchBlocker(place, conditions),
  );
  if (enabledPlaces.length === 0) return UNUSED;
  if (!conditions.isRegistered) return UNKNOWN;

  for (const place of enabledPlaces) {
    const blocker = getCoverageBlocker(place, conditions);
    if (blocker) return { ...blocker, place };
  }
  return PASSED;
}

function checkLocation(conditions) {
  const [myLocation] = conditions.places;
  if (getSwitchBlocker(myLocation, conditions)) return UNUSED;
  if (myLocation.lat === null) return getPositionBlocker(conditions);
  if (conditions.isLocationOutdated) {
    return createFault("outdated", getPositionBlocker(conditions).fix);
  }
  if (conditions.locationPermission === null) return UNKNOWN;
  if (conditions.locationPermission !== "granted") {
    return getPositionBlocker(conditions);
  }
  return conditions.isLocationPrecise
    ? PASSED
    : createFault("approximate", "openSettings");
}

const CHECKS = {
  permission: checkPermission,
  registration: checkRegistration,
  delivery: checkDelivery,
  feed: checkFeed,
  coverage: checkCoverage,
  location: checkLocation,
};

/**
 * Returns the result of each requirement of an alert.
 *
 * @param {CheckConditions} conditions
 * @returns {AlertCheck[]}
 */
export default function getAlertChecks(conditions) {
  return Object.entries(CHECKS).map(([name, runCheck]) => ({
    name,
    ...runCheck(conditions),
  }));
}
