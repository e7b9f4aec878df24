import { JSONParser } from "@streamparser/json";
import { parseISO } from "date-fns/parseISO";

import createStrike from "../createStrike.js";
import FeedError from "../FeedError.js";
import iterateChunks from "./iterateChunks.js";
import parseRecords from "./parseRecords.js";

const MAX_LABEL_LENGTH = 64;
// Without an offset, a time would be read in the server's own time zone.
const TIME_WITH_OFFSET_PATTERN =
  /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d(:?\d\d)?)$/;

// JSON.parse would block the event loop for the whole of a large response.
async function readArrayElements(text) {
  if (!text.trimStart().startsWith("[")) {
    throw new FeedError("JSON feed must be an array of strikes");
  }
  const elements = [];
  const parser = new JSONParser({ paths: ["$.*"] });
  parser.onValue = ({ value }) => elements.push(value);
  try {
    for await (const chunk of iterateChunks(text)) parser.write(chunk);
  } catch {
    throw new FeedError(`JSON is malformed after ${elements.length} elements`);
  }
  if (!parser.isEnded) {
    throw new FeedError(`JSON is truncated after ${elements.length} elements`);
  }
  return elements;
}

function parseTimeMs(time) {
  if (typeof time !== "string" || !TIME_WITH_OFFSET_PATTERN.test(time)) {
    throw new FeedError("time must be an ISO 8601 string with a UTC offset");
  }
  return parseISO(time).getTime();
}

// An unusable `id` or `source` is replaced: it is no reason to lose a strike.
function parseLabel(value) {
  const label = Number.isSafeInteger(value) ? String(value) : value;
  const isUsable =
    typeof label === "string" && label && label.length <= MAX_LABEL_LENGTH;
  return isUsable ? label : undefined;
}

function parseJsonRecord(record) {
  return createStrike({
    timeMs: parseTimeMs(record?.time),
    id: parseLabel(record.id),
    lat: record.lat,
    lon: record.lon,
    type: record.type,
    polarity: record.polarity,
    peakCurrentKA: record.peakCurrentKA,
    source: parseLabel(record.source),
  });
}

/** Parses a JSON array of strikes in the shape that `GET /strikes` returns. */
export default async function parseJson(text) {
  return parseRecords(await readArrayElements(text), parseJsonRecord);
}
