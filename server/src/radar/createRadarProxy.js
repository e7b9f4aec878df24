import { LRUCache } from "lru-cache";
import HttpError from "../http/HttpError.js";
import { MINUTE_MS } from "../time/durations.js";
import createRadarRouter from "./createRadarRouter.js";
import createTileLoader from "./createTileLoader.js";
import { magnifyTile } from "./tileImages.js";
import { getAncestorTile } from "./tiles.js";

const FRAME_DURATION_MS = 5 * MINUTE_MS;
const DEFAULT_TIMEOUT_MS = 8000;
const DEFAULT_CACHE_SIZE_BYTES = 64 * 1024 * 1024;
/** About 150 m a pixel, finer than weather radar. Deeper tiles are magnified from this zoom. */
const MAX_SOURCE_ZOOM = 10;

/**
 * Serves the tiles of `source`, which is null when radar is not configured.
 * A failure is an error status: a blank or expired tile would read as "no rain".
 */
export default function createRadarProxy({
  source,
  clock,
  logger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  cacheSizeBytes = DEFAULT_CACHE_SIZE_BYTES,
}) {
  const loader = createTileLoader({ source, timeoutMs, logger });
  // Concurrent `fetch` calls for one key share a single load. A rejection is not cached.
  const cache = new LRUCache({
    maxSize: cacheSizeBytes,
    sizeCalculation: (image) => image.length,
    fetchMethod: (key, staleImage, { context }) => loader.loadTile(context),
    // A load that is evicted while in flight still answers its clients.
    ignoreFetchAbort: true,
  });

  async function getTile(tile) {
    if (!source) throw new HttpError(404, "No radar source is configured");

    // All tiles expire together, so neighbours show the same scan. The frame
    // comes from the server's clock: a client's `frame` must not bypass the cache.
    const nowMs = clock.now();
    const frame = Math.floor(nowMs / FRAME_DURATION_MS);
    const remainingMs = FRAME_DURATION_MS - (nowMs % FRAME_DURATION_MS);

    const ancestorTile = getAncestorTile(tile, MAX_SOURCE_ZOOM);
    const { z, x, y } = ancestorTile;
    const ancestorImage = await cache.fetch(`${frame}/${z}/${x}/${y}`, {
      context: ancestorTile,
    });
    const image =
      tile.z > MAX_SOURCE_ZOOM
        ? await magnifyTile(ancestorImage, { tile, ancestorTile })
        : ancestorImage;
    return { image, maxAgeS: Math.floor(remainingMs / 1000) };
  }

  return {
    router: createRadarRouter({ getTile }),
    isAvailable: Boolean(source),
    getStatus: () => (source ? loader.getStatus() : "notConfigured"),
  };
}
