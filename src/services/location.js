import * as Location from "expo-location";

import { MINUTE_MS } from "~/lib/time/durations";

import getPermissionStatus from "./getPermissionStatus";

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

function watchPosition(handler) {
  let isStopped = false;

  function reportFix(fix) {
    if (isStopped) return;
    handler(fix && { lat: fix.coords.latitude, lon: fix.coords.longitude });
  }

  function reportFailure() {
    reportFix(null);
  }

  async function startWatch() {
    reportFix(await Location.getLastKnownPositionAsync(LAST_KNOWN_OPTIONS));
    return Location.watchPositionAsync(WATCH_OPTIONS, reportFix, reportFailure);
  }

  const pendingSubscription = startWatch().catch(reportFailure);
  return () => {
    isStopped = true;
    pendingSubscription.then((subscription) => subscription?.remove());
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
