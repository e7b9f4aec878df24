import { Worker } from "node:worker_threads";

const WORKER_URL = new URL("checkpointWorker.js", import.meta.url);

/** Checkpoints the database at `path` on another thread, and passes failures to `handleError`. */
export default function startCheckpointer(path, handleError) {
  const worker = new Worker(WORKER_URL, { workerData: { path } });
  const exit = new Promise((resolve) => worker.once("exit", resolve));
  worker.on("message", handleError).on("error", handleError);

  return {
    async stop() {
      worker.postMessage("stop");
      await exit;
    },
  };
}
