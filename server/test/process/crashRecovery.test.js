import { describe, expect, it } from "vitest";

import { buildFeedStrike } from "../support/feedBuilders.js";
import startMockEnvironment from "../support/startMockEnvironment.js";
import startMockHttpFeed from "../support/startMockHttpFeed.js";
import startServerProcess from "../support/startServerProcess.js";
import waitUntil from "../support/waitUntil.js";

const CRASHING_ENTRY_URL = new URL("crashDuringMatching.js", import.meta.url);
// Each lies in its own grid cell, so matching them takes several transactions.
const POSITIONS = [-100, -98, -96, -94, -92].map((lon) => ({ lat: 35, lon }));

function registerDevices(server) {
  return Promise.all(
    POSITIONS.flatMap((position) => [
      server.registerDevice({ position, platform: "ios" }),
      server.registerDevice({ position, platform: "android" }),
    ]),
  );
}

function buildStrikes() {
  return POSITIONS.map((position) =>
    buildFeedStrike({ ...position, timeMs: Date.now() }),
  );
}

/** Waits until each device has received a push, then returns its alert log. */
function waitForAlertLogs({ server, gateways, devices }) {
  return Promise.all(
    devices.map(async (device) => {
      const { deliveries } = gateways[device.platform];
      await waitUntil(() =>
        deliveries.some(({ token }) => token === device.pushToken),
      );
      return server.getAlertKinds(device);
    }),
  );
}

describe("a restart after SIGKILL", () => {
  it("delivers and logs once every alert that was being matched", async () => {
    const feed = await startMockHttpFeed();
    const { env, gateways } = await startMockEnvironment(feed);
    const crashingServer = await startServerProcess(
      { ...env, CRASH_AT_ALERT: "5" },
      CRASHING_ENTRY_URL,
    );
    const devices = await registerDevices(crashingServer);
    feed.publishStrikes(buildStrikes());
    expect(await crashingServer.exit).toMatchObject({ signal: "SIGKILL" });
    // Recovery must not depend on the feed repeating the strikes.
    feed.setHandler((response) => response.end());

    const server = await startServerProcess(env);

    expect(await waitForAlertLogs({ server, gateways, devices })).toEqual(
      devices.map(() => ["strike"]),
    );
  });

  it("delivers and logs once every alert that was being sent", async () => {
    const feed = await startMockHttpFeed();
    const { env, gateways } = await startMockEnvironment(feed);
    const { ios, android } = gateways;
    ios.setHandler(() => {});
    android.setHandler(() => {});
    const crashingServer = await startServerProcess(env);
    const devices = await registerDevices(crashingServer);
    feed.publishStrikes(buildStrikes());
    await waitUntil(
      () => ios.requests.length > 0 && android.requests.length > 0,
    );
    await crashingServer.sendSignal("SIGKILL");
    ios.setHandler(ios.acceptPush);
    android.setHandler(android.acceptPush);

    const server = await startServerProcess(env);

    expect(await waitForAlertLogs({ server, gateways, devices })).toEqual(
      devices.map(() => ["strike"]),
    );
  });
});
