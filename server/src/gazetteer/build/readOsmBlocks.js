import { createReadStream } from "node:fs";
import { OSMTransform } from "osm-pbf-parser-node";

function createFormatError(cause) {
  return new Error(`truncated or invalid OSM PBF data (${cause.message})`, {
    cause,
  });
}

/** OSMTransform throws on invalid input, which would end the process; this emits a stream error. */
class OsmParser extends OSMTransform {
  _transform(chunk, encoding, callback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(createFormatError(error));
    }
  }

  _flush(callback) {
    try {
      super._flush(callback);
    } catch (error) {
      callback(createFormatError(error));
    }
  }
}

/** Yields `{ elements, bytesRead }` for each block of a PBF file, keeping only the `tagKeys` tags. */
export default async function* readOsmBlocks(path, tagKeys) {
  const withTags = { node: tagKeys, way: tagKeys, relation: tagKeys };
  const parser = new OsmParser({ withTags });
  const file = createReadStream(path);
  file.on("error", (error) => parser.destroy(error));
  try {
    for await (const elements of file.pipe(parser)) {
      yield { elements, bytesRead: file.bytesRead };
    }
  } finally {
    file.destroy();
  }
}
