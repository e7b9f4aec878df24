import { getActivationCutoffMs, SUPPRESSION_MS } from "./alertRules.js";
import matchStrikes from "./matchStrikes.js";

const MAX_BATCH_STRIKE_COUNT = 25_000;

export default function createStrikeAlerter({
  database,
  strikeRepository,
  zoneRepository,
  alertLog,
  clock,
}) {
  function applyMatch({ zone, strike }, matchedSequence) {
    const nowMs = clock.now();
    // An edit can leave a zone quiet and suppressed. It then activates silently.
    const isSuppressed = zone.suppressedUntilMs > nowMs;
    zoneRepository.saveZoneState({
      ...zone,
      lastStrikeMs: Math.max(zone.lastStrikeMs ?? 0, strike.timeMs),
      suppressedUntilMs: isSuppressed
        ? zone.suppressedUntilMs
        : nowMs + SUPPRESSION_MS,
      matchedSequence,
    });
    if (!isSuppressed) alertLog.recordStrikeAlert(zone, strike);
  }

  return {
    /** Returns the next range of ingest sequences to match, or null when matching has caught up. */
    findUnmatchedRange() {
      const cursor = zoneRepository.getMatcherCursor();
      const lastSequence = Math.min(
        strikeRepository.getLastSequence(),
        cursor + MAX_BATCH_STRIKE_COUNT,
      );
      if (lastSequence <= cursor) return null;
      return { firstSequence: cursor + 1, lastSequence };
    },

    /**
     * Alerts the zones that the strikes of `range` reach. The cursor
     * advances last, so a crash repeats the batch; `matchedSequence` then
     * protects the zones that it has already alerted.
     */
    async alertZones(range, timeSlicer) {
      const nowMs = clock.now();
      const { lastSequence } = range;
      const matchPages = matchStrikes(
        strikeRepository.findIngested(range, getActivationCutoffMs(nowMs)),
        zoneRepository,
        nowMs,
      );
      for (const matches of matchPages) {
        if (matches.length > 0) {
          database.runTransaction(() =>
            matches.forEach((match) => applyMatch(match, lastSequence)),
          );
        }
        await timeSlicer.yieldIfDue();
      }
      database.runTransaction(() =>
        zoneRepository.saveMatcherCursor(lastSequence),
      );
    },
  };
}
