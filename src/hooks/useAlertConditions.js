import { usePhoneStore } from "~/stores/phone";
import { usePlacesStore } from "~/stores/places";
import { useProximityStore } from "~/stores/proximity";
import { useSettingsStore } from "~/stores/settings";

import { useRegistrationStatus } from "./useRegistration";
import useTierLimits from "./useTierLimits";

/** Returns the state that the rules in `~/lib/alerts` read. */
export default function useAlertConditions() {
  const myLocation = usePlacesStore((state) => state.myLocation);
  const savedPlaces = usePlacesStore((state) => state.savedPlaces);
  const alertsOn = useSettingsStore((state) => state.alertsOn);
  const dataStatus = useProximityStore((state) => state.dataStatus);
  const { maxSavedPlaces } = useTierLimits();
  const phone = usePhoneStore();
  const registration = useRegistrationStatus();

  return {
    places: [myLocation, ...savedPlaces],
    alertsOn,
    maxSavedPlaces,
    dataStatus,
    locationPermission: phone.locationPermission,
    isLocationPrecise: phone.isLocationPrecise,
    notificationPermission: phone.notificationPermission,
    isRegistered: registration.isAccepted,
    hasRegistrationFailed: registration.hasFailed,
    acceptedPlaces: registration.acceptedPlaces,
    deviceStatus: registration.deviceStatus,
  };
}
