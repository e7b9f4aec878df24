import { MINUTE_MS } from "~/lib/time/durations";
import { usePhoneStore } from "~/stores/phone";
import { usePlacesStore } from "~/stores/places";

const MAX_LOCATION_AGE_MS = 5 * MINUTE_MS;

/**
 * Returns when the phone was last at My Location, if the user may have moved
 * since. Returns null while the position is current, or was never known.
 */
export default function useOutdatedLocationTime(nowMs) {
  const hasCurrentFix = usePhoneStore((state) => state.hasCurrentFix);
  const confirmedAtMs = usePlacesStore((state) => state.locationConfirmedAtMs);
  const isCurrent =
    hasCurrentFix || nowMs - confirmedAtMs < MAX_LOCATION_AGE_MS;
  return isCurrent ? null : confirmedAtMs;
}
