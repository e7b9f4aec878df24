import { useEffect } from "react";

import useIsForeground from "~/hooks/useIsForeground";
import { useServices } from "~/services/ServicesContext";
import { getServerNowMs } from "~/stores/clock";
import {
  setHasCurrentFix,
  setLocationPermission,
  usePhoneStore,
} from "~/stores/phone";
import { confirmLocation, recordPosition } from "~/stores/places";

/** A stationary phone reports no fixes, so the last one held until now. */
function expireFix() {
  if (usePhoneStore.getState().hasCurrentFix) confirmLocation(getServerNowMs());
  setHasCurrentFix(false);
}

function handlePosition(position) {
  if (!position) return expireFix();
  recordPosition(position, getServerNowMs());
  setHasCurrentFix(true);
}

/** Keeps My Location current, in the foreground only. */
export default function useLocationWatch() {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const isGranted = usePhoneStore(
    (state) => state.locationPermission === "granted",
  );

  useEffect(() => {
    if (isForeground) location.getPermission().then(setLocationPermission);
  }, [isForeground, location]);

  useEffect(() => {
    if (!isForeground || !isGranted) return;
    const stopWatch = location.watchPosition(handlePosition);
    return () => {
      stopWatch();
      expireFix();
    };
  }, [isForeground, isGranted, location]);
}
