import { getPlaceCircle } from "~/lib/places/circle";
import getLocatedPlaces from "~/lib/places/getLocatedPlaces";
import hasUnreportedStrike from "~/lib/status/hasUnreportedStrike";
import { fetchStrikes } from "~/network/strikes";
import { usePlacesStore } from "~/stores/places";
import { restartPoller } from "~/stores/polling";
import { useProximityStore } from "~/stores/proximity";
import {
  setStrikesStatus,
  storeStrikes,
  useStrikesStore,
} from "~/stores/strikes";

/** The card must not say "No strikes" while the map shows one in the circle. */
function refreshOutdatedProximity(strikes) {
  const { byCircleKey, dataStatus } = useProximityStore.getState();
  if (dataStatus !== "live") return;

  const isOutdated = getLocatedPlaces(usePlacesStore.getState())
    .map(getPlaceCircle)
    .filter((circle) => circle.key in byCircleKey)
    .some((circle) =>
      hasUnreportedStrike(strikes, circle, byCircleKey[circle.key]),
    );
  if (isOutdated) restartPoller("proximity");
}

/** Loads the strikes for `query` into the store. Returns true if they are live. */
export default async function pollStrikes(query, signal) {
  const loaded = useStrikesStore.getState();
  const cursor = loaded.query === query ? loaded.cursor : null;

  try {
    const response = await fetchStrikes({ ...query, cursor, signal });
    storeStrikes(query, response);
    refreshOutdatedProximity(response.strikes);
    return response.feed.status === "live";
  } catch {
    if (!signal.aborted) setStrikesStatus("offline");
    return false;
  }
}
