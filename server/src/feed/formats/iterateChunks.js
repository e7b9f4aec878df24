import { setImmediate } from "node:timers/promises";

const CHUNK_LENGTH = 64 * 1024;

/** Yields `text` in chunks and lets the event loop run between them. */
export default async function* iterateChunks(text) {
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    yield text.slice(offset, offset + CHUNK_LENGTH);
    await setImmediate();
  }
}
