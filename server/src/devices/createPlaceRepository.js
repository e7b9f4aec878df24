export default function createPlaceRepository(database) {
  const selectByDevice = database.prepare(`
    SELECT place_key AS placeKey, place_id AS id, kind, name, lat, lon,
      radius_value AS radiusValue, unit, alerts_on AS alertsOn,
      last_location_at AS lastLocationAt, locality
    FROM places WHERE device_key = ? ORDER BY sort_index`);
  const upsertPlace = database.prepare(`
    INSERT INTO places (device_key, place_id, sort_index, kind, name, lat, lon,
      radius_value, unit, alerts_on, last_location_at, locality)
    VALUES (@deviceKey, @id, @sortIndex, @kind, @name, @lat, @lon,
      @radiusValue, @unit, @alertsOn, @lastLocationAt, @locality)
    ON CONFLICT (device_key, place_id) DO UPDATE SET sort_index = @sortIndex,
      kind = @kind, name = @name, lat = @lat, lon = @lon,
      radius_value = @radiusValue, unit = @unit, alerts_on = @alertsOn,
      last_location_at = @lastLocationAt, locality = @locality
    RETURNING place_key AS placeKey`);
  const deleteOthers = database.prepare(`
    DELETE FROM places
    WHERE device_key = ? AND place_id NOT IN (SELECT value FROM json_each(?))`);

  return {
    findPlaces(deviceKey) {
      return selectByDevice
        .all(deviceKey)
        .map((row) => ({ ...row, alertsOn: row.alertsOn === 1 }));
    },

    /** Creates or updates the place and returns its key. */
    savePlace(place) {
      const alertsOn = Number(place.alertsOn);
      const lastLocationAt = place.lastLocationAt ?? null;
      return upsertPlace.get({ ...place, alertsOn, lastLocationAt }).placeKey;
    },

    deletePlacesExcept: (deviceKey, placeIds) =>
      deleteOthers.run(deviceKey, JSON.stringify(placeIds)),
  };
}
