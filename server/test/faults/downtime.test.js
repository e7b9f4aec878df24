import { describe, expect, it } from "vitest";

import { MINUTE_MS } from "../../src/time/durations.js";
import { buildFeedStrike } from "../support/feedBuilders.js";
import startMockEnvironment from "../support/startMockEnvironment.js";
import { createFcmErrorHandler } from "../support/startMockFcm.js";
import startMockHttpFeed from "../support/startMockHttpFeed.js";
import startServerInProcess from "../support/startServerInProcess.js";
import waitUntil from "../support/waitUntil.js";

const SHUTDOWN_MS = Date.now();
const RESTART_MS = SHUTDOWN_MS + 180 * MINUTE_MS;

function buildStrikeAtMinute(minute) {
  return buildFeedStrike({ timeMs: SHUTDOWN_MS + minute * MINUTE_MS });
}

/**
 * Stops a server at minute 0, with an active place and an undelivered alert,
 * and starts it again at minute 180.
 */
async function restartAfterDowntime({ strikeMinutes }) {
  const feed = await startMockHttpFeed();
  const { env, gateways } = await startMockEnvironment(feed);
  const gateway = gateways.android;
  gateway.setHandler(createFcmErrorHandler(503));
  const firstServer = await startServerInProcess(env, { startMs: SHUTDOWN_MS });
  const device = await firstServer.registerDevice();
  feed.publishStrikes([buildStrikeAtMinute(0)]);
  await waitUntil(() => gateway.requests.length > 0);
  await firstServer.stop();

  gateway.setHandler(gateway.acceptPush);
  feed.publishStrikes(strikeMinutes.map(buildStrikeAtMinute));
  const server = await startServerInProcess(env, { startMs: RESTART_MS });
  await server.waitForCoverage();
  return { server, feed, gateway, device };
}

async function waitForBackfill(server) {
  await waitUntil(async () => {
    const { feed } = await server.getJson("/health");
    return Date.parse(feed.coveredSince) < SHUTDOWN_MS;
  });
  await server.flushAlerts();
}

describe("a server that was down for 3 hours", () => {
  it("is live after one request, for the last hour", async () => {
    const { server, feed } = await restartAfterDowntime({ strikeMinutes: [] });

    const firstRequest = feed.requests.find(
      ({ endMs }) => endMs > SHUTDOWN_MS + MINUTE_MS,
    );

    expect(Math.round((RESTART_MS - firstRequest.startMs) / MINUTE_MS)).toBe(
      60,
    );
    expect((await server.getJson("/health")).feed.status).toBe("live");
  });

  it("backfills the strikes that it missed", async () => {
    const { server } = await restartAfterDowntime({
      strikeMinutes: [10, 20, 90],
    });

    await waitForBackfill(server);

    const { storms } = await server.getJson(
      "/history?lat=27.95&lon=-82.46&radiusKm=10&timeZone=UTC",
    );
    expect(storms).toMatchObject([{ count: 1 }, { count: 3 }]);
  });

  it.each([[[]], [[10, 90, 130]]])(
    "turns the place quiet without any push, given strikes at minutes %j",
    async (strikeMinutes) => {
      const { server, gateway, device } = await restartAfterDowntime({
        strikeMinutes,
      });

      await waitForBackfill(server);

      expect(await server.getAlertState(device)).toBe("quiet");
      expect(gateway.deliveries).toEqual([]);
    },
  );

  it("alerts for a strike 5 minutes before the restart", async () => {
    const { server, gateway } = await restartAfterDowntime({
      strikeMinutes: [175],
    });

    await waitForBackfill(server);

    expect(gateway.deliveries).toMatchObject([{ kind: "strike" }]);
  });
});
