import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import createBuildRepository from "./createBuildRepository.js";
import importStreetFile from "./importStreetFile.js";

const GEONAMES_ATTRIBUTION = "GeoNames (CC BY 4.0)";

/** The rename is atomic, so readers and concurrent builds see only complete files. */
async function replaceFile(path, repository) {
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  try {
    repository.saveFile(temporaryPath);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/**
 * Builds a gazetteer and replaces the file at `path` only on success.
 *
 * @param {object} options
 * @param {string} options.path
 * @param {AsyncIterable<object> | Iterable<object>} options.localities Most populous first.
 * @param {Iterable<object>} options.postcodes
 * @param {string[]} options.streetFiles Paths of OSM PBF or GeoJSON files.
 * @param {(message: string) => void} options.onProgress
 */
export default async function buildGazetteer({
  path,
  localities,
  postcodes,
  streetFiles,
  onProgress,
}) {
  const missingFile = streetFiles.find((file) => !existsSync(file));
  if (missingFile)
    throw new Error(`Cannot import ${missingFile}: no such file`);
  await mkdir(dirname(path), { recursive: true });

  const repository = createBuildRepository();
  try {
    onProgress("Indexing localities");
    for await (const locality of localities) repository.addLocality(locality);
    onProgress("Indexing ZIP codes");
    for (const postcode of postcodes) repository.addPostcode(postcode);
    repository.addAttribution(GEONAMES_ATTRIBUTION);

    for (const file of streetFiles) {
      await importStreetFile({ path: file, repository, onProgress });
    }

    onProgress(`Writing ${path}`);
    await replaceFile(path, repository);
  } finally {
    repository.close();
  }
}
