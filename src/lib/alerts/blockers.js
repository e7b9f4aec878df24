/**
 * Why a place does not alert. `fix` names the action that removes the blocker.
 * The severity "off" follows from a choice, and "pending" ends by itself.
 *
 * @typedef {object} AlertBlocker
 * @property {keyof typeof BLOCKERS} reason
 * @property {"off" | "pending" | "fault"} severity
 * @property {string | null} fix
 */

const BLOCKERS = {
  overLimit: { severity: "off", fix: "openUpgrade" },
  placeOff: { severity: "off", fix: "enablePlace" },
  allOff: { severity: "off", fix: "enableAlerts" },
  locationUndetermined: { severity: "fault", fix: "requestLocation" },
  locationBlocked: { severity: "fault", fix: "openSettings" },
  locationRevoked: { severity: "fault", fix: "requestLocation" },
  noPosition: { severity: "fault", fix: "openSettings" },
  notificationsUndetermined: { severity: "fault", fix: "requestNotifications" },
  notificationsBlocked: { severity: "fault", fix: "openSettings" },
  registering: { severity: "pending", fix: null },
  registrationFailed: { severity: "fault", fix: "retryRequests" },
  noToken: { severity: "fault", fix: "retryRequests" },
  tokenRejected: { severity: "fault", fix: "retryRequests" },
  notConfigured: { severity: "fault", fix: null },
  uncovered: { severity: "fault", fix: "editPlace" },
};

/** @returns {AlertBlocker} */
export function createBlocker(reason) {
  return { reason, ...BLOCKERS[reason] };
}
