import { describe, expect, it } from "vitest";

import parseJson from "./parseJson.js";

function buildDocument(overrides) {
  return JSON.stringify([
    {
      id: "s1",
      time: "2025-06-01T14:03:22Z",
      lat: 47.6,
      lon: -122.3,
      type: "ground",
      polarity: "neg",
      peakCurrentKA: 162,
      source: "vendor",
      ...overrides,
    },
  ]);
}

describe("parseJson", () => {
  it("keeps the id and source of a record", async () => {
    const { strikes } = await parseJson(buildDocument());

    expect(strikes).toMatchObject([{ id: "s1", source: "vendor" }]);
  });

  it("converts a numeric id to a string", async () => {
    const { strikes } = await parseJson(buildDocument({ id: 42 }));

    expect(strikes[0].id).toBe("42");
  });

  it.each([undefined, null, "", "x".repeat(65)])(
    "derives an id in place of %j",
    async (id) => {
      const { strikes } = await parseJson(buildDocument({ id }));

      expect(strikes[0].id).toMatch(/^[\w-]{11}$/);
    },
  );

  it("applies the UTC offset of a time", async () => {
    const { strikes } = await parseJson(
      buildDocument({ time: "2025-06-01T10:03:22.250-04:00" }),
    );

    expect(strikes[0].timeMs).toBe(Date.parse("2025-06-01T14:03:22.250Z"));
  });

  it.each([
    [{ time: "2025-06-01T14:03:22" }, "with a UTC offset"],
    [{ time: 1748786602 }, "time must be an ISO 8601 string"],
    [{ time: "2025-02-30T14:03:22Z" }, "timeMs must be between"],
    [{ lat: null }, "lat must be a number"],
    [{ lon: "-122.3" }, "lon must be a number, received string"],
    [{ type: "CG" }, "type must be ground or cloud"],
    [{ polarity: "-" }, "polarity must be pos or neg"],
    [{ peakCurrentKA: -162 }, "peakCurrentKA must be between 0 and 9999"],
  ])("rejects a record with %j", async (overrides, expectedReason) => {
    expect(await parseJson(buildDocument(overrides))).toEqual({
      strikes: [],
      rejectedCount: 1,
      rejectionReason: expect.stringContaining(expectedReason),
    });
  });

  it("rejects elements that are not objects", async () => {
    expect((await parseJson('[null, 1, "a", []]')).rejectedCount).toBe(4);
  });

  it.each([
    ["", "JSON feed must be an array"],
    ['{"error": "quota"}', "JSON feed must be an array"],
    ['[{}, {"id": ', "JSON is truncated after 1 elements"],
    ["[{} {}]", "JSON is malformed after 1 elements"],
    ["[] <html>", "JSON is malformed"],
  ])("rejects the document %j", async (text, expectedMessage) => {
    await expect(parseJson(text)).rejects.toThrow(expectedMessage);
  });
});
