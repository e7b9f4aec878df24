import { describe, expect, it } from "vitest";

import parseUalfRecord from "./parseUalfRecord.js";

function buildRecord({
  version = 0,
  time = "2025 06 01 14 03 22 0",
  position = "27.9500 -82.4600",
  current = "-162",
  cloudIndicator = "0",
} = {}) {
  return `${version} ${time} ${position} ${current} 0 4 4 0.00 0.40 0.40 1.00 0.0 0.0 -0.0 ${cloudIndicator} 1 0 1`;
}

describe("parseUalfRecord", () => {
  it.each([0, 1])("parses a version %i record", (version) => {
    expect(parseUalfRecord(buildRecord({ version }))).toEqual({
      id: expect.stringMatching(/^[\w-]{11}$/),
      timeMs: Date.parse("2025-06-01T14:03:22Z"),
      lat: 27.95,
      lon: -82.46,
      type: "ground",
      polarity: "neg",
      peakCurrentKA: 162,
      source: "feed",
    });
  });

  it("parses a tab-separated version 2 record", () => {
    const record =
      "2 3 2025 6 1 14 3 22 500000000 -16.8 179.97 0 0 21 0 0 0 5 7 12.5 1.2 0.4 0.8 0.0 0.0 0.0 1 1 0 1\r";

    expect(parseUalfRecord(record.replaceAll(" ", "\t"))).toMatchObject({
      timeMs: Date.parse("2025-06-01T14:03:22.500Z"),
      lat: -16.8,
      lon: 179.97,
      type: "cloud",
      polarity: "pos",
      peakCurrentKA: 21,
    });
  });

  it.each([
    [
      "unpadded nanoseconds",
      "2025 6 1 14 3 22 2216448",
      "2025-06-01T14:03:22.002Z",
    ],
    ["a leap second", "2016 12 31 23 59 60 0", "2017-01-01T00:00:00Z"],
  ])("reads a time with %s", (_, time, expectedTime) => {
    expect(parseUalfRecord(buildRecord({ time })).timeMs).toBe(
      Date.parse(expectedTime),
    );
  });

  it("reads a current of 0 as a negative strike", () => {
    expect(parseUalfRecord(buildRecord({ current: "0" }))).toMatchObject({
      polarity: "neg",
      peakCurrentKA: 0,
    });
  });

  it("derives the same id whatever the padding of the fields", () => {
    const unpaddedRecord = buildRecord({
      time: "2025 6 1 14 3 22 0",
      position: "27.95 -82.46",
    });

    expect(parseUalfRecord(unpaddedRecord).id).toBe(
      parseUalfRecord(buildRecord()).id,
    );
  });

  it("derives different ids for strokes that differ only in current", () => {
    expect(parseUalfRecord(buildRecord({ current: "-20" })).id).not.toBe(
      parseUalfRecord(buildRecord({ current: "-21" })).id,
    );
  });

  it.each([
    [{ version: 3 }, "UALF version must be 0, 1 or 2, received 3"],
    [{ version: 2 }, "UALF version 2 requires 30 fields, received 25"],
    [{ time: "2025 02 30 14 03 22 0" }, "UALF time is invalid"],
    [{ time: "25 06 01 14 03 22 0" }, "UALF time is invalid"],
    [{ time: "2025 06 01 14 60 22 0" }, "UALF time is invalid"],
    [{ position: "91 0" }, "lat must be between -90 and 90, received 91"],
    [{ position: "0 181" }, "lon must be between -180 and 180, received 181"],
    [{ position: "27,95 -82,46" }, "lat must be between -90 and 90"],
    [{ current: "Infinity" }, "peakCurrentKA must be between 0 and 9999"],
    [{ cloudIndicator: "2" }, "type must be ground or cloud"],
  ])("rejects a record with %j", (fields, expectedMessage) => {
    expect(() => parseUalfRecord(buildRecord(fields))).toThrow(expectedMessage);
  });

  it("rejects a line above the length limit", () => {
    expect(() => parseUalfRecord("0".repeat(1025))).toThrow(
      "UALF line exceeds 1024 characters",
    );
  });
});
