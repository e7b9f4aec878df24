import AsyncStorage from "@react-native-async-storage/async-storage";

const STORAGE_KEY = "nearbolt.notificationTaps";
const MAX_STORED_TAPS = 50;

let queueTail = Promise.resolve();

async function storeTapKey(tapKey) {
  const tapKeys = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? [];
  if (tapKeys.includes(tapKey)) return false;
  const recentKeys = [...tapKeys, tapKey].slice(-MAX_STORED_TAPS);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(recentKeys));
  return true;
}

/**
 * Resolves to true for the first tap on `notification`, and if storage fails.
 * Taps are stored because Android delivers the launch intent again whenever it
 * restores the app from the list of recent apps.
 */
export function recordNotificationTap({ request, date }) {
  // The identifier alone repeats for every alert of one place.
  const tapKey = `${request.identifier}:${date}`;
  queueTail = queueTail.then(() => storeTapKey(tapKey)).catch(() => true);
  return queueTail;
}

export function deleteNotificationTaps() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
