import { create } from "zustand";
import { persist } from "zustand/middleware";

import persistOptions from "./persistOptions";

/** @typedef {import("~/services/contracts").PermissionStatus} PermissionStatus */

/** What the operating system reports. A permission is null until it is read. */
export const usePhoneStore = create(
  persist(
    () => ({
      /** @type {PermissionStatus | null} */
      locationPermission: null,
      isLocationPrecise: true,
      /** True from the first fix until the position watch stops. */
      hasCurrentFix: false,
      /** @type {PermissionStatus | null} */
      notificationPermission: null,
      /** Persisted, so that a launch never registers null over a valid token. */
      pushToken: null,
    }),
    {
      ...persistOptions,
      name: "nearbolt.phone",
      version: 1,
      partialize: ({ pushToken }) => ({ pushToken }),
    },
  ),
);

export function setLocationPermission({ status, isPrecise }) {
  usePhoneStore.setState({
    locationPermission: status,
    isLocationPrecise: isPrecise,
  });
}

export function setHasCurrentFix(hasCurrentFix) {
  usePhoneStore.setState({ hasCurrentFix });
}

export function setNotificationPermission({ status }) {
  usePhoneStore.setState({ notificationPermission: status });
}

export function setPushToken(pushToken) {
  usePhoneStore.setState({ pushToken });
}
