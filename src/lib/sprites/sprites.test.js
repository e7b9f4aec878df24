import getDestination from "~/lib/geo/getDestination";
import containsPoint from "~/lib/viewport/containsPoint";
import {
  buildFeed,
  buildStrike,
  getIsoTime,
  NOW_MS,
  TAMPA,
} from "~test/builders";

import findSpriteCandidates from "./findSpriteCandidates";
import getSearchBbox from "./getSearchBbox";
import getSearchPeriod from "./getSearchPeriod";
import getSearchStatus from "./getSearchStatus";

describe("findSpriteCandidates", () => {
  function buildCandidate(overrides) {
    return buildStrike({ polarity: "pos", distanceKm: 250, ...overrides });
  }

  it.each([
    [{ distanceKm: 149.9 }, 0],
    [{ distanceKm: 150.1 }, 1],
    [{ distanceKm: 499.9 }, 1],
    [{ distanceKm: 500.1 }, 0],
    [{ polarity: "neg" }, 0],
    [{ type: "cloud" }, 0],
  ])("counts a strike with %j as %d", (overrides, expectedCount) => {
    const strikes = [buildCandidate(overrides)];

    expect(findSpriteCandidates(strikes, TAMPA)).toHaveLength(expectedCount);
  });

  it("keeps the six strongest, strongest first", () => {
    const strikes = [30, 70, 10, 50, 20, 60, 40].map((peakCurrentKA) =>
      buildCandidate({ peakCurrentKA }),
    );

    const currentsKA = findSpriteCandidates(strikes, TAMPA).map(
      ({ strike }) => strike.peakCurrentKA,
    );

    expect(currentsKA).toEqual([70, 60, 50, 40, 30, 20]);
  });
});

describe("getSearchBbox", () => {
  it.each([
    ["Tampa", TAMPA],
    ["Fiji, west of the antimeridian", { lat: -18.1, lon: 178.4 }],
    ["Adak, east of the antimeridian", { lat: 51.9, lon: -176.6 }],
    ["Svalbard", { lat: 78.2, lon: 15.6 }],
    ["a point near the South Pole", { lat: -88, lon: 40 }],
  ])("contains the 500 km circle around %s", (_, observer) => {
    const bbox = getSearchBbox(observer);

    const outsidePoints = Array.from({ length: 360 }, (_, bearingDeg) =>
      getDestination(observer, 500, bearingDeg),
    ).filter((point) => !containsPoint(bbox, point));

    expect(outsidePoints).toEqual([]);
  });

  it("has west > east across the antimeridian", () => {
    expect(getSearchBbox({ lat: 0, lon: 179 })).toEqual([
      174.5, -4.5, -176.5, 4.5,
    ]);
  });
});

describe("getSearchStatus", () => {
  it.each([
    ["complete", "live", [-130, 20, -60, 55]],
    ["delayed", "delayed", [-130, 20, -60, 55]],
    ["partlyCovered", "live", [-130, 27, -60, 55]],
    ["partlyCovered", "live", undefined],
    ["uncovered", "live", [0, 50, 40, 72]],
  ])("is %s for a %s feed that covers %j", (expected, status, coverageBbox) => {
    const searchBbox = getSearchBbox(TAMPA);
    const feed = buildFeed({ status });

    expect(getSearchStatus({ searchBbox, coverageBbox, feed })).toBe(expected);
  });
});

describe("getSearchPeriod", () => {
  it.each([
    [600, 60],
    [10, 10],
  ])(
    "with %d min of coverage, starts %d min ago",
    (coveredMin, expectedMin) => {
      const feed = buildFeed({ coveredSince: getIsoTime(-coveredMin) });

      expect(getSearchPeriod(feed, NOW_MS)).toEqual({
        sinceMs: Date.parse(getIsoTime(-expectedMin)),
        untilMs: NOW_MS,
      });
    },
  );
});
