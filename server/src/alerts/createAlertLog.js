import getBearingDeg from "../geo/getBearingDeg.js";
import getDistanceKm from "../geo/getDistanceKm.js";
import { DAY_MS } from "../time/durations.js";
import formatTimestamp from "../time/formatTimestamp.js";

export const EVENT_RETENTION_MS = 30 * DAY_MS;

function serializeEvent({ occurredAtMs, sentAtMs, ...event }) {
  return {
    ...event,
    strikeAt: event.kind === "strike" ? formatTimestamp(occurredAtMs) : null,
    sentAt: formatTimestamp(sentAtMs),
  };
}

/** Logs events and queues their pushes, in the transaction that changes the zone's state. */
export default function createAlertLog({
  eventRepository,
  outboxRepository,
  clock,
}) {
  function recordEvent(event) {
    outboxRepository.enqueuePush(eventRepository.insertEvent(event), event);
  }

  return {
    recordStrikeAlert(zone, strike) {
      recordEvent({
        placeKey: zone.placeKey,
        kind: "strike",
        nearestKm: getDistanceKm(zone, strike),
        bearingDeg: getBearingDeg(zone, strike),
        strikeLat: strike.lat,
        strikeLon: strike.lon,
        occurredAtMs: strike.timeMs,
        sentAtMs: clock.now(),
      });
    },

    recordAllClear(zone, quietAtMs) {
      recordEvent({
        placeKey: zone.placeKey,
        kind: "allClear",
        nearestKm: null,
        bearingDeg: null,
        strikeLat: null,
        strikeLon: null,
        occurredAtMs: quietAtMs,
        sentAtMs: clock.now(),
      });
    },

    /** Returns the API's AlertEvents of the device, newest first. */
    getAlerts(deviceKey) {
      const sinceMs = clock.now() - EVENT_RETENTION_MS;
      return eventRepository.findEvents(deviceKey, sinceMs).map(serializeEvent);
    },
  };
}
