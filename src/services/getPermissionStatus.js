/**
 * Reads an Expo permission response. Its `status` is unusable: Android 13 and
 * later report "denied" before the first prompt.
 *
 * @returns {import("./contracts").PermissionStatus}
 */
export default function getPermissionStatus({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "blocked";
}
