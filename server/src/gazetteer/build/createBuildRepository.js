import { readFileSync } from "node:fs";
import Database from "better-sqlite3";
import createGazetteerRepository from "../createGazetteerRepository.js";
import { SCHEMA_VERSION } from "../schemaVersion.js";
import { getCellTokens } from "../searchCells.js";
import { getSearchText } from "../text/searchText.js";

const SCHEMA_URL = new URL("schema.sql", import.meta.url);

function getFeatureRow(kind, feature) {
  const { name, aliases = [], region, searchContext, lat, lon } = feature;
  const searchName = getSearchText(name);
  const searchAliases = [...new Set(aliases.map(getSearchText))]
    .filter((alias) => alias !== "" && alias !== searchName)
    .join(",");
  return {
    kind,
    name,
    region,
    lat,
    lon,
    population: feature.population ?? 0,
    searchName,
    searchAliases,
    searchContext,
  };
}

function getBounds(coordinates) {
  const lons = coordinates.map(([lon]) => lon);
  const lats = coordinates.map(([, lat]) => lat);
  return {
    west: Math.min(...lons),
    east: Math.max(...lons),
    south: Math.min(...lats),
    north: Math.max(...lats),
  };
}

/**
 * Creates an empty gazetteer in an unnamed SQLite database. It spills to a
 * temporary file that disappears with the process, however the build ends.
 */
export default function createBuildRepository() {
  const database = new Database("");
  database.exec(readFileSync(SCHEMA_URL, "utf8"));
  database.pragma(`user_version = ${SCHEMA_VERSION}`);
  database.exec(`
    CREATE TEMP TABLE street_keys (key TEXT PRIMARY KEY, street_id INTEGER) WITHOUT ROWID;
    BEGIN`);

  const insertFeature = database.prepare(`
    INSERT INTO features VALUES (NULL, @kind, @name, @region, @lat, @lon,
      @population, @searchName, @searchAliases, @searchContext)`);
  const insertLocalityBounds = database.prepare(
    "INSERT INTO locality_bounds VALUES (?, @lon, @lon, @lat, @lat)",
  );
  const insertStreetKey = database.prepare(
    "INSERT INTO street_keys VALUES (?, ?)",
  );
  const selectStreetId = database
    .prepare("SELECT street_id FROM street_keys WHERE key = ?")
    .pluck();
  const insertStreetLine = database.prepare(
    "INSERT INTO street_lines VALUES (NULL, @west, @east, @south, @north, ?, ?)",
  );
  const upsertAddress = database.prepare(`
    INSERT INTO addresses
    VALUES (@streetId, @searchNumber, @isExact, @houseNumber, @lat, @lon)
    ON CONFLICT DO UPDATE
    SET is_exact = 1, house_number = @houseNumber, lat = @lat, lon = @lon
    WHERE excluded.is_exact > is_exact`);
  const insertState = database.prepare(
    "INSERT OR IGNORE INTO us_states VALUES (?)",
  );
  const insertAttribution = database.prepare(
    "INSERT OR IGNORE INTO attributions VALUES (?)",
  );

  function addFeature(kind, feature) {
    return insertFeature.run(getFeatureRow(kind, feature)).lastInsertRowid;
  }

  return {
    ...createGazetteerRepository(database),

    addLocality(locality) {
      insertLocalityBounds.run(addFeature("locality", locality), locality);
    },

    addPostcode(postcode) {
      addFeature("postcode", postcode);
      insertState.run(getSearchText(postcode.stateName));
    },

    findStreetId: (key) => selectStreetId.get(key),

    /** Returns the new street's id, which `findStreetId` then gives for `key`. */
    addStreet(key, street) {
      const streetId = addFeature("street", street);
      insertStreetKey.run(key, streetId);
      return streetId;
    },

    addStreetLine(streetId, coordinates) {
      const json = JSON.stringify(coordinates);
      insertStreetLine.run(streetId, json, getBounds(coordinates));
    },

    /** The first exact address with a given street and `searchNumber` is kept. */
    addAddress(address) {
      upsertAddress.run({ ...address, isExact: Number(address.isExact) });
    },

    addAttribution(text) {
      insertAttribution.run(text);
    },

    /** Builds the text index and writes a compacted copy to `path`, which must not exist. */
    saveFile(path) {
      database.function("get_cell_tokens", (lat, lon) =>
        getCellTokens({ lat, lon }).join(" "),
      );
      database.exec(`
        INSERT INTO feature_index (rowid, name, aliases, context, kind, cells)
        SELECT id, search_name, search_aliases, search_context, kind, get_cell_tokens(lat, lon)
        FROM features;
        INSERT INTO feature_index (feature_index) VALUES ('optimize');
        COMMIT`);
      database.prepare("VACUUM INTO ?").run(path);
    },

    close: () => database.close(),
  };
}
