import { useMemo } from "react";
import { shallow } from "zustand/shallow";

import { useEntitlementStore } from "~/stores/entitlement";
import { usePhoneStore } from "~/stores/phone";
import { useRegistrationStore } from "~/stores/registration";
import { useSettingsStore } from "~/stores/settings";

import useLocatedPlaces from "./useLocatedPlaces";

/** Returns the `device` and `places` that the server should hold. */
export function useExpectedRegistration() {
  const pushToken = usePhoneStore((state) =>
    state.notificationPermission === "granted" ? state.pushToken : null,
  );
  const tier = useEntitlementStore((state) => state.tier);
  const alertsOn = useSettingsStore((state) => state.alertsOn);
  const allClearOn = useSettingsStore((state) => state.allClearOn);
  const places = useLocatedPlaces();

  return useMemo(
    () => ({ device: { pushToken, tier, alertsOn, allClearOn }, places }),
    [pushToken, tier, alertsOn, allClearOn, places],
  );
}

/** Returns what the server has confirmed of the expected registration. */
export function useRegistrationStatus() {
  const { device, places } = useExpectedRegistration();
  const { accepted, deviceStatus, hasFailed } = useRegistrationStore();
  const isDeviceAccepted = shallow(accepted?.device, device);

  return {
    deviceStatus,
    hasFailed,
    isAccepted: isDeviceAccepted && shallow(accepted.places, places),
    acceptedPlaces: isDeviceAccepted ? accepted.places : [],
  };
}
