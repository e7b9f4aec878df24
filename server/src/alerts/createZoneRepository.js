import { getGridCellId } from "../geo/grid.js";

/**
 * The circle and alert state of one place.
 *
 * @typedef {object} Zone
 * @property {number} placeKey
 * @property {number} lat
 * @property {number} lon
 * @property {number} radiusKm
 * @property {boolean} isEnabled Whether the toggles and the tier allow alerts.
 * @property {number | null} lastStrikeMs Null while quiet. Later strikes may exist.
 * @property {number} suppressedUntilMs
 * @property {number} matchedSequence Strikes up to this one never alert the zone again.
 */

const ZONES_PER_PAGE = 500;

const ZONE_COLUMNS = `
  place_key, lat, lon, radius_km, is_enabled, last_strike_ms,
  suppressed_until_ms, matched_sequence`;

// Zones are read as arrays, which the driver returns twice as fast as objects.
function parseZoneRow(row) {
  const [
    placeKey,
    lat,
    lon,
    radiusKm,
    isEnabled,
    lastStrikeMs,
    suppressedUntilMs,
    matchedSequence,
  ] = row;
  return {
    placeKey,
    lat,
    lon,
    radiusKm,
    isEnabled: isEnabled === 1,
    lastStrikeMs,
    suppressedUntilMs,
    matchedSequence,
  };
}

export default function createZoneRepository(database) {
  const prepareSelect = (condition) =>
    database
      .prepare(`SELECT ${ZONE_COLUMNS} FROM alert_zones WHERE ${condition}`)
      .raw();
  const selectByPlace = prepareSelect("place_key = ?");
  const selectMatchable = prepareSelect(`
    grid_cell_id = ? AND place_key > ?
    AND (suppressed_until_ms <= ? OR last_strike_ms IS NULL) AND is_enabled
    ORDER BY place_key LIMIT ${ZONES_PER_PAGE}`);
  const selectActive = prepareSelect("last_strike_ms <= ? LIMIT ?");
  const selectOccupiedCells = database
    .prepare(
      `
    SELECT value FROM json_each(?)
    WHERE EXISTS (SELECT 1 FROM alert_zones WHERE grid_cell_id = value)`,
    )
    .pluck();
  const replaceZone = database.prepare(`
    REPLACE INTO alert_zones (${ZONE_COLUMNS}, grid_cell_id)
    VALUES (@placeKey, @lat, @lon, @radiusKm, ?, @lastStrikeMs,
      @suppressedUntilMs, @matchedSequence, ?)`);
  const updateState = database.prepare(`
    UPDATE alert_zones SET last_strike_ms = @lastStrikeMs,
      suppressed_until_ms = @suppressedUntilMs, matched_sequence = @matchedSequence
    WHERE grid_cell_id = ? AND place_key = @placeKey`);
  const selectCursor = database
    .prepare("SELECT ingest_sequence FROM matcher_cursor")
    .pluck();
  const updateCursor = database.prepare(
    "UPDATE matcher_cursor SET ingest_sequence = ?",
  );

  return {
    findZone(placeKey) {
      const row = selectByPlace.get(placeKey);
      return row ? parseZoneRow(row) : null;
    },

    /** Returns those of `gridCellIds` that contain a zone. */
    filterOccupiedCells: (gridCellIds) =>
      selectOccupiedCells.all(JSON.stringify(gridCellIds)),

    /** Yields pages of the cell's zones that a strike would alert or activate at `nowMs`. */
    *iterateMatchablePages(gridCellId, nowMs) {
      let zones = [];
      do {
        const afterPlaceKey = zones.at(-1)?.placeKey ?? 0;
        zones = selectMatchable
          .all(gridCellId, afterPlaceKey, nowMs)
          .map(parseZoneRow);
        if (zones.length > 0) yield zones;
      } while (zones.length === ZONES_PER_PAGE);
    },

    /** Returns active zones whose stored strike time is at or before `cutoffMs`. */
    findActiveZones: (cutoffMs, limit) =>
      selectActive.all(cutoffMs, limit).map(parseZoneRow),

    saveZone: (zone) =>
      replaceZone.run(zone, Number(zone.isEnabled), getGridCellId(zone)),
    saveZoneState: (zone) => updateState.run(zone, getGridCellId(zone)),
    getMatcherCursor: () => selectCursor.get(),
    saveMatcherCursor: (sequence) => updateCursor.run(sequence),
  };
}
