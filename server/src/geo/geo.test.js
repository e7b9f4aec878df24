import { describe, expect, it } from "vitest";
import { isCircleInBbox } from "./bbox.js";
import getBearingDeg from "./getBearingDeg.js";
import getCompassPoint from "./getCompassPoint.js";
import getDestination from "./getDestination.js";
import getDistanceKm from "./getDistanceKm.js";

const ORIGIN = { lat: 0, lon: 0 };
const KM_PER_DEGREE = 111.194927;

describe("getDistanceKm", () => {
  it.each([
    [0, ORIGIN, ORIGIN],
    [1, { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }],
    [2, { lat: 89, lon: 0 }, { lat: 89, lon: 180 }],
    [180, ORIGIN, { lat: 0, lon: 180 }],
  ])("measures an arc of %i°", (arcDeg, from, to) => {
    expect(getDistanceKm(from, to)).toBeCloseTo(arcDeg * KM_PER_DEGREE, 3);
  });
});

describe("getBearingDeg", () => {
  it.each([
    [0, { lat: 1, lon: 0 }],
    [45, { lat: 45, lon: 90 }],
    [270, { lat: 0, lon: -1 }],
  ])("returns %i° from the origin to %j", (expectedDeg, to) => {
    expect(getBearingDeg(ORIGIN, to)).toBeCloseTo(expectedDeg);
  });
});

describe("getDestination", () => {
  it("wraps at the antimeridian", () => {
    expect(
      getDestination({ lat: 0, lon: 179.5 }, KM_PER_DEGREE, 90).lon,
    ).toBeCloseTo(-179.5);
  });
});

describe("getCompassPoint", () => {
  it.each([
    [11.2, "N"],
    [11.3, "NNE"],
    [247.5, "WSW"],
    [359, "N"],
  ])("names %f° %s", (bearingDeg, expectedPoint) => {
    expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
  });
});

describe("isCircleInBbox", () => {
  const WORLD = [-180, -90, 180, 90];
  const PACIFIC = [170, -30, -170, 0];

  it.each([
    [true, "across the antimeridian of the world", { lat: 0, lon: 180 }, WORLD],
    [true, "over a pole of the world", { lat: 90, lon: 0 }, WORLD],
    [
      true,
      "inside a bbox across the antimeridian",
      { lat: -17, lon: -179.9 },
      PACIFIC,
    ],
    [false, "over the west edge", { lat: -17, lon: 170.2 }, PACIFIC],
    [false, "over the east edge", { lat: -17, lon: -170.2 }, PACIFIC],
    [false, "over the north edge", { lat: -0.2, lon: 175 }, PACIFIC],
    [false, "outside", { lat: -17, lon: 0 }, PACIFIC],
    [false, "over a pole of a sector", { lat: 89.9, lon: 20 }, [0, 60, 40, 90]],
  ])("is %s for a 50 km circle %s", (expected, _name, center, bbox) => {
    expect(isCircleInBbox(center, 50, bbox)).toBe(expected);
  });
});
