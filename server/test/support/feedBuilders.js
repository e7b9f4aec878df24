import pino from "pino";
import { vi } from "vitest";

import { MINUTE_MS } from "../../src/time/durations.js";

export const NOW_MS = Date.parse("2025-06-01T14:05:00Z");

export function buildFeedStrike(overrides) {
  return {
    timeMs: Date.parse("2025-06-01T14:03:22Z"),
    lat: 27.95,
    lon: -82.46,
    type: "ground",
    polarity: "neg",
    peakCurrentKA: 162,
    ...overrides,
  };
}

/** Builds what the feed modules receive, with spies as the ingest target. */
export function buildFeedContext({ url, format }, configOverrides) {
  return {
    config: {
      url,
      format,
      pollIntervalMs: 5,
      latencyMs: 0,
      idleTimeoutMs: MINUTE_MS,
      authorization: null,
      ...configOverrides,
    },
    clock: { now: vi.fn(() => NOW_MS) },
    logger: pino({ level: "silent" }),
    signal: new AbortController().signal,
    ingestTarget: {
      storeStrikes: vi.fn(async (strikes) => ({
        storedCount: strikes.length,
        rejectedCount: 0,
      })),
      addCoverage: vi.fn(),
      getLatestCoverage: vi.fn(() => null),
      findNewestGap: vi.fn(() => null),
      recordRejected: vi.fn(),
      recordFeedError: vi.fn(),
      recordFeedSuccess: vi.fn(),
    },
  };
}

export function getStoredStrikes({ ingestTarget }) {
  return ingestTarget.storeStrikes.mock.calls.flatMap(([strikes]) => strikes);
}
