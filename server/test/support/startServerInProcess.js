import pino from "pino";
import { onTestFinished } from "vitest";

import loadConfig from "../../src/config.js";
import createServer from "../../src/createServer.js";
import createPushSender from "../../src/push/createPushSender.js";
import { MINUTE_MS } from "../../src/time/durations.js";
import createHttpClient from "./createHttpClient.js";
import trustCertificate from "./trustCertificate.js";
import waitUntil from "./waitUntil.js";

/**
 * Starts the production server with its real feed source and push sender, and
 * a clock that stays at `startMs` until the test advances it.
 */
export default async function startServerInProcess(
  env,
  { startMs = Date.now(), pushTimeoutMs = MINUTE_MS, radarSource } = {},
) {
  let nowMs = startMs;
  const clock = { now: () => nowMs };
  const config = loadConfig(env);
  trustCertificate(env.NODE_EXTRA_CA_CERTS);
  const server = await createServer({
    config,
    clock,
    radarSource,
    logger: pino({ level: "silent" }),
    pushSender: createPushSender({
      ...config,
      clock,
      timeoutMs: pushTimeoutMs,
    }),
  });
  const { port } = await server.start();
  const { alertEngine, outboxDispatcher, ingestTarget, metrics } =
    server.services;

  let shutdown;
  const stop = () => (shutdown ??= server.stop());
  onTestFinished(stop);

  async function getFeedErrorCount() {
    return (await metrics.feedErrors.get()).values[0].value;
  }

  return {
    ...createHttpClient(port),
    clock,
    stop,

    advanceMinutes(minutes) {
      nowMs += minutes * MINUTE_MS;
    },

    waitForCoverage() {
      return waitUntil(() => ingestTarget.getLatestCoverage()?.endMs === nowMs);
    },

    /** Resolves once a feed attempt that began after this call has failed. */
    async waitForFeedError() {
      const errorCount = await getFeedErrorCount();
      await waitUntil(async () => (await getFeedErrorCount()) > errorCount + 1);
    },

    /** Resolves once every alert and all-clear that is due has had a send attempt. */
    async flushAlerts() {
      await alertEngine.requestRun();
      await outboxDispatcher.drain();
    },
  };
}
