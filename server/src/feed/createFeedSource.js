import runHttpFeed from "./runHttpFeed.js";
import runTcpFeed from "./runTcpFeed.js";

/**
 * Creates the source that reads the configured feed into an ingest target.
 * `start` returns immediately; `stop` resolves once no write is in progress.
 */
export default function createFeedSource({ config, clock, logger }) {
  const isStream = new URL(config.url).protocol === "tcp:";
  const runFeed = isStream ? runTcpFeed : runHttpFeed;
  let abortController;
  let completion;

  return {
    start(ingestTarget) {
      abortController = new AbortController();
      const { signal } = abortController;
      completion = runFeed({ config, clock, logger, ingestTarget, signal });
    },

    async stop() {
      abortController?.abort();
      await completion;
    },
  };
}
