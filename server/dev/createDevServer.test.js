import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

import pino from "pino";
import { describe, expect, it, onTestFinished } from "vitest";

import { HOUR_MS } from "../src/time/durations.js";
import createHttpClient, {
  buildRegistration,
} from "../test/support/createHttpClient.js";
import createTemporaryDirectory from "../test/support/createTemporaryDirectory.js";
import { buildFeedStrike, NOW_MS } from "../test/support/feedBuilders.js";
import { formatUalf } from "../test/support/formatFeed.js";
import startMockHttpFeed from "../test/support/startMockHttpFeed.js";
import waitUntil from "../test/support/waitUntil.js";
import createDevServer from "./createDevServer.js";

const DENVER = { lat: 39.74, lon: -104.99 };
const EMPTY_GAZETTEER = {
  reverse: () => ({ street: null, locality: null }),
  getStatus: () => "ready",
  close() {},
};

async function startDevServer({ env, clock = { now: () => NOW_MS } } = {}) {
  const server = await createDevServer({
    env: { HOST: "127.0.0.1", PORT: "0", DATABASE_PATH: ":memory:", ...env },
    clock,
    logger: pino({ level: "silent" }),
    gazetteer: EMPTY_GAZETTEER,
  });
  const client = createHttpClient((await server.start()).port);
  let shutdown;
  const stop = () => (shutdown ??= server.stop());
  onTestFinished(stop);

  const getProximity = ({ lat, lon }) =>
    client.getJson(`/proximity?lat=${lat}&lon=${lon}&radiusKm=16`);
  return { ...client, getProximity, stop };
}

function writeRecording(strikes) {
  const filePath = join(createTemporaryDirectory(), "recording.ualf.gz");
  writeFileSync(filePath, gzipSync(formatUalf(strikes)));
  return filePath;
}

describe("the dev server", () => {
  it("reports a place away from the storms as covered and quiet", async () => {
    const server = await startDevServer();

    expect(await server.getProximity(DENVER)).toMatchObject({
      closestStrike: null,
      isCovered: true,
      feed: { status: "live" },
    });
  });

  it("serves radar tiles to any origin", async () => {
    const { agent } = await startDevServer();

    const { headers } = await agent.get("/radar/9/138/214.png");

    expect(headers).toMatchObject({
      "content-type": "image/png",
      "access-control-allow-origin": "*",
    });
  });

  it("lists the push for an injected strike", async () => {
    const server = await startDevServer();
    const { pushToken, places } = await server.registerDevice({
      position: DENVER,
    });

    await server.agent.post("/dev/strikes").send({ strikes: [DENVER] });

    const push = await waitUntil(
      async () =>
        (await server.getJson(`/dev/pushes?token=${pushToken}`)).pushes[0],
    );
    expect(push).toMatchObject({
      id: 1,
      kind: "strike",
      placeId: places[0].id,
    });
  });

  it('refuses a push token that starts with "rejected"', async () => {
    const { agent } = await startDevServer();
    const device = { ...buildRegistration(), pushToken: "rejected-1" };
    await agent.post("/devices").send(device);

    const { body } = await agent.post(`/devices/${device.deviceId}/test-alert`);

    expect(body).toEqual({ result: "tokenRejected" });
  });

  it("starts a storm at a point", async () => {
    const server = await startDevServer();

    await server.agent.post("/dev/storms").send(DENVER);

    const { closestStrike } = await server.getProximity(DENVER);
    expect(closestStrike.distanceKm).toBeLessThan(3);
  });

  it.each([
    ["post", "/dev/strikes", {}, "strikes must be an array"],
    [
      "post",
      "/dev/strikes",
      { strikes: [{ ...DENVER, ageS: -1 }] },
      "ageS must be",
    ],
    ["post", "/dev/storms", { lat: 91, lon: 0 }, "lat must be"],
    ["put", "/dev/feed", { isInterrupted: "yes" }, "isInterrupted must be"],
  ])(
    "refuses %s %s with %j",
    async (method, path, requestBody, expectedDetail) => {
      const { agent } = await startDevServer();

      const { body } = await agent[method](path).send(requestBody);

      expect(body).toMatchObject({
        status: 400,
        detail: expect.stringContaining(expectedDetail),
      });
    },
  );

  it("reports an interrupted feed as delayed at once", async () => {
    const server = await startDevServer();

    await server.agent.put("/dev/feed").send({ isInterrupted: true });

    expect((await server.getProximity(DENVER)).feed.status).toBe("delayed");
  });

  it("restores the whole coverage when the feed resumes", async () => {
    const server = await startDevServer();
    const { feed: expectedFeed } = await server.getProximity(DENVER);
    await server.agent.put("/dev/feed").send({ isInterrupted: true });

    await server.agent.put("/dev/feed").send({ isInterrupted: false });

    expect((await server.getProximity(DENVER)).feed).toEqual(expectedFeed);
  });

  it("keeps its devices and unbroken coverage across a restart", async () => {
    const env = {
      DATABASE_PATH: join(createTemporaryDirectory(), "dev.sqlite"),
    };
    const firstServer = await startDevServer({ env });
    const { deviceId } = await firstServer.registerDevice();
    const { coveredSince } = (await firstServer.getProximity(DENVER)).feed;
    await firstServer.stop();

    const server = await startDevServer({
      env,
      clock: { now: () => NOW_MS + 5 * HOUR_MS },
    });

    const { feed } = await server.getJson(`/devices/${deviceId}`);
    expect(feed).toMatchObject({ status: "live", coveredSince });
  });

  it("shifts the recording in DEV_FEED_FILE to end now", async () => {
    const filePath = writeRecording([
      buildFeedStrike({ ...DENVER, timeMs: Date.parse("2019-06-07") }),
    ]);

    const server = await startDevServer({ env: { DEV_FEED_FILE: filePath } });

    const { closestStrike } = await server.getProximity(DENVER);
    expect(Date.parse(closestStrike.time)).toBe(NOW_MS - 1000);
  });

  it("reads the feed at FEED_URL instead of simulating", async () => {
    const feed = await startMockHttpFeed();
    feed.publishStrikes([buildFeedStrike()]);

    const server = await startDevServer({
      env: {
        FEED_URL: feed.url,
        FEED_FORMAT: "ualf",
        FEED_COVERAGE_BBOX: "-90,20,-70,40",
      },
    });

    const closestStrike = await waitUntil(
      async () => (await server.getProximity(buildFeedStrike())).closestStrike,
    );
    expect(closestStrike).toMatchObject({ source: "feed", peakCurrentKA: 162 });
  });
});
