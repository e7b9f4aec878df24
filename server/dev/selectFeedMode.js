import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

import loadConfig from "../src/config.js";
import createFeedSource from "../src/feed/createFeedSource.js";
import { STRIKE_RETENTION_MS } from "../src/strikes/constants.js";
import createLocalFeedSource from "./createLocalFeedSource.js";
import createSimulatedRadar from "./createSimulatedRadar.js";
import loadRecording from "./loadRecording.js";
import createStormSimulator from "./simulator/createStormSimulator.js";

const LOCAL_FEED_ENV = {
  FEED_FORMAT: "ualf",
  // The configuration requires a URL, which a local feed source never requests.
  FEED_URL: "http://feed.invalid/{start}/{end}",
  FEED_COVERAGE_BBOX: "-130,20,-60,55",
  FEED_LATENCY_S: "0",
};

function getDataPath(fileName) {
  return fileURLToPath(new URL(`../data/${fileName}`, import.meta.url));
}

function createSimulationMode({ env, clock, logger }) {
  const simulator = createStormSimulator({ clock });
  const { getStrikes, getCells } = simulator;
  const earliestMs = clock.now() - STRIKE_RETENTION_MS;
  return {
    description: "simulated storms around Tampa Bay",
    config: loadConfig({
      ...LOCAL_FEED_ENV,
      DATABASE_PATH: getDataPath("dev.sqlite"),
      FEED_ATTRIBUTION: "Simulated",
      RADAR_ATTRIBUTION: "Simulated",
      ...env,
    }),
    feedSource: createLocalFeedSource({
      getStrikes,
      earliestMs,
      clock,
      logger,
    }),
    radarSource: createSimulatedRadar({ getCells }),
    simulator,
  };
}

async function createRecordingMode({ env, clock, logger }) {
  const { bbox, earliestMs, getStrikes } = await loadRecording({
    // npm runs a script in the package directory; INIT_CWD is the caller's.
    filePath: resolve(env.INIT_CWD ?? "", env.DEV_FEED_FILE),
    format: loadConfig({ ...LOCAL_FEED_ENV, ...env }).feed.format,
    clock,
  });
  return {
    description: "the recording in DEV_FEED_FILE",
    config: loadConfig({
      ...LOCAL_FEED_ENV,
      // Each start shifts the recording anew, so a file would collect copies.
      DATABASE_PATH: ":memory:",
      FEED_COVERAGE_BBOX: bbox.join(","),
      FEED_ATTRIBUTION: "Recording, not live",
      ...env,
    }),
    feedSource: createLocalFeedSource({
      getStrikes,
      earliestMs,
      clock,
      logger,
    }),
  };
}

function createLiveMode({ env, clock, logger }) {
  const config = loadConfig({
    DATABASE_PATH: getDataPath("dev-live.sqlite"),
    ...env,
  });
  return {
    description: "the feed at FEED_URL",
    config,
    feedSource: createFeedSource({ config: config.feed, clock, logger }),
  };
}

/**
 * Returns `{ description, config, feedSource, radarSource?, simulator? }` for
 * the source of strikes that `env` selects. An empty variable counts as unset.
 */
export default async function selectFeedMode({ env: rawEnv, clock, logger }) {
  const env = Object.fromEntries(
    Object.entries(rawEnv).filter(([, value]) => value),
  );
  if (env.DEV_FEED_FILE) return createRecordingMode({ env, clock, logger });
  if (env.FEED_URL) return createLiveMode({ env, clock, logger });
  return createSimulationMode({ env, clock, logger });
}
