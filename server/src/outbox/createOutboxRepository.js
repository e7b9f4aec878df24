export default function createOutboxRepository(database) {
  // REPLACE makes a newer push supersede the place's unsent one.
  const replacePush = database.prepare(`
    REPLACE INTO outbox (event_id, place_key, platform, place_locality,
      strike_lat, strike_lon, next_attempt_ms)
    SELECT ?, place_key, platform, locality, @strikeLat, @strikeLon, @sentAtMs
    FROM places JOIN devices USING (device_key) WHERE place_key = @placeKey`);
  const selectDuePlaceKeys = database
    .prepare(
      `
    SELECT place_key FROM outbox WHERE platform = ? AND next_attempt_ms <= ?
    ORDER BY next_attempt_ms LIMIT ?`,
    )
    .pluck();
  const selectPush = database.prepare(`
    SELECT event_id AS eventId, outbox.place_key AS placeKey,
      attempt_count AS attemptCount, place_locality AS placeLocality,
      strike_lat AS strikeLat, strike_lon AS strikeLon,
      event.kind, event.place_id AS placeId, place_name AS placeName,
      event.radius_value AS radiusValue, event.unit, nearest_km AS nearestKm,
      bearing_deg AS bearingDeg, occurred_at_ms AS occurredAtMs,
      sent_at_ms AS queuedAtMs, places.kind AS placeKind,
      devices.platform, push_token AS token, time_zone AS timeZone, locale
    FROM outbox
      JOIN alert_events AS event USING (event_id)
      JOIN places USING (place_key)
      JOIN devices ON devices.device_key = event.device_key
    WHERE outbox.place_key = ?`);
  const updateAttempt = database.prepare(`
    UPDATE outbox SET attempt_count = attempt_count + 1, next_attempt_ms = ?
    WHERE event_id = ?`);
  const deleteByEvent = database.prepare(
    "DELETE FROM outbox WHERE event_id = ?",
  );
  const deleteByPlaceAndKind = database.prepare(`
    DELETE FROM outbox WHERE place_key = ?
      AND (SELECT kind FROM alert_events WHERE event_id = outbox.event_id) = ?`);
  const selectCount = database.prepare("SELECT count(*) FROM outbox").pluck();

  return {
    enqueuePush: (eventId, event) => replacePush.run(eventId, event),
    findDuePlaceKeys: (platform, nowMs, limit) =>
      selectDuePlaceKeys.all(platform, nowMs, limit),
    getPush: (placeKey) => selectPush.get(placeKey),
    scheduleRetry: (eventId, nextAttemptMs) =>
      updateAttempt.run(nextAttemptMs, eventId),
    deletePush: (eventId) => deleteByEvent.run(eventId),
    cancelPush: (placeKey, kind) => deleteByPlaceAndKind.run(placeKey, kind),
    countPushes: () => selectCount.get(),
  };
}
