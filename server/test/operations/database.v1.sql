-- A database of release 1.0.0. Never edit it: a later schema adds its own file.
PRAGMA foreign_keys = OFF;
BEGIN TRANSACTION;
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
  occurred_at_ms INTEGER NOT NULL,
  sent_at_ms INTEGER NOT NULL
) STRICT;
INSERT INTO "alert_events" VALUES(1,1,'390d2515-4c4a-4d6f-a781-5b9063093594','Marina',10.0,'km','strike',8.00000000000093,4.50000000000019895196e+01,1748800800000,1748800800000);
CREATE TABLE alert_zones (
  grid_cell_id INTEGER NOT NULL,
  place_key INTEGER NOT NULL UNIQUE REFERENCES places ON DELETE CASCADE,
  is_enabled INTEGER NOT NULL,
  suppressed_until_ms INTEGER NOT NULL,
  last_strike_ms INTEGER,
  matched_sequence INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  radius_km REAL NOT NULL,
  PRIMARY KEY (grid_cell_id, place_key)
) STRICT, WITHOUT ROWID;
INSERT INTO "alert_zones" VALUES(169395,1,1,1748801700000,1748800800000,1,27.95,-82.46,10.0);
CREATE TABLE analytics_counts (
  utc_date TEXT NOT NULL,
  name TEXT NOT NULL,
  event_count INTEGER NOT NULL,
  PRIMARY KEY (utc_date, name)
) STRICT, WITHOUT ROWID;
CREATE TABLE coverage_intervals (
  start_ms INTEGER PRIMARY KEY,
  end_ms INTEGER NOT NULL CHECK (end_ms >= start_ms)
) STRICT;
INSERT INTO "coverage_intervals" VALUES(1748800800000,1748800860000);
CREATE TABLE devices (
  device_key INTEGER PRIMARY KEY,
  device_id TEXT NOT NULL UNIQUE,
  secret_hash BLOB NOT NULL,
  platform TEXT NOT NULL,
  push_token TEXT UNIQUE,
  rejected_token TEXT,
  is_token_rejected INTEGER NOT NULL DEFAULT 0,
  time_zone TEXT NOT NULL,
  locale TEXT NOT NULL,
  tier TEXT NOT NULL,
  alerts_on INTEGER NOT NULL,
  all_clear_on INTEGER NOT NULL,
  created_at_ms INTEGER NOT NULL,
  last_active_ms INTEGER NOT NULL
) STRICT;
INSERT INTO "devices" VALUES(1,'3f1c2a9e-5b7d-4c11-8e2a-6d9f0b4a7c35',X'FFE054FE7AE0CB6DC65C3AF9B61D5209F439851DB43D0BA5997337DF154668EB','ios','token-4570d5cb-9ee1-4afb-9f5f-86d4ed9af994',NULL,0,'America/New_York','en-US','pro',1,1,1748800800000,1748800800000);
CREATE TABLE matcher_cursor (ingest_sequence INTEGER NOT NULL) STRICT;
INSERT INTO "matcher_cursor" VALUES(1);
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
CREATE TABLE places (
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
INSERT INTO "places" VALUES(1,1,'390d2515-4c4a-4d6f-a781-5b9063093594',0,'saved','Marina',27.95,-82.46,10.0,'km',1,NULL,'Tampa');
CREATE TABLE schemaversion (
            version INTEGER PRIMARY KEY
          , name TEXT, md5 TEXT, run_at TIMESTAMP WITH TIME ZONE);
INSERT INTO "schemaversion" VALUES(0,NULL,NULL,NULL);
INSERT INTO "schemaversion" VALUES(1,'strikes','41305cc9e5fd1bd9ac262fd99afc605c','2027-01-09 05:09:10.715');
INSERT INTO "schemaversion" VALUES(2,'devices','0cd51da054f68743353024ef09b0216f','2027-01-09 05:09:10.716');
INSERT INTO "schemaversion" VALUES(3,'alerts','b9e4f4192dbdfa5c00922a5b1c1d9226','2027-01-09 05:09:10.717');
INSERT INTO "schemaversion" VALUES(4,'analytics','47c4a76cb71f41253abbacd8c0e0d77c','2027-01-09 05:09:10.717');
CREATE TABLE strikes (
  ingest_sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL,
  time_ms INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  type TEXT NOT NULL,
  polarity TEXT NOT NULL,
  peak_current_ka REAL NOT NULL,
  source TEXT NOT NULL,
  grid_cell_id INTEGER NOT NULL,
  time_bucket INTEGER NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL,
  z REAL NOT NULL,
  UNIQUE (time_ms, id)
) STRICT;
INSERT INTO "strikes" VALUES(1,'a6712572-e394-480b-abca-7a37c1164675',1748800800000,2.80008613165535500408e+01,-8.24023819547823279697e+01,'ground','neg',20.0,'feed',170115,1943112,1.16738143907654620679e-01,-8.75189233595734084047e-01,4.6948483591603612508e-01);
CREATE INDEX strikes_by_cell
  ON strikes (grid_cell_id, time_bucket, time_ms, x, y, z, peak_current_ka);
CREATE INDEX devices_without_token ON devices (last_active_ms)
  WHERE push_token IS NULL;
CREATE INDEX active_alert_zones ON alert_zones (last_strike_ms)
  WHERE last_strike_ms IS NOT NULL;
CREATE INDEX alert_events_by_device ON alert_events (device_key);
CREATE INDEX outbox_by_due_time ON outbox (platform, next_attempt_ms);
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('places',1);
INSERT INTO "sqlite_sequence" VALUES('strikes',1);
INSERT INTO "sqlite_sequence" VALUES('alert_events',1);
COMMIT;
