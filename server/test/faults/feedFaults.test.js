import { describe, expect, it } from "vitest";

import { buildFeedStrike } from "../support/feedBuilders.js";
import formatFeed, { formatUalf } from "../support/formatFeed.js";
import startMockEnvironment from "../support/startMockEnvironment.js";
import startMockHttpFeed from "../support/startMockHttpFeed.js";
import startMockTcpFeed from "../support/startMockTcpFeed.js";
import startServerInProcess from "../support/startServerInProcess.js";
import waitUntil from "../support/waitUntil.js";

const HTML_PAGE = "<!doctype html>\n<html>\n\n<p>Maintenance</p>\n</html>\n";

function formatHalfDocument(format) {
  const text = formatFeed(format, [buildFeedStrike()]);
  return text.slice(0, text.length / 2);
}

/** Starts a server whose one device is alerted by a strike at minute 0. */
async function startAlertedServer(feed, publishStrikes) {
  const { env, gateways } = await startMockEnvironment(feed, {
    FEED_IDLE_TIMEOUT_S: "0.25",
  });
  const server = await startServerInProcess(env);
  const device = await server.registerDevice();
  publishStrikes([buildFeedStrike({ timeMs: server.clock.now() })]);
  await waitUntil(() => gateways.android.deliveries.length > 0);

  return {
    ...server,
    async getOutcome() {
      await server.flushAlerts();
      const health = await server.getJson("/health");
      return {
        pushKinds: gateways.android.deliveries.map(({ kind }) => kind),
        alertState: await server.getAlertState(device),
        feedStatus: health.feed.status,
        failingComponents: health.failingComponents,
      };
    },
  };
}

const ALL_CLEAR_OUTCOME = {
  pushKinds: ["strike", "allClear"],
  alertState: "quiet",
  feedStatus: "live",
};
const OUTAGE_OUTCOME = {
  pushKinds: ["strike"],
  alertState: "active",
  feedStatus: "delayed",
  failingComponents: ["feed"],
};

describe("an HTTP feed, 40 minutes after a strike", () => {
  it.each([
    ["ualf", "hangs", () => {}],
    [
      "ualf",
      "resets the connection",
      (response) => response.socket.resetAndDestroy(),
    ],
    ["ualf", "answers 404", (response) => response.writeHead(404).end()],
    ["ualf", "answers 200 with HTML", (response) => response.end(HTML_PAGE)],
    ["wfs", "answers 200 with HTML", (response) => response.end(HTML_PAGE)],
    ["json", "answers 200 with HTML", (response) => response.end(HTML_PAGE)],
    [
      "ualf",
      "is cut in half",
      (response) => response.end(formatHalfDocument("ualf")),
    ],
    [
      "wfs",
      "is cut in half",
      (response) => response.end(formatHalfDocument("wfs")),
    ],
    [
      "json",
      "is cut in half",
      (response) => response.end(formatHalfDocument("json")),
    ],
    [
      "ualf",
      "never ends its line",
      (response) => response.write("0".repeat(100_000)),
    ],
  ])("yields no all-clear when %s %s", async (format, _, handler) => {
    const feed = await startMockHttpFeed({ format });
    const server = await startAlertedServer(feed, feed.publishStrikes);
    feed.setHandler(handler);

    server.advanceMinutes(40);
    await server.waitForFeedError();

    expect(await server.getOutcome()).toEqual(OUTAGE_OUTCOME);
  });

  it("yields the all-clear once it has filled the gap of an outage", async () => {
    const feed = await startMockHttpFeed();
    const server = await startAlertedServer(feed, feed.publishStrikes);
    feed.setHandler((response) => response.writeHead(503).end());
    server.advanceMinutes(40);
    await server.waitForFeedError();

    feed.setHandler(feed.sendStrikes);
    await server.waitForCoverage();

    expect(await server.getOutcome()).toMatchObject(ALL_CLEAR_OUTCOME);
  });
});

describe("a TCP feed, 40 minutes after a strike", () => {
  it.each([
    ["goes silent", () => {}],
    ["resets the connection", (socket) => socket.resetAndDestroy()],
    ["sends HTML", (socket) => socket.write(HTML_PAGE)],
    [
      "cuts a record in half",
      (socket) => socket.end(formatHalfDocument("ualf")),
    ],
    ["never ends its line", (socket) => socket.write("0".repeat(100_000))],
  ])("yields no all-clear when it %s", async (_, handler) => {
    const feed = await startMockTcpFeed();
    const server = await startAlertedServer(feed, (strikes) =>
      feed.setHandler((socket) => socket.write(formatUalf(strikes))),
    );
    feed.setHandler(handler);
    await server.waitForFeedError();

    server.advanceMinutes(40);
    await server.waitForFeedError();

    expect(await server.getOutcome()).toEqual(OUTAGE_OUTCOME);
  });

  it("yields the all-clear when it sends keep-alive lines", async () => {
    const feed = await startMockTcpFeed();
    const { env } = await startMockEnvironment(feed);
    const server = await startServerInProcess(env);
    const device = await server.registerDevice();
    const socket = await feed.waitForConnection();
    socket.write(formatUalf([buildFeedStrike({ timeMs: server.clock.now() })]));
    await server.waitForCoverage();
    await server.flushAlerts();

    server.advanceMinutes(40);
    socket.write("KEEP ALIVE\r\n");
    await server.waitForCoverage();
    await server.flushAlerts();

    expect(await server.getAlertKinds(device)).toEqual(["strike", "allClear"]);
  });
});
