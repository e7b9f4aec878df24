// `fetch` costs several times the CPU per request, which limits the push rate.
import { request } from "undici";

function parseJsonBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Sends a POST request and returns `{ status, headers, body }` for any status.
 * `body` is the parsed JSON, or null. Rejects on a timeout or a network error.
 */
export default async function sendPostRequest(
  url,
  { headers, body, timeoutMs },
) {
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await request(url, {
      method: "POST",
      headers,
      body,
      signal,
    });
    return {
      status: response.statusCode,
      headers: response.headers,
      body: parseJsonBody(await response.body.text()),
    };
  } catch (error) {
    const reason = typeof error.code === "string" ? error.code : error.name;
    throw new Error(`Request to ${new URL(url).host} failed: ${reason}`, {
      cause: error,
    });
  }
}
