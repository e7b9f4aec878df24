-- Localities come first, by descending population, so id order is rank order.
CREATE TABLE features (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('locality', 'postcode', 'street')),
  name TEXT NOT NULL,
  region TEXT,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  population INTEGER NOT NULL,
  search_name TEXT NOT NULL,
  -- Comma-separated.
  search_aliases TEXT NOT NULL,
  -- Tokens that may follow the name in a query: town, state, country.
  search_context TEXT NOT NULL
);
CREATE INDEX features_by_search_name ON features (search_name);

-- The rowid is features.id. Text arrives normalized, so the tokenizer only splits it.
-- Without a prefix index of its length, "florida"* would read every row in Florida.
CREATE VIRTUAL TABLE feature_index USING fts5 (
  name, aliases, context, kind, cells,
  content = '', columnsize = 0, detail = column,
  prefix = '1 2 3 4 5 6 7 8 9 10',
  tokenize = "ascii tokenchars '-'"
);

-- The id is features.id.
CREATE VIRTUAL TABLE locality_bounds USING rtree (id, west, east, south, north);

-- A short piece of a street. `coordinates` is a JSON array of [lon, lat].
CREATE VIRTUAL TABLE street_lines USING rtree (
  id, west, east, south, north, +street_id, +coordinates
);

CREATE TABLE addresses (
  street_id INTEGER NOT NULL REFERENCES features (id),
  search_number TEXT NOT NULL,
  -- 0 when search_number is only part of house_number, as "15" is of "15-17".
  is_exact INTEGER NOT NULL,
  house_number TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  PRIMARY KEY (street_id, search_number)
) WITHOUT ROWID;

CREATE TABLE us_states (search_name TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE attributions (text TEXT NOT NULL UNIQUE);
