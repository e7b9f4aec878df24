import { describe, expect, it } from "vitest";

import { buildFeedStrike } from "../../../test/support/feedBuilders.js";
import { formatUalf } from "../../../test/support/formatFeed.js";
import parseUalf from "./parseUalf.js";

const RECORD = formatUalf([buildFeedStrike()]).trim();

describe("parseUalf", () => {
  it.each([
    ["CRLF line endings", `${RECORD}\r\n${RECORD}\r\n`],
    ["CR line endings", `${RECORD}\r${RECORD}\r`],
    ["blank lines", `\n${RECORD}\n \n\n${RECORD}\n\n`],
    ["no final line terminator", `${RECORD}\n${RECORD}`],
  ])("accepts %s", async (_, text) => {
    expect(await parseUalf(text)).toMatchObject({
      strikes: [buildFeedStrike(), buildFeedStrike()],
      rejectedCount: 0,
      isTruncated: false,
    });
  });

  it("reports why the first invalid record was rejected", async () => {
    const { rejectionReason } = await parseUalf(`0 2025\n7\n${RECORD}\n`);

    expect(rejectionReason).toBe(
      "UALF version 0 requires 25 fields, received 2",
    );
  });

  it("flags a document that ends inside a record", async () => {
    expect(await parseUalf(`${RECORD}\n${RECORD.slice(0, 40)}`)).toMatchObject({
      strikes: [buildFeedStrike()],
      isTruncated: true,
    });
  });
});
