import { useCallback } from "react";

import useLocatedPlaces from "~/hooks/useLocatedPlaces";
import usePolling from "~/hooks/usePolling";
import useStatusReset from "~/hooks/useStatusReset";
import { getPlaceCircle } from "~/lib/places/circle";
import { fetchProximity } from "~/network/proximity";
import { fetchClockOffsetMs } from "~/network/time";
import { setClockOffset } from "~/stores/clock";
import {
  setProximityStatus,
  storeProximities,
  useProximityStore,
} from "~/stores/proximity";

async function fetchProximityEntry(place, signal) {
  const circle = getPlaceCircle(place);
  return [circle.key, await fetchProximity(circle, signal)];
}

async function pollProximity(places, signal) {
  try {
    const [offsetMs, ...entries] = await Promise.all([
      fetchClockOffsetMs(signal),
      ...places.map((place) => fetchProximityEntry(place, signal)),
    ]);
    setClockOffset(offsetMs);
    storeProximities(Object.fromEntries(entries));
    return useProximityStore.getState().dataStatus === "live";
  } catch {
    if (!signal.aborted) setProximityStatus("offline");
    return false;
  }
}

/** Polls server time and every place's proximity, whatever the map shows. */
export default function useProximityPolling() {
  const places = useLocatedPlaces();

  const poll = useCallback(
    ({ signal }) => pollProximity(places, signal),
    [places],
  );
  usePolling("proximity", poll);
  useStatusReset(setProximityStatus);
}
