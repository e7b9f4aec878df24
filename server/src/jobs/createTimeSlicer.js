import { setImmediate } from "node:timers/promises";

const TIME_SLICE_MS = 10;

/**
 * Lets a long task share the event loop: `yieldIfDue` yields once the task has
 * used its time slice, and rejects if the optional `signal` has aborted.
 */
export default function createTimeSlicer(signal) {
  let sliceStartMs = performance.now();

  return {
    async yieldIfDue() {
      if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
      await setImmediate(undefined, { signal });
      sliceStartMs = performance.now();
    },
  };
}
