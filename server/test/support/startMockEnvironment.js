import { join } from "node:path";

import buildGazetteer from "../../src/gazetteer/build/buildGazetteer.js";
import createTemporaryDirectory from "./createTemporaryDirectory.js";
import startMockApns from "./startMockApns.js";
import startMockFcm from "./startMockFcm.js";

// A server that finds no gazetteer would build the whole world's.
async function buildEmptyGazetteer(path) {
  await buildGazetteer({
    path,
    localities: [],
    postcodes: [],
    streetFiles: [],
    onProgress() {},
  });
  return path;
}

/**
 * Starts both push gateways. Returns them by platform, with the environment
 * variables that connect a production server to them and to the mock `feed`.
 */
export default async function startMockEnvironment(feed, envOverrides) {
  const directory = createTemporaryDirectory();
  const apns = await startMockApns();
  const fcm = await startMockFcm();

  return {
    gateways: { ios: apns, android: fcm },
    env: {
      HOST: "127.0.0.1",
      PORT: "0",
      DATABASE_PATH: join(directory, "nearbolt.sqlite"),
      GAZETTEER_PATH: await buildEmptyGazetteer(
        join(directory, "gazetteer.sqlite"),
      ),
      FEED_FORMAT: feed.format,
      FEED_URL: feed.url,
      FEED_COVERAGE_BBOX: "-130,20,-60,55",
      FEED_POLL_INTERVAL_S: "0.02",
      FEED_LATENCY_S: "0",
      APNS_URL: apns.config.url,
      APNS_KEY_FILE: apns.config.keyFile,
      APNS_KEY_ID: apns.config.keyId,
      APNS_TEAM_ID: apns.config.teamId,
      APNS_TOPIC: apns.config.topic,
      NODE_EXTRA_CA_CERTS: apns.certificateFile,
      FCM_URL: fcm.config.url,
      FCM_SERVICE_ACCOUNT_FILE: fcm.config.serviceAccountFile,
      ...envOverrides,
    },
  };
}
