import { describe, expect, it } from "vitest";

import {
  formatWfsCollection,
  formatWfsMember,
} from "../../../test/support/formatFeed.js";
import parseWfs from "./parseWfs.js";

function buildMember(overrides) {
  return formatWfsMember({
    positionList: "60.17 24.94 1748786602",
    valueList: "1.0 27.0 1.0",
    fieldNames: ["multiplicity", "peak_current", "cloud_indicator"],
    ...overrides,
  });
}

function buildDocument(overrides) {
  return formatWfsCollection([buildMember(overrides)]);
}

describe("parseWfs", () => {
  it("takes the column order from the field names", async () => {
    const { strikes } = await parseWfs(
      buildDocument({
        valueList: "0 -31",
        fieldNames: ["cloud_indicator", "peak_current"],
      }),
    );

    expect(strikes).toMatchObject([
      { type: "ground", polarity: "neg", peakCurrentKA: 31 },
    ]);
  });

  it("reads every member", async () => {
    const { strikes } = await parseWfs(
      formatWfsCollection([buildMember(), buildMember()]),
    );

    expect(strikes).toHaveLength(2);
  });

  it("keeps a located strike whose measurements are missing", async () => {
    const { strikes } = await parseWfs(
      buildDocument({ valueList: "NaN NaN NaN" }),
    );

    expect(strikes).toMatchObject([
      { lat: 60.17, type: "ground", peakCurrentKA: 0 },
    ]);
  });

  it.each([
    [{ valueList: "" }, "more positions than value tuples"],
    [{ valueList: "1 27 1 1 6 0" }, "more value tuples than positions"],
    [{ positionList: "60.17 24.94" }, "tuple requires 3 values, received 2"],
    [{ fieldNames: ["cloud_indicator"] }, "has no peak_current field"],
  ])("rejects a coverage with %j", async (overrides, expectedMessage) => {
    await expect(parseWfs(buildDocument(overrides))).rejects.toThrow(
      expectedMessage,
    );
  });

  it.each([
    ["an empty body", "", "malformed XML"],
    ["a truncated document", buildDocument().slice(0, -30), "malformed XML"],
    ["an exception report", "<ExceptionReport/>", "received ExceptionReport"],
    [
      "a count without members",
      formatWfsCollection([], 1),
      "numberReturned is 1",
    ],
    [
      "features of another type",
      formatWfsCollection(["<wfs:member><gml:Point/></wfs:member>"]),
      "not a multipoint coverage",
    ],
  ])("rejects %s", async (_, text, expectedMessage) => {
    await expect(parseWfs(text)).rejects.toThrow(expectedMessage);
  });
});
