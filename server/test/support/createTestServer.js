import { hash } from "node:crypto";
import { join } from "node:path";
import { milliseconds } from "date-fns/milliseconds";
import pino from "pino";
import { onTestFinished } from "vitest";
import loadConfig from "../../src/config.js";
import createServer from "../../src/createServer.js";
import { MINUTE_MS } from "../../src/time/durations.js";
import { DEVICE_SECRET, START_MS } from "./builders.js";
import createApiClient from "./createApiClient.js";
import createTemporaryDirectory from "./createTemporaryDirectory.js";
import {
  createStubFeed,
  createStubGazetteer,
  createStubPushSender,
} from "./stubAdapters.js";

const DEFAULT_ENV = {
  HOST: "127.0.0.1",
  PORT: "0",
  FEED_FORMAT: "ualf",
  // Never contacted: a stub replaces the feed source.
  FEED_URL: "tcp://feed.invalid:1",
  FEED_COVERAGE_BBOX: "-180,-90,180,90",
  FEED_LATENCY_S: "0",
};

/**
 * Runs the real server until the current test ends, on a temporary database,
 * with a manual clock and stub adapters. It registers `devices` first, and
 * validates every response against openapi.yaml.
 */
export default async function createTestServer({
  devices = [],
  env,
  startMs = START_MS,
  platforms = ["ios", "android"],
  gazetteer = createStubGazetteer(),
  ...adapters
} = {}) {
  const databasePath = join(createTemporaryDirectory(), "test.sqlite");
  const config = loadConfig({
    ...DEFAULT_ENV,
    DATABASE_PATH: databasePath,
    ...env,
  });
  let nowMs = startMs;
  const clock = { now: () => nowMs };
  const feed = createStubFeed({ clock, latencyMs: config.feed.latencyMs });
  const push = createStubPushSender({ clock, platforms });
  const logLines = [];
  const logger = pino(
    { level: "debug" },
    { write: (line) => logLines.push(line) },
  );
  let server = null;
  let ports;

  async function waitUntilIdle() {
    await server.services.alertEngine.requestRun();
    await server.services.outboxDispatcher.drain();
  }

  async function start() {
    server = await createServer({
      config,
      logger,
      clock,
      gazetteer,
      feedSource: feed,
      pushSender: push,
      // Checking the document itself is slow, and the production start does it.
      validatorOptions: { validateResponses: true, validateApiSpec: false },
      ...adapters,
    });
    ports = await server.start();
    await waitUntilIdle();
  }

  async function stop() {
    await server?.stop();
    server = null;
  }

  /** Moves the clock in one step, with no feed activity and without waiting. */
  function moveClock(duration) {
    nowMs += milliseconds(duration);
  }

  /** Stores `strikes` without waiting for their alerts. */
  function storeStrikes(strikes) {
    return server.ingestTarget.storeStrikes(
      strikes.map((strike) => ({ timeMs: nowMs, ...strike })),
    );
  }

  function runSql(sql) {
    server.services.database.prepare(sql).run();
  }

  const client = createApiClient(() => `http://127.0.0.1:${ports.port}`);
  await start();
  onTestFinished(stop);
  for (const device of devices) await client.registerDevice(device);

  return {
    ...client,
    clock,
    feed,
    push,
    gazetteer,
    logLines,
    start,
    stop,
    waitUntilIdle,
    moveClock,
    storeStrikes,
    getPorts: () => ports,
    getServices: () => server.services,

    /** Registers devices without HTTP, which is faster, and returns the stored devices. */
    storeDevices(newDevices) {
      const secretHash = hash("sha256", DEVICE_SECRET, "buffer");
      return newDevices.map((device) =>
        server.services.deviceService.registerDevice(device, secretHash),
      );
    },

    async ingestStrikes(strikes) {
      const result = await storeStrikes(strikes);
      await waitUntilIdle();
      return result;
    },

    /** Moves the clock a minute at a time, letting the feed and the jobs run after each step. */
    async advanceTime(duration) {
      const endMs = nowMs + milliseconds(duration);
      while (nowMs < endMs) {
        nowMs = Math.min(nowMs + MINUTE_MS, endMs);
        feed.extendCoverage();
        await waitUntilIdle();
      }
    },

    async restart() {
      await stop();
      await start();
    },

    runPruning: () => server.services.pruningJob.requestRun(),

    countRows(tableName) {
      return server.services.database
        .prepare(`SELECT count(*) FROM ${tableName}`)
        .pluck()
        .get();
    },

    /** Makes each `operation`, such as "INSERT ON strikes", fail until `restoreWrites`. */
    failWrites(operation) {
      runSql(`CREATE TEMP TRIGGER failure BEFORE ${operation}
        BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`);
    },

    restoreWrites: () => runSql("DROP TRIGGER failure"),
  };
}
