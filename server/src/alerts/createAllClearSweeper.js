import { createCircle } from "../geo/circle.js";
import {
  getQuietPeriod,
  MAX_ALL_CLEAR_DELAY_MS,
  QUIET_PERIOD_MS,
} from "./alertRules.js";

const ZONES_PER_TRANSACTION = 100;

/** Returns active zones to quiet once the feed has covered 30 minutes without a strike in them. */
export default function createAllClearSweeper({
  database,
  zoneRepository,
  deviceRepository,
  recentStrikes,
  coverage,
  alertLog,
  clock,
}) {
  function findDueZones() {
    if (!coverage.isLive()) return [];
    const interval = coverage.getLatestInterval();
    const cutoffMs = interval.endMs - QUIET_PERIOD_MS;
    if (!getQuietPeriod(cutoffMs, interval).isComplete) return [];
    return zoneRepository.findActiveZones(cutoffMs, ZONES_PER_TRANSACTION);
  }

  function isAllClearAllowed(zone, quietAtMs) {
    const { tier, allClearOn } = deviceRepository.getDeviceOfPlace(
      zone.placeKey,
    );
    const isOverdue = clock.now() - quietAtMs > MAX_ALL_CLEAR_DELAY_MS;
    return (
      tier === "pro" &&
      allClearOn &&
      !isOverdue &&
      coverage.isCircleCovered(zone)
    );
  }

  function sweepZone(zone) {
    // Matching skips suppressed zones, so later strikes than the stored one may
    // exist. Those that have left the index could only yield an overdue all-clear.
    const lastStrikeMs =
      recentStrikes.findLatestTimeMs(createCircle(zone), zone.lastStrikeMs) ??
      zone.lastStrikeMs;
    const { endMs, isComplete } = getQuietPeriod(
      lastStrikeMs,
      coverage.getLatestInterval(),
    );
    if (!isComplete) {
      zoneRepository.saveZoneState({ ...zone, lastStrikeMs });
      return;
    }
    // Suppression ends too: the first strike after an all-clear always alerts.
    zoneRepository.saveZoneState({
      ...zone,
      lastStrikeMs: null,
      suppressedUntilMs: 0,
    });
    if (isAllClearAllowed(zone, endMs)) alertLog.recordAllClear(zone, endMs);
  }

  return {
    /** Checks and commits a batch of due zones synchronously. Returns false when none was due. */
    sweepBatch() {
      const zones = findDueZones();
      if (zones.length === 0) return false;
      database.runTransaction(() => zones.forEach(sweepZone));
      return true;
    },
  };
}
