import { getPlaceCircle } from "~/lib/places/circle";
import { useProximityStore } from "~/stores/proximity";

/**
 * Returns the last `/proximity` response for the circle of `place`, if any,
 * and how current it is. `place` may be null.
 */
export default function useProximity(place) {
  const circleKey = place && getPlaceCircle(place).key;
  const proximity = useProximityStore((state) => state.byCircleKey[circleKey]);
  const dataStatus = useProximityStore((state) => state.dataStatus);
  return { proximity, dataStatus };
}
