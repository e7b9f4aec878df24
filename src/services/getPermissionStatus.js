/**
 * Reads an Expo permission response. On Android 13 and later, `status` is
 * "denied" before the first prompt, and `granted` can be true while the app's
 * notifications are turned off, so neither field suffices alone.
 *
 * @returns {import("./contracts").PermissionStatus}
 */
export default function getPermissionStatus({ status, granted, canAskAgain }) {
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "undetermined" : "blocked";
}
