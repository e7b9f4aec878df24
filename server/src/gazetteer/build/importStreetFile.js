import { basename } from "node:path";
import createStreetWriter from "./createStreetWriter.js";
import importGeoJson from "./importGeoJson.js";
import importOsmExtract from "./importOsmExtract.js";

const PROGRESS_STEP_PERCENT = 5;

/** Imports an OSM PBF or GeoJSON file. Any error names `path`. */
export default async function importStreetFile({
  path,
  repository,
  onProgress,
}) {
  const writer = createStreetWriter(repository);
  const isGeoJson = /\.(geo)?json$/i.test(path);
  const importFile = isGeoJson ? importGeoJson : importOsmExtract;
  let reportedPercent = 0;

  function reportFraction(fraction) {
    const percent = Math.floor(fraction * 100);
    if (percent < reportedPercent + PROGRESS_STEP_PERCENT) return;
    reportedPercent = percent;
    onProgress(`${basename(path)}: ${percent}%`);
  }

  try {
    const attribution = await importFile({
      path,
      writer,
      onProgress: reportFraction,
    });
    const { wayCount, addressCount } = writer.getCounts();
    if (wayCount + addressCount === 0) {
      throw new Error("it contains no named street and no address");
    }
    if (attribution) repository.addAttribution(attribution);
    onProgress(
      `${basename(path)}: ${wayCount} street sections, ${addressCount} addresses`,
    );
  } catch (cause) {
    throw new Error(`Cannot import ${path}: ${cause.message}`, { cause });
  }
}
