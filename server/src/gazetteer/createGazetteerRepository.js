export const CANDIDATE_LIMIT = 16;

const FEATURE_COLUMNS = `
  id, kind, name, region, lat, lon, population, search_name AS searchName,
  search_aliases AS searchAliases, search_context AS searchContext`;
const INTERSECTS_BBOX = "east >= ? AND north >= ? AND west <= ? AND south <= ?";

/** An R*Tree has no wraparound, so a bbox across the antimeridian takes two queries. */
function splitAtAntimeridian([west, south, east, north]) {
  if (west <= east) return [[west, south, east, north]];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

/** Quoting keeps FTS5 from reading a token as an operator. Tokens contain no quotes. */
function quoteToken(token) {
  return `"${token}"`;
}

function formatTerm({ tokens, prefix }) {
  const alternatives = tokens.map(quoteToken);
  if (prefix) alternatives.push(`${quoteToken(prefix)}*`);
  return `(${alternatives.join(" OR ")})`;
}

function formatMatchExpression({ terms, nameFields, kind, cellTokens }) {
  const [firstTerm, ...otherTerms] = terms.map(formatTerm);
  const nameColumns = nameFields.join(" ");
  return [
    `{${nameColumns}}: ${firstTerm}`,
    ...otherTerms.map((term) => `{${nameColumns} context}: ${term}`),
    kind && `kind: ${quoteToken(kind)}`,
    cellTokens && `cells: ${formatTerm({ tokens: cellTokens })}`,
  ]
    .filter(Boolean)
    .join(" AND ");
}

export default function createGazetteerRepository(database) {
  const selectByTerms = database.prepare(`
    SELECT ${FEATURE_COLUMNS} FROM features WHERE id IN (
      SELECT rowid FROM feature_index WHERE feature_index MATCH ?
      ORDER BY rowid LIMIT ${CANDIDATE_LIMIT}
    )`);
  const selectByName = database.prepare(`
    SELECT ${FEATURE_COLUMNS} FROM features
    WHERE search_name = @searchName AND (@kind IS NULL OR kind = @kind)
    ORDER BY id LIMIT ${CANDIDATE_LIMIT}`);
  const selectAddress = database.prepare(`
    SELECT house_number AS houseNumber, lat, lon FROM addresses
    WHERE street_id = ? AND search_number = ?`);
  const selectLocalities = database.prepare(`
    SELECT id, name, region, lat, lon, population, search_context AS searchContext
    FROM locality_bounds JOIN features USING (id) WHERE ${INTERSECTS_BBOX}`);
  const selectStreetLines = database.prepare(`
    SELECT name, coordinates FROM street_lines
    JOIN features ON features.id = street_id WHERE ${INTERSECTS_BBOX}`);
  const selectState = database.prepare(
    "SELECT 1 FROM us_states WHERE search_name = ?",
  );
  const selectAttributions = database
    .prepare("SELECT text FROM attributions ORDER BY rowid")
    .pluck();

  return {
    /**
     * Returns the most populous features that contain every term, the first
     * one in `nameFields`. `kind` and `cellTokens` are optional filters.
     */
    findFeaturesByTerms: (criteria) =>
      selectByTerms.all(formatMatchExpression(criteria)),

    findFeaturesByName: ({ searchName, kind = null }) =>
      selectByName.all({ searchName, kind }),

    findAddress: (streetId, searchNumber) =>
      selectAddress.get(streetId, searchNumber),

    findLocalitiesInBbox: (bbox) =>
      splitAtAntimeridian(bbox).flatMap((part) => selectLocalities.all(part)),

    findStreetLinesInBbox: (bbox) =>
      splitAtAntimeridian(bbox)
        .flatMap((part) => selectStreetLines.all(part))
        .map((row) => ({ ...row, coordinates: JSON.parse(row.coordinates) })),

    isUsStateName: (searchName) => Boolean(selectState.get(searchName)),

    getAttributions: () => selectAttributions.all(),
  };
}
