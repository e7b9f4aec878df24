import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import { buildFeedStrike } from "../../test/support/feedBuilders.js";
import formatFeed from "../../test/support/formatFeed.js";
import parseFeed from "./parseFeed.js";

const PROPERTY_OPTIONS = { seed: 20250601, numRuns: 500 };
const STRIKES = [
  buildFeedStrike(),
  buildFeedStrike({ lat: -16.8, lon: 179.97, type: "cloud", polarity: "pos" }),
];

async function getParseOutcome(format, bytes) {
  return parseFeed(format, new TextDecoder().decode(bytes)).then(
    () => "parsed",
    (error) => error.name,
  );
}

describe.each(["ualf", "wfs", "json"])("parseFeed for %s", (format) => {
  it("returns the strikes of a document", async () => {
    expect(await parseFeed(format, formatFeed(format, STRIKES))).toMatchObject({
      strikes: STRIKES,
      rejectedCount: 0,
    });
  });

  it("accepts a document without strikes", async () => {
    expect(
      await parseFeed(format, `${formatFeed(format, [])}\n`),
    ).toMatchObject({
      strikes: [],
      rejectedCount: 0,
    });
  });

  it("skips and counts an invalid record", async () => {
    const text = formatFeed(format, [buildFeedStrike({ lat: 91 }), ...STRIKES]);

    expect(await parseFeed(format, text)).toMatchObject({
      strikes: STRIKES,
      rejectedCount: 1,
    });
  });

  it("reads records that span the chunks of a large document", async () => {
    const text = formatFeed(format, Array(5000).fill(buildFeedStrike()));

    expect((await parseFeed(format, text)).strikes).toHaveLength(5000);
  });

  it("lets the event loop run while it parses a large document", async () => {
    const text = formatFeed(format, Array(5000).fill(buildFeedStrike()));
    const otherTask = vi.fn();
    setImmediate(otherTask);

    await parseFeed(format, text);

    expect(otherTask).toHaveBeenCalled();
  });

  it("throws nothing but FeedError on arbitrary bytes", async () => {
    const property = fc.asyncProperty(
      fc.uint8Array({ size: "medium" }),
      async (bytes) => {
        expect(await getParseOutcome(format, bytes)).toBeOneOf([
          "parsed",
          "FeedError",
        ]);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it("throws nothing but FeedError on a corrupted document", async () => {
    const documentBytes = [...Buffer.from(formatFeed(format, STRIKES))];
    const property = fc.asyncProperty(
      fc.nat(documentBytes.length),
      fc.nat(40),
      fc.oneof(
        fc.uint8Array(),
        fc.string().map((text) => Buffer.from(text)),
      ),
      async (offset, deleteCount, insertedBytes) => {
        const bytes = Buffer.from(
          documentBytes.toSpliced(offset, deleteCount, ...insertedBytes),
        );

        expect(await getParseOutcome(format, bytes)).toBeOneOf([
          "parsed",
          "FeedError",
        ]);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
