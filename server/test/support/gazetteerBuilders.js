import { writeFileSync } from "node:fs";
import { join } from "node:path";
import pino from "pino";
import { onTestFinished } from "vitest";
import buildGazetteer from "../../src/gazetteer/build/buildGazetteer.js";
import describeRegion from "../../src/gazetteer/build/describeRegion.js";
import openGazetteer from "../../src/gazetteer/openGazetteer.js";
import createTemporaryDirectory from "./createTemporaryDirectory.js";
import encodeOsmPbf from "./encodeOsmPbf.js";

const FLORIDA = { countryCode: "US", stateCode: "FL", stateName: "Florida" };

let lastElementId = 0;

export function buildLocality(overrides) {
  return {
    name: "Tampa",
    lat: 28,
    lon: -82.4,
    population: 380_000,
    ...describeRegion(FLORIDA),
    ...overrides,
  };
}

export function buildOsmElement(type, fields) {
  lastElementId += 1;
  return { type, id: lastElementId, ...fields };
}

/** Returns a node for each of `positions`, followed by their way. */
export function buildOsmWay({ positions, tags }) {
  const nodes = positions.map((position) => buildOsmElement("node", position));
  const nodeIds = nodes.map(({ id }) => id);
  return [...nodes, buildOsmElement("way", { nodeIds, tags })];
}

/** Returns the elements of a straight street that runs about 2 km east from `lat` and `lon`. */
export function buildOsmStreet({ lat = 28, lon = -82.41, ...tags }) {
  return buildOsmWay({
    positions: [
      { lat, lon },
      { lat, lon: lon + 0.02 },
    ],
    tags: { highway: "residential", ...tags },
  });
}

export function buildAddressTags({
  houseNumber = "12",
  street = "Oak Street",
  city,
}) {
  return {
    "addr:housenumber": houseNumber,
    "addr:street": street,
    ...(city && { "addr:city": city }),
  };
}

export function buildOsmAddress({ lat = 28.001, lon = -82.4, ...address }) {
  return buildOsmElement("node", { lat, lon, tags: buildAddressTags(address) });
}

export function writeStreetFile(content, fileName = "extract.osm.pbf") {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, content);
  return path;
}

/** Builds a small gazetteer file and returns its path. */
export async function buildGazetteerFile({
  path = join(createTemporaryDirectory(), "gazetteer.sqlite"),
  ...overrides
} = {}) {
  await buildGazetteer({
    path,
    localities: [buildLocality()],
    postcodes: [],
    streetFiles: [],
    onProgress: () => {},
    ...overrides,
  });
  return path;
}

/** Opens the gazetteer at `path` until the current test ends. */
export async function openTestGazetteer(path, options) {
  const logger = pino({ enabled: false });
  const gazetteer = await openGazetteer({ path, logger, ...options });
  onTestFinished(gazetteer.close);
  return gazetteer;
}

/** Builds and opens a gazetteer from optional `localities` and OSM `elements`. */
export async function createTestGazetteer({ elements, ...overrides } = {}) {
  const streetFiles = elements ? [writeStreetFile(encodeOsmPbf(elements))] : [];
  return openTestGazetteer(
    await buildGazetteerFile({ streetFiles, ...overrides }),
  );
}
