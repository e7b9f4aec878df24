import { getActivationCutoffMs, SUPPRESSION_MS } from "./alertRules.js";
import matchStrikes from "./matchStrikes.js";

export default function createStrikeAlerter({
  database,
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
    /**
     * Alerts the zones that `strikes`, in ingest order, reach. The cursor
     * advances last, so a crash repeats the batch; `matchedSequence` then
     * protects the zones that it has already alerted.
     */
    async alertZones(strikes, timeSlicer) {
      const nowMs = clock.now();
      const { sequence } = strikes.at(-1);
      const matchPages = matchStrikes(
        strikes.filter(({ timeMs }) => timeMs >= getActivationCutoffMs(nowMs)),
        (cellId) => zoneRepository.iterateMatchablePages(cellId, nowMs),
      );
      for (const matches of matchPages) {
        if (matches.length > 0) {
          database.runTransaction(() =>
            matches.forEach((match) => applyMatch(match, sequence)),
          );
        }
        await timeSlicer.yieldIfDue();
      }
      database.runTransaction(() => zoneRepository.saveMatcherCursor(sequence));
    },
  };
}
