import Database from "better-sqlite3";

/** Holds the nodes and ways of one extract in a temporary database, since they can exceed memory. */
export default function createGeometryRepository() {
  const database = new Database("");
  database.exec(`
    CREATE TABLE nodes (id INTEGER PRIMARY KEY, lon REAL, lat REAL);
    CREATE TABLE ways (id INTEGER PRIMARY KEY, node_ids TEXT);
    BEGIN`);
  const insertNode = database.prepare("REPLACE INTO nodes VALUES (?, ?, ?)");
  const insertWay = database.prepare("REPLACE INTO ways VALUES (?, ?)");
  const selectWayCoordinates = database.prepare(`
    SELECT lon, lat FROM ways, json_each(node_ids) AS node_id
    LEFT JOIN nodes ON nodes.id = node_id.value
    WHERE ways.id = ? ORDER BY node_id.key`);

  return {
    addNode: ({ id, lon, lat }) => insertNode.run(id, lon, lat),

    addWay: ({ id, refs }) => insertWay.run(id, JSON.stringify(refs)),

    /** Returns [lon, lat] for each node of a way, and null for a node outside the extract. */
    getWayCoordinates: (wayId) =>
      selectWayCoordinates
        .all(wayId)
        .map(({ lon, lat }) => (lon === null ? null : [lon, lat])),

    close: () => database.close(),
  };
}
