import { setImmediate } from "node:timers/promises";
import { expect, it, vi } from "vitest";
import createTileLoader, {
  MAX_CONCURRENT_REQUESTS,
  MAX_QUEUED_REQUESTS,
} from "./createTileLoader.js";

const TILE = { z: 0, x: 0, y: 0 };

function createTestLoader(fetchTile) {
  const logger = { warn: vi.fn() };
  return {
    logger,
    ...createTileLoader({ source: { fetchTile }, timeoutMs: 60_000, logger }),
  };
}

async function createSaturatedLoader() {
  const fetchTile = vi.fn(() => new Promise(() => {}));
  const { loadTile } = createTestLoader(fetchTile);
  Array(MAX_CONCURRENT_REQUESTS + MAX_QUEUED_REQUESTS)
    .fill(TILE)
    .forEach(loadTile);
  await setImmediate();
  return { fetchTile, loadTile };
}

it("caps the concurrent upstream requests", async () => {
  const { fetchTile } = await createSaturatedLoader();

  expect(fetchTile).toHaveBeenCalledTimes(MAX_CONCURRENT_REQUESTS);
});

it("rejects with 503 when the queue is full", async () => {
  const { loadTile } = await createSaturatedLoader();

  await expect(loadTile(TILE)).rejects.toMatchObject({ status: 503 });
});

it("logs an outage once", async () => {
  const { loadTile, logger } = createTestLoader(
    vi.fn().mockRejectedValue(new Error("HTTP 500")),
  );

  await Promise.allSettled([loadTile(TILE), loadTile(TILE)]);

  expect(logger.warn).toHaveBeenCalledOnce();
});

it("keeps the tile URL out of the log", async () => {
  const error = new Error(
    "Invalid URL https://radar.example/9/138/214?key=secret",
  );
  const { loadTile, logger } = createTestLoader(
    vi.fn().mockRejectedValue(error),
  );

  await Promise.allSettled([loadTile(TILE)]);

  expect(logger.warn).toHaveBeenCalledWith(
    { reason: "Invalid URL <url>" },
    "Radar source failed",
  );
});
