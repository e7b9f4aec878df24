import fc from "fast-check";
import { describe, expect, it } from "vitest";
import formatTimestamp from "./formatTimestamp.js";

describe("formatTimestamp", () => {
  it("equals Date#toISOString within and across minutes", () => {
    const property = fc.property(
      fc.integer({ min: -90_000, max: 90_000 }),
      (offsetMs) => {
        const timeMs = Date.UTC(2026, 0, 1) + offsetMs;

        expect(formatTimestamp(timeMs)).toBe(new Date(timeMs).toISOString());
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
