import { SECOND_MS } from "./durations";

const RETRY_DELAYS_MS = [30 * SECOND_MS, 60 * SECOND_MS, 120 * SECOND_MS];

function getRetryDelayMs(failureCount) {
  return RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
}

/**
 * Calls `poll` now, again `intervalMs` after each success, and with backoff
 * after each failure.
 *
 * @param {(context: {signal: AbortSignal, isTimed: boolean}) => Promise<boolean>} poll
 *   Resolves to true on success. `isTimed` is false for the first call.
 * @returns {() => void} Stops polling and aborts `signal`.
 */
export default function startPolling(poll, intervalMs) {
  const controller = new AbortController();
  let failureCount = 0;
  let timer;

  async function runPoll(isTimed) {
    const isSuccess = await poll({ signal: controller.signal, isTimed });
    if (controller.signal.aborted) return;

    failureCount = isSuccess ? 0 : failureCount + 1;
    const delayMs = isSuccess ? intervalMs : getRetryDelayMs(failureCount);
    timer = setTimeout(() => runPoll(true), delayMs);
  }

  runPoll(false);
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}
