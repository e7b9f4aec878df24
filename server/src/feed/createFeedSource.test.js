import { describe, expect, it, onTestFinished } from "vitest";

import {
  buildFeedContext,
  buildFeedStrike,
  getStoredStrikes,
  NOW_MS,
} from "../../test/support/feedBuilders.js";
import { formatUalf } from "../../test/support/formatFeed.js";
import startMockHttpFeed from "../../test/support/startMockHttpFeed.js";
import startMockTcpFeed from "../../test/support/startMockTcpFeed.js";
import waitUntil from "../../test/support/waitUntil.js";
import { MINUTE_MS } from "../time/durations.js";
import createFeedSource from "./createFeedSource.js";

const RECORD = formatUalf([buildFeedStrike()]);

function startSource(feed, configOverrides) {
  const context = buildFeedContext(feed, configOverrides);
  const source = createFeedSource(context);
  source.start(context.ingestTarget);
  onTestFinished(() => source.stop());
  return { ...context, source };
}

function waitForCall(spy, callIndex = 0) {
  return waitUntil(() => spy.mock.calls[callIndex]);
}

describe("createFeedSource with an HTTP URL", () => {
  it("keeps polling after a failure", async () => {
    const feed = await startMockHttpFeed();
    feed.setHandler((response) => response.writeHead(503).end());
    const { ingestTarget } = startSource(feed);
    await waitForCall(ingestTarget.recordFeedError);

    feed.setHandler(feed.sendStrikes);
    await waitForCall(ingestTarget.recordFeedSuccess);

    expect(ingestTarget.addCoverage).toHaveBeenCalled();
  });

  it("keeps polling while a backfill request hangs", async () => {
    const gap = {
      startMs: NOW_MS - 90 * MINUTE_MS,
      endMs: NOW_MS - 60 * MINUTE_MS,
    };
    const handlerByEndMs = {
      [NOW_MS]: (response) => response.end(),
      [gap.endMs]: () => {},
    };
    const feed = await startMockHttpFeed();
    feed.setHandler((response, { endMs }) => handlerByEndMs[endMs](response));
    const { ingestTarget } = startSource(feed);
    ingestTarget.findNewestGap.mockReturnValue(gap);
    await waitUntil(() =>
      feed.requests.some(({ endMs }) => endMs === gap.endMs),
    );
    ingestTarget.addCoverage.mockClear();

    const [, coveredUntilMs] = await waitForCall(ingestTarget.addCoverage, 2);

    expect(coveredUntilMs).toBe(NOW_MS);
  });

  it("stops during a request without reporting an error", async () => {
    const feed = await startMockHttpFeed();
    feed.setHandler(() => {});
    const { source, ingestTarget } = startSource(feed);
    await waitUntil(() => feed.requests.length > 0);

    await source.stop();

    expect(ingestTarget.recordFeedError).not.toHaveBeenCalled();
  });
});

describe("createFeedSource with a TCP URL", () => {
  it("joins a record that is split across reads", async () => {
    const feed = await startMockTcpFeed();
    const context = startSource(feed);
    const socket = await feed.waitForConnection();
    socket.write(RECORD + RECORD.slice(0, 30));
    await waitForCall(context.ingestTarget.storeStrikes);

    socket.write(RECORD.slice(30));
    await waitForCall(context.ingestTarget.storeStrikes, 1);

    expect(getStoredStrikes(context)).toMatchObject([
      buildFeedStrike(),
      buildFeedStrike(),
    ]);
  });

  it.each([
    ["Feed closed the connection", (socket) => socket.end(RECORD.slice(0, 30))],
    ["ECONNRESET", (socket) => socket.resetAndDestroy()],
    [
      "Feed line exceeds 1024 characters",
      (socket) => socket.write("0".repeat(1025)),
    ],
  ])(
    "reconnects after the failure %j",
    async (expectedMessage, breakConnection) => {
      const feed = await startMockTcpFeed();
      const { ingestTarget } = startSource(feed);

      breakConnection(await feed.waitForConnection());
      await feed.waitForConnection(1);

      const [error] = ingestTarget.recordFeedError.mock.lastCall;
      expect(error.message).toContain(expectedMessage);
    },
  );

  it("replaces a silent connection and adds no coverage for it", async () => {
    const feed = await startMockTcpFeed();
    const { ingestTarget } = startSource(feed, { idleTimeoutMs: 50 });

    await feed.waitForConnection(1);

    expect(ingestTarget.addCoverage).not.toHaveBeenCalled();
  });

  it("opens a new coverage interval on a reconnect", async () => {
    const reconnectMs = NOW_MS + MINUTE_MS;
    const feed = await startMockTcpFeed();
    const { clock, ingestTarget } = startSource(feed);
    const firstSocket = await feed.waitForConnection();
    firstSocket.write("\n");
    await waitForCall(ingestTarget.addCoverage);
    clock.now.mockReturnValue(reconnectMs);

    firstSocket.end();
    (await feed.waitForConnection(1)).write("\n");

    expect(await waitForCall(ingestTarget.addCoverage, 1)).toEqual([
      reconnectMs,
      reconnectMs,
    ]);
  });

  it("drops the connection without coverage when storing fails", async () => {
    const feed = await startMockTcpFeed();
    const { ingestTarget } = startSource(feed);
    ingestTarget.storeStrikes.mockRejectedValue(new Error("disk is full"));

    (await feed.waitForConnection()).write(RECORD);
    await feed.waitForConnection(1);

    expect(ingestTarget.addCoverage).not.toHaveBeenCalled();
  });

  it("stops without reporting an error", async () => {
    const feed = await startMockTcpFeed();
    const { source, ingestTarget } = startSource(feed);
    await feed.waitForConnection();

    await source.stop();

    expect(ingestTarget.recordFeedError).not.toHaveBeenCalled();
  });
});
