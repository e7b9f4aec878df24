import * as Location from "expo-location";

import { MINUTE_MS, SECOND_MS } from "~/lib/time/durations";
import startPolling from "~/lib/time/startPolling";

import getPermissionStatus from "./getPermissionStatus";

const WATCH_CHECK_INTERVAL_MS = 10 * SECOND_MS;
const LAST_KNOWN_OPTIONS = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 500 };
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 100,
  // Android's dialog backgrounds the app, and each return starts a new watch.
  mayShowUserSettingsDialog: false,
};

function parsePermission(response) {
  return {
    status: getPermissionStatus(response),
    isPrecise:
      response.android?.accuracy !== "coarse" &&
      response.ios?.accuracy !== "reduced",
  };
}

/** Returns a function that stops the watch, even one that is still starting. */
function startNativeWatch({ onPosition, onFailure }) {
  let isStopped = false;

  function handleFix(fix) {
    if (isStopped || !fix) return;
    onPosition({ lat: fix.coords.latitude, lon: fix.coords.longitude });
  }

  function handleFailure() {
    if (!isStopped) onFailure();
  }

  async function subscribeToFixes() {
    // The last known fix only shortens the wait, so its failure is ignored.
    const lastFix = Location.getLastKnownPositionAsync(LAST_KNOWN_OPTIONS);
    handleFix(await lastFix.catch(() => null));
    return Location.watchPositionAsync(WATCH_OPTIONS, handleFix, handleFailure);
  }

  const pendingSubscription = subscribeToFixes().catch(handleFailure);
  return () => {
    isStopped = true;
    pendingSubscription.then((subscription) => subscription?.remove());
  };
}

/**
 * Checks the native watch periodically. Android reports nothing when location
 * services are turned off, which would pass for a stationary phone, and iOS
 * ends a watch at its first error.
 */
function watchPosition(handler) {
  let stopNativeWatch = null;

  function handleFailure() {
    stopNativeWatch?.();
    stopNativeWatch = null;
    handler(null);
  }

  async function checkWatch({ signal }) {
    const isEnabled = await Location.hasServicesEnabledAsync();
    if (signal.aborted) return false;
    if (isEnabled) {
      stopNativeWatch ??= startNativeWatch({
        onPosition: handler,
        onFailure: handleFailure,
      });
    } else {
      handleFailure();
    }
    return true;
  }

  const stopChecks = startPolling(checkWatch, WATCH_CHECK_INTERVAL_MS);
  return () => {
    stopChecks();
    stopNativeWatch?.();
  };
}

/** @type {import("./contracts").LocationService} */
export default {
  getPermission: () =>
    Location.getForegroundPermissionsAsync().then(parsePermission),
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(parsePermission),
  watchPosition,
};
