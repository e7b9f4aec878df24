import { setImmediate } from "node:timers/promises";

/**
 * Runs `run(signal)` in the background, every `intervalMs` and on demand, never
 * concurrently with itself. A failed run is logged, and the next one retries.
 */
export default function createJob({ name, intervalMs, logger, run }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let timer = null;
  let completion = null;
  let isRequested = false;
  let hasFailed = false;

  async function runOnce() {
    try {
      await run(signal);
      hasFailed = false;
    } catch (error) {
      hasFailed = true;
      if (!signal.aborted) logger.error({ err: error }, `${name} failed`);
    }
  }

  async function runWhileRequested() {
    do {
      await setImmediate();
      isRequested = false;
      if (!signal.aborted) await runOnce();
    } while (isRequested);
    completion = null;
  }

  /** Requests a run. Resolves when no run is in progress or requested; never rejects. */
  function requestRun() {
    isRequested = true;
    completion ??= runWhileRequested();
    return completion;
  }

  return {
    requestRun,
    getStatus: () => (hasFailed ? "failing" : "ok"),

    start() {
      timer = setInterval(requestRun, intervalMs);
      requestRun();
    },

    async stop() {
      clearInterval(timer);
      abortController.abort();
      await completion;
    },
  };
}
