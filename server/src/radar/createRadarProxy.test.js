import { setTimeout } from "node:timers/promises";
import express from "express";
import pino from "pino";
import request from "supertest";
import { describe, expect, it, vi } from "vitest";
import { buildImage, readPixel } from "../../test/support/radarBuilders.js";
import waitUntil from "../../test/support/waitUntil.js";
import createErrorHandler from "../http/createErrorHandler.js";
import { MINUTE_MS } from "../time/durations.js";
import createRadarProxy from "./createRadarProxy.js";
import { createTranslucentTile } from "./tileImages.js";

const BLUE_PNG = await buildImage().png().toBuffer();

function createTestProxy(overrides) {
  const logger = pino({ enabled: false });
  const clock = { now: vi.fn(() => 0) };
  const fetchTile = vi.fn(async () => BLUE_PNG);
  const proxy = createRadarProxy({
    source: { fetchTile },
    clock,
    logger,
    ...overrides,
  });
  const app = express().use(proxy.router, createErrorHandler({ logger }));
  const getTile = (path = "9/138/214.png") =>
    request(app).get(`/radar/${path}`);
  return { proxy, clock, fetchTile, getTile };
}

describe("tiles", () => {
  it.each([0, 10, 11, 22])("are translucent at zoom %d", async (zoom) => {
    const { getTile } = createTestProxy();

    const response = await getTile(`${zoom}/0/0.png`);

    expect(await readPixel(response.body)).toEqual([0, 0, 255, 153]);
  });

  it.each(["2/4/0.png", "2/0/4.png"])(
    "answer 400 for %s, outside the world",
    async (path) => {
      const { getTile } = createTestProxy();

      expect((await getTile(path)).status).toBe(400);
    },
  );
});

describe("cache", () => {
  it("makes one upstream request for concurrent clients", async () => {
    const clientCount = 20;
    const { getTile, fetchTile, clock } = createTestProxy();
    // Each request reads the clock once, so the source responds after all have arrived.
    fetchTile.mockImplementation(async () => {
      await waitUntil(() => clock.now.mock.calls.length === clientCount);
      return BLUE_PNG;
    });

    await Promise.all(
      Array.from({ length: clientCount }, () => getTile().expect(200)),
    );

    expect(fetchTile).toHaveBeenCalledOnce();
  });

  it.each([
    [5 * MINUTE_MS - 1, 1],
    [5 * MINUTE_MS, 2],
  ])(
    "after %d ms has requested a tile %d times",
    async (elapsedMs, expectedCount) => {
      const { getTile, fetchTile, clock } = createTestProxy();
      await getTile();
      clock.now.mockReturnValue(elapsedMs);

      await getTile();

      expect(fetchTile).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("ignores the client's frame parameter", async () => {
    const { getTile, fetchTile } = createTestProxy();

    await getTile("1/0/0.png?frame=1");
    await getTile("1/0/0.png?frame=2");

    expect(fetchTile).toHaveBeenCalledOnce();
  });

  it("serves deep zoom levels from one upstream tile", async () => {
    const { getTile, fetchTile } = createTestProxy();

    await getTile("11/554/858.png");
    await getTile("14/4440/6870.png");

    expect(fetchTile.mock.calls).toMatchObject([[{ z: 10, x: 277, y: 429 }]]);
  });

  it("evicts a tile when it exceeds its size", async () => {
    const { length } = await createTranslucentTile(BLUE_PNG);
    const { getTile, fetchTile } = createTestProxy({ cacheSizeBytes: length });

    await getTile("1/0/0.png");
    await getTile("1/1/0.png");
    await getTile("1/0/0.png");

    expect(fetchTile).toHaveBeenCalledTimes(3);
  });

  it("lets a client keep a tile until the next refresh", async () => {
    const { getTile, clock } = createTestProxy();
    clock.now.mockReturnValue(4 * MINUTE_MS);

    expect((await getTile()).get("Cache-Control")).toBe("public, max-age=60");
  });
});

describe("failures", () => {
  it("answers 502 for a WMS exception sent with HTTP 200", async () => {
    const { getTile, fetchTile } = createTestProxy();
    fetchTile.mockResolvedValue(Buffer.from("<ServiceExceptionReport/>"));

    expect((await getTile()).status).toBe(502);
  });

  it("answers 504 when the source exceeds the timeout", async () => {
    const { getTile, fetchTile } = createTestProxy({ timeoutMs: 1 });
    fetchTile.mockImplementation(({ signal }) =>
      setTimeout(MINUTE_MS, BLUE_PNG, { signal }),
    );

    expect((await getTile()).status).toBe(504);
  });

  it("never serves an expired tile in place of a failed one", async () => {
    const { getTile, fetchTile, clock } = createTestProxy();
    await getTile();
    clock.now.mockReturnValue(5 * MINUTE_MS);
    fetchTile.mockRejectedValue(new Error("HTTP 500"));

    expect((await getTile()).status).toBe(502);
  });

  it("reports a failing source", async () => {
    const { proxy, getTile, fetchTile } = createTestProxy();
    fetchTile.mockRejectedValue(new Error("HTTP 500"));

    await getTile();

    expect(proxy.getStatus()).toBe("failing");
  });

  it("recovers on the next request for the failed tile", async () => {
    const { proxy, getTile, fetchTile } = createTestProxy();
    fetchTile.mockRejectedValueOnce(new Error("HTTP 500"));
    await getTile();

    await getTile().expect(200);

    expect(proxy.getStatus()).toBe("ok");
  });
});

describe("without a source", () => {
  it("reports that radar is not configured", () => {
    const { proxy } = createTestProxy({ source: null });

    expect(proxy.isAvailable).toBe(false);
    expect(proxy.getStatus()).toBe("notConfigured");
  });

  it("answers 404", async () => {
    const { getTile } = createTestProxy({ source: null });

    expect((await getTile()).status).toBe(404);
  });
});
