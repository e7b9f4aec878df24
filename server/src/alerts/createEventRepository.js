export default function createEventRepository(database) {
  const insertEvent = database.prepare(`
    INSERT INTO alert_events (device_key, place_id, place_name, radius_value, unit,
      kind, nearest_km, bearing_deg, occurred_at_ms, sent_at_ms)
    SELECT device_key, place_id, name, radius_value, unit,
      @kind, @nearestKm, @bearingDeg, @occurredAtMs, @sentAtMs
    FROM places WHERE place_key = @placeKey`);
  const selectByDevice = database.prepare(`
    SELECT event_id AS id, place_id AS placeId, place_name AS placeName, kind,
      nearest_km AS nearestKm, bearing_deg AS bearingDeg, radius_value AS radiusValue,
      unit, occurred_at_ms AS occurredAtMs, sent_at_ms AS sentAtMs
    FROM alert_events WHERE device_key = ? AND sent_at_ms >= ?
    ORDER BY event_id DESC`);
  // Ids increase with time, so the oldest events are found without an index.
  const deleteOldest = database.prepare(`
    DELETE FROM alert_events WHERE sent_at_ms < ?
      AND event_id IN (SELECT event_id FROM alert_events ORDER BY event_id LIMIT ?)`);

  return {
    /** Logs `event` with the current name and radius of its place, and returns its id. */
    insertEvent: (event) => insertEvent.run(event).lastInsertRowid,
    findEvents: (deviceKey, sinceMs) => selectByDevice.all(deviceKey, sinceMs),
    deleteExpired: (cutoffMs, limit) =>
      deleteOldest.run(cutoffMs, limit).changes,
  };
}
