import FeedError from "./FeedError.js";
import { MAX_RESPONSE_BYTES } from "./limits.js";

const MAX_REQUEST_TIMEOUT_MS = 30_000;
// Other 2xx statuses, such as 202 and 206, do not promise the complete result.
const COMPLETE_STATUSES = [200, 204];

function formatTime(timeS) {
  return new Date(timeS * 1000).toISOString().replace(".000Z", "Z");
}

function buildUrl(urlTemplate, { startMs, endMs }) {
  return urlTemplate
    .replaceAll("{start}", formatTime(Math.floor(startMs / 1000)))
    .replaceAll("{end}", formatTime(Math.ceil(endMs / 1000)));
}

async function readResponseText(response) {
  if (!COMPLETE_STATUSES.includes(response.status)) {
    await response.body?.cancel();
    throw new FeedError(`Feed responded with HTTP ${response.status}`);
  }
  const decoder = new TextDecoder();
  let text = "";
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new FeedError(`Feed response exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
    text += decoder.decode(chunk, { stream: true });
  }
  return text + decoder.decode();
}

/**
 * Requests the records of `timeRange` and returns the response body.
 *
 * @throws {FeedError} On any failure, including an abort through `signal`.
 */
export default async function fetchFeedText({ config, timeRange, signal }) {
  const { url, authorization, idleTimeoutMs } = config;
  const timeoutMs = Math.min(idleTimeoutMs, MAX_REQUEST_TIMEOUT_MS);
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(buildUrl(url, timeRange), {
      headers: authorization ? { authorization } : {},
      signal: AbortSignal.any([signal, timeoutSignal]),
    });
    return await readResponseText(response);
  } catch (error) {
    if (error instanceof FeedError) throw error;
    if (timeoutSignal.aborted) {
      throw new FeedError(`Feed request timed out after ${timeoutMs} ms`);
    }
    // The message of a fetch error can quote the URL or the header value.
    throw new FeedError(
      `Feed request failed: ${error.cause?.code ?? error.name}`,
    );
  }
}
