import { usePhoneStore } from "~/stores/phone";

/** True for My Location while the phone's position can be kilometres off. */
export default function useIsLocationApproximate(place) {
  return usePhoneStore(
    ({ locationPermission, isLocationPrecise }) =>
      place.kind === "myLocation" &&
      locationPermission === "granted" &&
      !isLocationPrecise,
  );
}
