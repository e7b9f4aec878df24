CREATE TABLE analytics_counts (
  utc_date TEXT NOT NULL,
  name TEXT NOT NULL,
  event_count INTEGER NOT NULL,
  PRIMARY KEY (utc_date, name)
) STRICT, WITHOUT ROWID;
