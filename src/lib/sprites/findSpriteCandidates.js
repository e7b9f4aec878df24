import getAimTarget from "~/lib/aim/getAimTarget";

import {
  MAX_CANDIDATE_COUNT,
  MAX_SPRITE_DISTANCE_KM,
  MIN_SPRITE_DISTANCE_KM,
} from "./constants";

function isInRange({ distanceKm }) {
  return (
    distanceKm >= MIN_SPRITE_DISTANCE_KM && distanceKm <= MAX_SPRITE_DISTANCE_KM
  );
}

/**
 * Returns the strongest positive ground strikes within sprite range of
 * `observer`, strongest first and then newest first.
 *
 * @returns {{strike: object, target: import("~/lib/aim/getAimTarget").AimTarget}[]}
 */
export default function findSpriteCandidates(strikes, observer) {
  return strikes
    .filter(({ type, polarity }) => type === "ground" && polarity === "pos")
    .sort((a, b) => b.peakCurrentKA - a.peakCurrentKA || b.timeMs - a.timeMs)
    .map((strike) => ({ strike, target: getAimTarget(observer, strike) }))
    .filter(({ target }) => isInRange(target))
    .slice(0, MAX_CANDIDATE_COUNT);
}
