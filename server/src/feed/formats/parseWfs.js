import createStrike from "../createStrike.js";
import FeedError from "../FeedError.js";
import classifyStroke from "./classifyStroke.js";
import parseRecords from "./parseRecords.js";
import readWfsCoverages from "./readWfsCoverages.js";

const POSITION_SIZE = 3;

function* iterateTuples(list, tupleSize) {
  let tuple = [];
  for (const [token] of list.matchAll(/\S+/g)) {
    tuple.push(Number(token));
    if (tuple.length === tupleSize) {
      yield tuple;
      tuple = [];
    }
  }
  if (tuple.length > 0) {
    throw new FeedError(
      `WFS tuple requires ${tupleSize} values, received ${tuple.length}`,
    );
  }
}

function getFieldIndex(fieldNames, fieldName) {
  if (!fieldNames.includes(fieldName)) {
    throw new FeedError(`WFS coverage has no ${fieldName} field`);
  }
  return fieldNames.indexOf(fieldName);
}

function* iterateCoverageRecords({ positionList, valueList, fieldNames }) {
  if (positionList === undefined || valueList === undefined) {
    throw new FeedError("WFS member is not a multipoint coverage");
  }
  const currentIndex = getFieldIndex(fieldNames, "peak_current");
  const cloudIndex = getFieldIndex(fieldNames, "cloud_indicator");
  const valueTuples = iterateTuples(valueList, fieldNames.length);

  for (const position of iterateTuples(positionList, POSITION_SIZE)) {
    const values = valueTuples.next().value;
    if (!values) {
      throw new FeedError("WFS coverage has more positions than value tuples");
    }
    yield [...position, values[currentIndex], values[cloudIndex]];
  }
  if (!valueTuples.next().done) {
    throw new FeedError("WFS coverage has more value tuples than positions");
  }
}

function* iterateRecords(coverages) {
  for (const coverage of coverages) yield* iterateCoverageRecords(coverage);
}

function parseWfsRecord([lat, lon, timeS, signedCurrentKA, cloudIndicator]) {
  return createStrike({
    timeMs: Math.round(timeS * 1000),
    lat,
    lon,
    // A missing measurement is NaN. The strike was still located and must
    // alert, so it reads as 0 kA or as a ground strike.
    ...classifyStroke(signedCurrentKA || 0, cloudIndicator || 0),
  });
}

/** Parses a WFS 2.0 response with GML multipoint coverages. */
export default async function parseWfs(text) {
  const coverages = await readWfsCoverages(text);
  return parseRecords(iterateRecords(coverages), parseWfsRecord);
}
