import { once } from "node:events";
import { createServer } from "node:http";

import { describe, expect, it, onTestFinished } from "vitest";

import createRadarSource from "../../src/radar/createRadarSource.js";
import { buildFeedStrike } from "../support/feedBuilders.js";
import startLoopbackServer from "../support/startLoopbackServer.js";
import startMockEnvironment from "../support/startMockEnvironment.js";
import startMockHttpFeed from "../support/startMockHttpFeed.js";
import startServerInProcess from "../support/startServerInProcess.js";
import waitUntil from "../support/waitUntil.js";

/** Starts a server with one tile request pending until `triggerTimeout` is called. */
async function startServerWithPendingTile() {
  const radarServer = createServer();
  const { port } = await startLoopbackServer(radarServer);
  const source = createRadarSource({
    url: `http://127.0.0.1:${port}/{z}/{x}/{y}.png`,
  });
  const timeoutController = new AbortController();
  const radarSource = {
    fetchTile: (tile) =>
      source.fetchTile({ ...tile, signal: timeoutController.signal }),
  };
  const feed = await startMockHttpFeed();
  const { env, gateways } = await startMockEnvironment(feed);
  const server = await startServerInProcess(env, { radarSource });
  const tileStatus = server.agent
    .get("/radar/9/138/214.png")
    .then(({ status }) => status);
  await once(radarServer, "request");

  function triggerTimeout() {
    timeoutController.abort();
    return tileStatus;
  }
  onTestFinished(triggerTimeout);
  return { server, feed, gateways, triggerTimeout };
}

describe("a radar source that hangs", () => {
  it("does not delay an alert", async () => {
    const { server, feed, gateways } = await startServerWithPendingTile();
    await server.registerDevice();

    feed.publishStrikes([buildFeedStrike({ timeMs: server.clock.now() })]);

    const delivery = await waitUntil(() => gateways.android.deliveries[0]);
    expect(delivery.kind).toBe("strike");
  });

  it("is named by /health after the timeout", async () => {
    const { server, triggerTimeout } = await startServerWithPendingTile();

    await triggerTimeout();

    expect(await server.getFailingComponents()).toEqual(["radar"]);
  });
});
