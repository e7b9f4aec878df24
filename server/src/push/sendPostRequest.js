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
    const response = await fetch(url, {
      method: "POST",
      headers,
      body,
      signal,
    });
    return {
      status: response.status,
      headers: response.headers,
      body: parseJsonBody(await response.text()),
    };
  } catch (error) {
    const errorCode = error.cause?.code ?? error.name;
    throw new Error(`Request to ${new URL(url).host} failed: ${errorCode}`, {
      cause: error,
    });
  }
}
