CREATE TABLE devices (
  device_key INTEGER PRIMARY KEY,
  device_id TEXT NOT NULL UNIQUE,
  secret_hash BLOB NOT NULL,
  platform TEXT NOT NULL,
  push_token TEXT UNIQUE,
  -- The last token that the gateway refused, and whether it is the token that
  -- the app registered last.
  rejected_token TEXT,
  is_token_rejected INTEGER NOT NULL DEFAULT 0,
  time_zone TEXT NOT NULL,
  locale TEXT NOT NULL,
  tier TEXT NOT NULL,
  alerts_on INTEGER NOT NULL,
  all_clear_on INTEGER NOT NULL,
  created_at_ms INTEGER NOT NULL,
  -- The last contact, or the loss of the push token if that is later.
  last_active_ms INTEGER NOT NULL
) STRICT;

CREATE INDEX devices_without_token ON devices (last_active_ms)
  WHERE push_token IS NULL;

CREATE TABLE places (
  -- AUTOINCREMENT: a match or a send in progress can outlive its place.
  place_key INTEGER PRIMARY KEY AUTOINCREMENT,
  device_key INTEGER NOT NULL REFERENCES devices ON DELETE CASCADE,
  place_id TEXT NOT NULL,
  sort_index INTEGER NOT NULL,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  radius_value REAL NOT NULL,
  unit TEXT NOT NULL,
  alerts_on INTEGER NOT NULL,
  last_location_at TEXT,
  locality TEXT,
  UNIQUE (device_key, place_id)
) STRICT;
