import { describe, expect, it } from "vitest";

import { buildFeedContext, NOW_MS } from "../../test/support/feedBuilders.js";
import startMockHttpFeed from "../../test/support/startMockHttpFeed.js";
import { HOUR_MS, MINUTE_MS } from "../time/durations.js";
import createBackfill from "./createBackfill.js";

const GAP_END_MS = NOW_MS - HOUR_MS;

async function setUpBackfill({ gapMs = 5 * HOUR_MS } = {}) {
  const feed = await startMockHttpFeed();
  const context = buildFeedContext(feed, { pollIntervalMs: 10_000 });
  context.ingestTarget.findNewestGap.mockReturnValue({
    startMs: GAP_END_MS - gapMs,
    endMs: GAP_END_MS,
  });
  const backfill = createBackfill(context);

  function runStep() {
    backfill.startStep();
    return backfill.waitUntilIdle();
  }
  return { ...context, feed, runStep };
}

function sendServerError(response) {
  response.writeHead(500).end();
}

describe("createBackfill", () => {
  it("looks for gaps in the last 7 days", async () => {
    const { ingestTarget, runStep } = await setUpBackfill();

    await runStep();

    expect(ingestTarget.findNewestGap).toHaveBeenCalledWith(
      NOW_MS - 168 * HOUR_MS,
    );
  });

  it.each([
    ["the newest hour of a long gap", 5 * HOUR_MS, HOUR_MS],
    ["the whole of a short gap", MINUTE_MS, MINUTE_MS],
  ])("covers %s", async (_, gapMs, expectedMs) => {
    const { feed, ingestTarget, runStep } = await setUpBackfill({ gapMs });
    const startMs = GAP_END_MS - expectedMs;

    await runStep();

    expect(feed.requests).toMatchObject([{ startMs, endMs: GAP_END_MS }]);
    expect(ingestTarget.addCoverage).toHaveBeenCalledWith(startMs, GAP_END_MS);
  });

  it("sends no request without a gap", async () => {
    const { feed, ingestTarget, runStep } = await setUpBackfill();
    ingestTarget.findNewestGap.mockReturnValue(null);

    await runStep();

    expect(feed.requests).toEqual([]);
  });

  it("runs one step at a time", async () => {
    const { feed, runStep } = await setUpBackfill();

    await Promise.all([runStep(), runStep()]);

    expect(feed.requests).toHaveLength(1);
  });

  it("leaves the gap open when the request fails", async () => {
    const { feed, ingestTarget, runStep } = await setUpBackfill();
    feed.setHandler(sendServerError);

    await runStep();

    expect(ingestTarget.addCoverage).not.toHaveBeenCalled();
  });

  it.each([
    [19_999, 1],
    [20_000, 2],
  ])(
    "has sent, %i ms after a failure, %i requests",
    async (elapsedMs, expectedCount) => {
      const { feed, clock, runStep } = await setUpBackfill();
      feed.setHandler(sendServerError);
      await runStep();
      clock.now.mockReturnValue(NOW_MS + elapsedMs);

      await runStep();

      expect(feed.requests).toHaveLength(expectedCount);
    },
  );
});
