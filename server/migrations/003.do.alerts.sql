-- The circle and alert state of each place. The table is clustered by grid
-- cell, so a storm reads and writes adjacent pages.
CREATE TABLE alert_zones (
  grid_cell_id INTEGER NOT NULL,
  place_key INTEGER NOT NULL UNIQUE REFERENCES places ON DELETE CASCADE,
  is_enabled INTEGER NOT NULL,
  suppressed_until_ms INTEGER NOT NULL,
  -- NULL while quiet. While active, a lower bound of the latest strike's time.
  last_strike_ms INTEGER,
  -- Strikes up to this ingest sequence never alert the zone again.
  matched_sequence INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  radius_km REAL NOT NULL,
  PRIMARY KEY (grid_cell_id, place_key)
) STRICT, WITHOUT ROWID;

CREATE INDEX active_alert_zones ON alert_zones (last_strike_ms)
  WHERE last_strike_ms IS NOT NULL;

-- One row: every strike up to this ingest sequence is matched.
CREATE TABLE matcher_cursor (ingest_sequence INTEGER NOT NULL) STRICT;
INSERT INTO matcher_cursor VALUES (0);

-- An event copies its place's fields, because it outlives the place.
CREATE TABLE alert_events (
  event_id INTEGER PRIMARY KEY AUTOINCREMENT,
  device_key INTEGER NOT NULL REFERENCES devices ON DELETE CASCADE,
  place_id TEXT NOT NULL,
  place_name TEXT NOT NULL,
  radius_value REAL NOT NULL,
  unit TEXT NOT NULL,
  kind TEXT NOT NULL,
  nearest_km REAL,
  bearing_deg REAL,
  -- The time of the strike, or the end of the quiet period.
  occurred_at_ms INTEGER NOT NULL,
  sent_at_ms INTEGER NOT NULL
) STRICT;

CREATE INDEX alert_events_by_device ON alert_events (device_key);

-- Unsent pushes: at most one for each place.
CREATE TABLE outbox (
  event_id INTEGER PRIMARY KEY REFERENCES alert_events ON DELETE CASCADE,
  place_key INTEGER NOT NULL UNIQUE REFERENCES places ON DELETE CASCADE,
  platform TEXT NOT NULL,
  place_locality TEXT,
  strike_lat REAL,
  strike_lon REAL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  next_attempt_ms INTEGER NOT NULL
) STRICT;

CREATE INDEX outbox_by_due_time ON outbox (platform, next_attempt_ms);
