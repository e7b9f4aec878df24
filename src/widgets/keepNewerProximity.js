import { getPlaceCircle } from "~/lib/places/circle";

function getCoveredUntilMs({ proximity }) {
  const coveredUntil = proximity?.feed.coveredUntil;
  return coveredUntil ? Date.parse(coveredUntil) : 0;
}

/**
 * Returns `model`, with the proximity of `stored` if that is newer and for the
 * same circle. At launch, the app's cache can be older than what the background
 * task fetched, and must not replace a strike with "No strikes".
 */
export default function keepNewerProximity(model, stored) {
  if (!model?.place || !stored?.place) return model;

  const isSameCircle =
    getPlaceCircle(model.place).key === getPlaceCircle(stored.place).key;
  return isSameCircle && getCoveredUntilMs(stored) > getCoveredUntilMs(model)
    ? { ...model, proximity: stored.proximity }
    : model;
}
