import { gzipSync } from "node:zlib";

import { describe, expect, it } from "vitest";

import {
  buildFeedContext,
  buildFeedStrike,
  getStoredStrikes,
  NOW_MS,
} from "../../test/support/feedBuilders.js";
import { formatUalf } from "../../test/support/formatFeed.js";
import startMockHttpFeed from "../../test/support/startMockHttpFeed.js";
import { MINUTE_MS } from "../time/durations.js";
import { MAX_RESPONSE_BYTES } from "./limits.js";
import pollFeed from "./pollFeed.js";

const RECORD = formatUalf([buildFeedStrike()]);

async function setUpFeed(configOverrides) {
  const feed = await startMockHttpFeed();
  const context = buildFeedContext(feed, configOverrides);
  return { feed, context, ingestTarget: context.ingestTarget };
}

function sendOversizedBody(response) {
  response.setHeader("content-encoding", "gzip");
  response.end(
    gzipSync(Buffer.alloc(MAX_RESPONSE_BYTES + 1, "\n"), { level: 1 }),
  );
}

describe("pollFeed", () => {
  it.each([
    ["no coverage", null, "13:05"],
    ["coverage until 14:04", { endMs: NOW_MS - MINUTE_MS }, "13:54"],
    ["coverage until 11:05", { endMs: NOW_MS - 180 * MINUTE_MS }, "13:05"],
    [
      "coverage ahead of the clock",
      { endMs: NOW_MS + 30 * MINUTE_MS },
      "13:55",
    ],
  ])(
    "chooses the period to request with %s",
    async (_, coverage, expectedStart) => {
      const { feed, context, ingestTarget } = await setUpFeed();
      ingestTarget.getLatestCoverage.mockReturnValue(coverage);

      await pollFeed(context);

      expect(feed.requests[0].url).toBe(
        `/strikes?start=2025-06-01T${expectedStart}:00Z&end=2025-06-01T14:05:00Z`,
      );
    },
  );

  it("sends the configured Authorization header", async () => {
    const { feed, context } = await setUpFeed({ authorization: "Basic aWQ6" });

    await pollFeed(context);

    expect(feed.requests[0].headers.authorization).toBe("Basic aWQ6");
  });

  it("stores the strikes of the response", async () => {
    const { feed, context } = await setUpFeed();
    feed.publishStrikes([buildFeedStrike()]);

    await pollFeed(context);

    expect(getStoredStrikes(context)).toMatchObject([buildFeedStrike()]);
  });

  it("covers the requested period less the latency", async () => {
    const { context, ingestTarget } = await setUpFeed({ latencyMs: MINUTE_MS });

    await pollFeed(context);

    expect(ingestTarget.addCoverage).toHaveBeenCalledWith(
      NOW_MS - 60 * MINUTE_MS,
      NOW_MS - MINUTE_MS,
    );
  });

  it("counts an invalid record among valid ones", async () => {
    const { feed, context, ingestTarget } = await setUpFeed();
    feed.setHandler((response) => response.end(`0 2025\n${RECORD}`));

    await pollFeed(context);

    expect(ingestTarget.recordRejected).toHaveBeenCalledWith(1);
  });

  it.each([
    ["HTTP 404", (response) => response.writeHead(404).end()],
    ["HTTP 202", (response) => response.writeHead(202).end()],
    ["request failed", (response) => response.socket.resetAndDestroy()],
    [
      "request failed",
      (response) => response.write(RECORD, () => response.destroy()),
    ],
    ["no valid ualf record", (response) => response.end("<html>\n</html>")],
    [
      "ends inside a record",
      (response) => response.end(RECORD + RECORD.slice(0, 40)),
    ],
    ["exceeds 67108864 bytes", sendOversizedBody],
  ])(
    "adds no coverage after the failure %j",
    async (expectedMessage, handler) => {
      const { feed, context, ingestTarget } = await setUpFeed();
      feed.setHandler(handler);

      await expect(pollFeed(context)).rejects.toThrow(expectedMessage);

      expect(ingestTarget.addCoverage).not.toHaveBeenCalled();
    },
  );

  it.each([
    ["before its headers", () => {}],
    ["inside its body", (response) => response.write(RECORD)],
  ])("times out when the response stalls %s", async (_, handler) => {
    const { feed, context } = await setUpFeed({ idleTimeoutMs: 100 });
    feed.setHandler(handler);

    await expect(pollFeed(context)).rejects.toThrow("timed out after 100 ms");
  });

  it("stores the complete records of a response that ends inside a record", async () => {
    const { feed, context } = await setUpFeed();
    feed.setHandler((response) => response.end(RECORD + RECORD.slice(0, 40)));

    await expect(pollFeed(context)).rejects.toThrow();

    expect(getStoredStrikes(context)).toHaveLength(1);
  });

  it("fails when the store rejects every strike", async () => {
    const { feed, context, ingestTarget } = await setUpFeed();
    feed.publishStrikes([buildFeedStrike()]);
    ingestTarget.storeStrikes.mockResolvedValue({
      storedCount: 0,
      rejectedCount: 1,
    });

    await expect(pollFeed(context)).rejects.toThrow("no valid ualf record");
  });

  it("adds no coverage when storing fails", async () => {
    const { context, ingestTarget } = await setUpFeed();
    ingestTarget.storeStrikes.mockRejectedValue(new Error("disk is full"));

    await expect(pollFeed(context)).rejects.toThrow("disk is full");

    expect(ingestTarget.addCoverage).not.toHaveBeenCalled();
  });

  it("keeps a malformed credential out of the error message", async () => {
    const { context } = await setUpFeed({
      authorization: "Basic secret\nvalue",
    });

    await expect(pollFeed(context)).rejects.toThrow(
      /^Feed request failed: TypeError$/,
    );
  });
});
