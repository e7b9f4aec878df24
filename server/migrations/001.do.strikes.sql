CREATE TABLE strikes (
  -- AUTOINCREMENT: after a week without strikes the table is empty, and a
  -- plain rowid would restart below the matcher's cursor.
  ingest_sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL,
  time_ms INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  type TEXT NOT NULL,
  polarity TEXT NOT NULL,
  peak_current_ka REAL NOT NULL,
  source TEXT NOT NULL,
  -- Derived from the position and the time, for strikes_by_cell.
  grid_cell_id INTEGER NOT NULL,
  time_bucket INTEGER NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL,
  z REAL NOT NULL,
  UNIQUE (time_ms, id)
) STRICT;

-- Covers the history query and already has its GROUP BY order.
CREATE INDEX strikes_by_cell
  ON strikes (grid_cell_id, time_bucket, time_ms, x, y, z, peak_current_ka);

-- Disjoint periods for which every strike of the feed is stored.
CREATE TABLE coverage_intervals (
  start_ms INTEGER PRIMARY KEY,
  end_ms INTEGER NOT NULL CHECK (end_ms >= start_ms)
) STRICT;
