import { createCircle } from "../geo/circle.js";
import getDistanceKm from "../geo/getDistanceKm.js";
import { getActivationCutoffMs } from "./alertRules.js";

const DEFINITION_KEYS = ["lat", "lon", "radiusKm", "isEnabled"];

function getSuppressedUntilMs(previousZone, definition) {
  if (!previousZone) return 0;
  const hasLeftRadius =
    getDistanceKm(previousZone, definition) > definition.radiusKm;
  return hasLeftRadius ? 0 : previousZone.suppressedUntilMs;
}

export default function createZoneService({
  zoneRepository,
  outboxRepository,
  recentStrikes,
  clock,
}) {
  function findActivatingStrikeMs(zone) {
    return recentStrikes.findLatestTimeMs(
      createCircle(zone),
      getActivationCutoffMs(clock.now()),
    );
  }

  return {
    getZone: zoneRepository.findZone,

    /** Returns true when the place had a strike in the last 30 minutes, matched or not. */
    hasRecentStrike(placeKey) {
      return findActivatingStrikeMs(zoneRepository.findZone(placeKey)) !== null;
    },

    /**
     * Applies `{ placeKey, lat, lon, radiusKm, isEnabled }` in the caller's
     * transaction. A changed zone takes its state from recent strikes, with no push.
     */
    defineZone(definition) {
      const { placeKey, isEnabled } = definition;
      const previousZone = zoneRepository.findZone(placeKey);
      if (
        DEFINITION_KEYS.every((key) => previousZone?.[key] === definition[key])
      )
        return;

      zoneRepository.saveZone({
        ...definition,
        lastStrikeMs: isEnabled ? findActivatingStrikeMs(definition) : null,
        suppressedUntilMs: getSuppressedUntilMs(previousZone, definition),
        matchedSequence: previousZone?.matchedSequence ?? 0,
      });
      // An unsent all-clear describes the previous circle.
      outboxRepository.cancelPush(placeKey, "allClear");
      if (!isEnabled) outboxRepository.cancelPush(placeKey, "strike");
    },
  };
}
