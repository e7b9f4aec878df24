import { SaxesParser } from "saxes";

import FeedError from "../FeedError.js";
import iterateChunks from "./iterateChunks.js";

function assertFeatureCollection(rootElement) {
  if (rootElement.local !== "FeatureCollection") {
    throw new FeedError(
      `WFS root element must be FeatureCollection, received ${rootElement.local}`,
    );
  }
}

/**
 * Reads a WFS response and returns, for each member, the text of its position
 * and value lists and the names of its value columns.
 *
 * @throws {FeedError} If `text` is not a well-formed feature collection.
 */
export default async function readWfsCoverages(text) {
  const parser = new SaxesParser({ xmlns: true });
  const coverages = [];
  let rootElement = null;
  let coverage = { fieldNames: [] };
  let elementText = "";

  parser.on("error", () => {
    throw new FeedError(`WFS response is malformed XML at line ${parser.line}`);
  });
  parser.on("opentag", (element) => {
    rootElement ??= element;
    assertFeatureCollection(rootElement);
    elementText = "";
  });
  parser.on("text", (content) => (elementText += content));
  parser.on("cdata", (content) => (elementText += content));
  parser.on("closetag", (element) => {
    switch (element.local) {
      case "positions":
        coverage.positionList = elementText;
        break;
      case "doubleOrNilReasonTupleList":
        coverage.valueList = elementText;
        break;
      case "field":
        coverage.fieldNames.push(element.attributes.name?.value);
        break;
      case "member":
        coverages.push(coverage);
        coverage = { fieldNames: [] };
        break;
    }
  });

  for await (const chunk of iterateChunks(text.trimStart())) {
    parser.write(chunk);
  }
  parser.close();

  // Only the service's own count proves that a response without members means
  // "no strikes" and not "features in a structure that is not read here".
  const numberReturned = Number(rootElement.attributes.numberReturned?.value);
  if (coverages.length === 0 && numberReturned !== 0) {
    throw new FeedError(
      `WFS response has no member, but numberReturned is ${numberReturned}`,
    );
  }
  return coverages;
}
