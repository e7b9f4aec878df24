import { describe, expect, it } from "vitest";

import getDistanceKm from "../../src/geo/getDistanceKm.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/time/durations.js";
import { TAMPA, TAMPA_TIME_ZONE } from "./constants.js";
import createStormSimulator from "./createStormSimulator.js";

const ST_PETERSBURG = { lat: 27.77, lon: -82.64 };
const START_MS = Date.parse("2025-06-01T19:42:00Z");

function createSimulator(startMs = START_MS) {
  return createStormSimulator({ clock: { now: () => startMs } });
}

function filterByDistance(strikes, center, { minKm = 0, maxKm }) {
  return strikes.filter((strike) => {
    const distanceKm = getDistanceKm(center, strike);
    return distanceKm >= minKm && distanceKm <= maxKm;
  });
}

describe.each([
  ["2025-06-01T19:42:00Z", 0],
  ["2025-01-15T05:10:00Z", 0],
  ["2025-06-01T19:42:00Z", 2],
  ["2025-11-02T11:00:00Z", 30],
])("a simulator started at %s, after %i hours", (startTime, elapsedHours) => {
  const simulator = createSimulator(Date.parse(startTime));
  const endMs = Date.parse(startTime) + elapsedHours * HOUR_MS;
  const getLatestStrikes = (periodMs) =>
    simulator.getStrikes({ startMs: endMs - periodMs, endMs });
  const lastHour = getLatestStrikes(HOUR_MS);
  const nearbyStrikes = filterByDistance(lastHour, TAMPA, { maxKm: 70 });

  it("has a few hundred strikes around Tampa", () => {
    expect(nearbyStrikes.length).toSatisfy(
      (count) => count > 200 && count < 600,
    );
  });

  it("has a fresh strike within 10 miles of Tampa", () => {
    expect(
      filterByDistance(getLatestStrikes(10 * MINUTE_MS), TAMPA, { maxKm: 16 }),
    ).not.toEqual([]);
  });

  it("has a nearby strike of 200 kA or more", () => {
    const currentsKA = nearbyStrikes.map(({ peakCurrentKA }) => peakCurrentKA);

    expect(Math.max(...currentsKA)).toBeGreaterThanOrEqual(200);
  });

  it("has strong positive ground strikes at sprite distance", () => {
    const strongStrikes = lastHour.filter(
      ({ peakCurrentKA }) => peakCurrentKA >= 150,
    );

    expect(
      filterByDistance(strongStrikes, TAMPA, { minKm: 200, maxKm: 300 }),
    ).toContainEqual(
      expect.objectContaining({ type: "ground", polarity: "pos" }),
    );
  });

  it("leaves St. Petersburg quiet", () => {
    expect(filterByDistance(lastHour, ST_PETERSBURG, { maxKm: 10 })).toEqual(
      [],
    );
  });
});

describe("createStormSimulator", () => {
  it("has lightning over Tampa on five of the last seven days", () => {
    const strikes = createSimulator().getStrikes({
      startMs: START_MS - 7 * DAY_MS,
      endMs: START_MS,
    });
    const { format } = new Intl.DateTimeFormat("en-US", {
      timeZone: TAMPA_TIME_ZONE,
    });

    const dates = filterByDistance(strikes, TAMPA, { maxKm: 16 }).map(
      ({ timeMs }) => format(timeMs),
    );

    expect(new Set(dates).size).toBe(5);
  });

  it("returns the same strikes however a period is divided", () => {
    const { getStrikes } = createSimulator();
    const splitMs = START_MS + 12_345;
    const endMs = START_MS + MINUTE_MS;

    expect([
      ...getStrikes({ startMs: START_MS, endMs: splitMs }),
      ...getStrikes({ startMs: splitMs, endMs }),
    ]).toEqual(getStrikes({ startMs: START_MS, endMs }));
  });
});
