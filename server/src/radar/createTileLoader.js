import pLimit from "p-limit";
import HttpError from "../http/HttpError.js";
import { createTranslucentTile } from "./tileImages.js";

export const MAX_CONCURRENT_REQUESTS = 8;
export const MAX_QUEUED_REQUESTS = 256;

/** Loads tiles from `source` with bounded concurrency, and tracks whether it is failing. */
export default function createTileLoader({ source, timeoutMs, logger }) {
  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  let status = "ok";

  async function loadTile(tile) {
    if (limit.pendingCount >= MAX_QUEUED_REQUESTS) {
      throw new HttpError(503, "The radar request queue is full");
    }

    // The timeout includes the time in the queue.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const body = await limit(() => source.fetchTile({ ...tile, signal }));
      const image = await createTranslucentTile(body);
      if (status === "failing") logger.info("Radar source recovered");
      status = "ok";
      return image;
    } catch (error) {
      if (status === "ok") {
        logger.warn({ reason: getFailureReason(error) }, "Radar source failed");
      }
      status = "failing";
      throw signal.aborted
        ? new HttpError(504, `The radar source exceeded ${timeoutMs} ms`)
        : new HttpError(502, "The radar source returned no valid tile");
    }
  }

  return { loadTile, getStatus: () => status };
}

/** Omits URLs, which can hold a key and the position of a user's map. */
function getFailureReason(error) {
  return error.cause?.code ?? error.message.replace(/https?:\S+/g, "<url>");
}
