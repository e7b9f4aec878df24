import { hash } from "node:crypto";

import FeedError from "./FeedError.js";

const DEFAULT_SOURCE = "feed";
const MAX_PEAK_CURRENT_KA = 9999;
// 66 bits. Ids are sent to phones with every strike, so they stay short.
const DERIVED_ID_LENGTH = 11;

function assertInRange(name, value, minimum, maximum) {
  if (typeof value !== "number") {
    throw new FeedError(`${name} must be a number, received ${typeof value}`);
  }
  if (!(value >= minimum && value <= maximum)) {
    throw new FeedError(
      `${name} must be between ${minimum} and ${maximum}, received ${value}`,
    );
  }
}

function assertOneOf(name, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new FeedError(`${name} must be ${allowedValues.join(" or ")}`);
  }
}

/**
 * Validates the fields of one record and returns the internal strike. Without
 * an `id` it derives one from the content, so a repeated record is a duplicate.
 *
 * @throws {FeedError} If a field is missing or out of range.
 */
export default function createStrike(fields) {
  const { timeMs, lat, lon, type, polarity, peakCurrentKA } = fields;
  assertInRange("timeMs", timeMs, 0, Number.MAX_SAFE_INTEGER);
  assertInRange("lat", lat, -90, 90);
  assertInRange("lon", lon, -180, 180);
  assertInRange("peakCurrentKA", peakCurrentKA, 0, MAX_PEAK_CURRENT_KA);
  assertOneOf("type", type, ["ground", "cloud"]);
  assertOneOf("polarity", polarity, ["pos", "neg"]);

  const content = `${timeMs} ${lat} ${lon} ${type} ${polarity} ${peakCurrentKA}`;
  const id =
    fields.id ??
    hash("sha256", content, "base64url").slice(0, DERIVED_ID_LENGTH);
  const source = fields.source ?? DEFAULT_SOURCE;
  return { id, timeMs, lat, lon, type, polarity, peakCurrentKA, source };
}
