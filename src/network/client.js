import axios from "axios";
import axiosRetry, { exponentialDelay } from "axios-retry";

import { SECOND_MS } from "~/lib/time/durations";

export const client = axios.create({
  timeout: 10 * SECOND_MS,
  // A captive portal answers 200 with HTML, which must count as a failure.
  responseType: "json",
  transitional: { silentJSONParsing: false },
});

// Polled requests are not retried here: the banner must show at the first
// failure, and the poller has its own backoff.
axiosRetry(client, { retries: 0, retryDelay: exponentialDelay });

/** Request options for a read that the user waits for. */
export const QUICK_RETRY = { "axios-retry": { retries: 2 } };

export function setApiUrl(apiUrl) {
  client.defaults.baseURL = apiUrl;
}

export function getResponseStatus(error) {
  return error.response?.status ?? null;
}
