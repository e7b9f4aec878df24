import { describe, expect, it } from "vitest";
import loadConfig from "./config.js";

const REQUIRED_ENV = {
  FEED_FORMAT: "wfs",
  FEED_URL: "https://feed.example/strikes?from={start}&to={end}",
  FEED_COVERAGE_BBOX: "4,55,33,71",
};

describe("loadConfig", () => {
  it("applies the defaults", () => {
    expect(loadConfig(REQUIRED_ENV)).toMatchObject({
      port: 4000,
      feed: {
        coverageBbox: [4, 55, 33, 71],
        pollIntervalMs: 10_000,
        latencyMs: 60_000,
      },
      radar: { url: null },
      apns: null,
      fcm: null,
    });
  });

  it("names every missing variable", () => {
    expect(() => loadConfig({})).toThrow(
      "FEED_FORMAT is required\nFEED_URL is required\nFEED_COVERAGE_BBOX is required",
    );
  });

  it("treats an empty variable as unset", () => {
    expect(
      loadConfig({ ...REQUIRED_ENV, FCM_SERVICE_ACCOUNT_FILE: "" }).fcm,
    ).toBeNull();
  });

  it.each([
    ["PORT", "http"],
    ["FEED_FORMAT", "csv"],
    ["FEED_URL", "https://feed.example/strikes"],
    ["FEED_URL", "tcp://feed.example"],
    ["FEED_COVERAGE_BBOX", "4,71,33,55"],
    ["FEED_LATENCY_S", "-1"],
    ["FEED_POLL_INTERVAL_S", "0"],
    ["RADAR_URL", "https://radar.example/tile.png"],
    ["APNS_URL", "gateway.example"],
  ])("names %s when it is %s", (name, value) => {
    expect(() => loadConfig({ ...REQUIRED_ENV, [name]: value })).toThrow(
      `${name}: `,
    );
  });

  it("refuses a stream in another format than UALF", () => {
    expect(() =>
      loadConfig({ ...REQUIRED_ENV, FEED_URL: "tcp://feed.example:9000" }),
    ).toThrow('FEED_FORMAT must be "ualf"');
  });

  it("names what a partial APNs configuration lacks", () => {
    const env = {
      ...REQUIRED_ENV,
      APNS_KEY_FILE: "key.p8",
      APNS_KEY_ID: "KEY",
    };

    expect(() => loadConfig(env)).toThrow("APNS_TEAM_ID, APNS_TOPIC");
  });
});
