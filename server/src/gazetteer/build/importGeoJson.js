import { readFile } from "node:fs/promises";

/**
 * Adds each named LineString of a GeoJSON FeatureCollection to `writer`.
 * Returns the collection's optional `attribution` member.
 */
export default async function importGeoJson({ path, writer }) {
  const { features = [], attribution } = JSON.parse(
    await readFile(path, "utf8"),
  );
  for (const { geometry, properties } of features) {
    if (geometry?.type !== "LineString" || !properties?.name) continue;
    writer.addStreet({
      name: properties.name,
      coordinates: geometry.coordinates,
    });
  }
  return attribution;
}
