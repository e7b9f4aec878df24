import { stat } from "node:fs/promises";
import { getCenterOfBounds } from "geolib";
import createGeometryRepository from "./createGeometryRepository.js";
import readOsmBlocks from "./readOsmBlocks.js";

const ATTRIBUTION = "© OpenStreetMap contributors (ODbL)";
const TAG_KEYS = [
  "highway",
  "name",
  "ref",
  "alt_name",
  "name:en",
  "addr:housenumber",
  "addr:street",
  "addr:place",
  "addr:city",
];
/** Values of `highway` that do not describe an existing street or path. */
const EXCLUDED_HIGHWAYS = new Set([
  "abandoned",
  "bus_stop",
  "construction",
  "corridor",
  "elevator",
  "platform",
  "proposed",
  "razed",
]);

/** Splits a way at its absent nodes: joining across the gap would invent a segment. */
function splitAtGaps(coordinates) {
  const lines = [[]];
  for (const coordinate of coordinates) {
    if (coordinate) lines.at(-1).push(coordinate);
    else lines.push([]);
  }
  return lines.filter((line) => line.length >= 2);
}

function importStreet({ id, tags }, geometry, writer) {
  // Most motorways have only a `ref`, such as "I 75".
  const [name, ...aliases] = ["name", "ref", "alt_name", "name:en"]
    .flatMap((key) => tags[key]?.split(";"))
    .filter(Boolean);
  if (!name || EXCLUDED_HIGHWAYS.has(tags.highway)) return;

  for (const coordinates of splitAtGaps(geometry.getWayCoordinates(id))) {
    writer.addStreet({ name, aliases, coordinates });
  }
}

/** Returns the center of a node, way or relation, or null when it lies outside the extract. */
function getPosition({ type, id, lat, lon, members }, geometry) {
  if (type === "node") return { lat, lon };

  const wayIds =
    type === "way"
      ? [id]
      : members.filter((member) => member.type === "way").map(({ ref }) => ref);
  const coordinates = wayIds
    .flatMap(geometry.getWayCoordinates)
    .filter(Boolean);
  if (coordinates.length === 0) return null;
  const { latitude, longitude } = getCenterOfBounds(coordinates);
  return { lat: latitude, lon: longitude };
}

function importAddress(element, geometry, writer) {
  const { tags } = element;
  const streetName = tags["addr:street"] ?? tags["addr:place"];
  const position = getPosition(element, geometry);
  if (!streetName || !position) return;

  writer.addAddress({
    streetName,
    houseNumbers: tags["addr:housenumber"],
    townName: tags["addr:city"],
    position,
  });
}

function importElement(element, geometry, writer) {
  const { type, tags } = element;
  if (type === "node") geometry.addNode(element);
  if (type === "way") geometry.addWay(element);
  if (type === "way" && tags?.highway) importStreet(element, geometry, writer);
  if (tags?.["addr:housenumber"]) importAddress(element, geometry, writer);
}

/**
 * Streams the streets and addresses of a PBF file, sorted by element type as
 * published extracts are, into `writer`. Returns the attribution of the data.
 */
export default async function importOsmExtract({ path, writer, onProgress }) {
  const { size } = await stat(path);
  const geometry = createGeometryRepository();
  try {
    for await (const { elements, bytesRead } of readOsmBlocks(path, TAG_KEYS)) {
      for (const element of elements) importElement(element, geometry, writer);
      onProgress(bytesRead / size);
    }
  } finally {
    geometry.close();
  }
  return ATTRIBUTION;
}
