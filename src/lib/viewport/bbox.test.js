import containsBbox from "~/lib/viewport/containsBbox";
import containsPoint from "~/lib/viewport/containsPoint";
import expandBbox from "~/lib/viewport/expandBbox";
import intersectsBbox from "~/lib/viewport/intersectsBbox";

const FLORIDA = [-88, 24, -80, 31];
const FIJI = [176, -20, -178, -15];
const WORLD = [-180, -90, 180, 90];

describe("containsPoint", () => {
  it.each([
    ["inside", true, FLORIDA, { lat: 28, lon: -82 }],
    ["on a corner", true, FLORIDA, { lat: 31, lon: -80 }],
    ["to the west", false, FLORIDA, { lat: 28, lon: -89 }],
    ["to the north", false, FLORIDA, { lat: 32, lon: -82 }],
    ["west of the antimeridian", true, FIJI, { lat: -17, lon: 179 }],
    ["east of the antimeridian", true, FIJI, { lat: -17, lon: -179 }],
    ["opposite the antimeridian", false, FIJI, { lat: -17, lon: 0 }],
  ])("for a point %s returns %s", (_name, expected, bbox, point) => {
    expect(containsPoint(bbox, point)).toBe(expected);
  });
});

describe("containsBbox", () => {
  it.each([
    ["an equal bbox", true, FLORIDA, FLORIDA],
    ["a bbox that extends east", false, FLORIDA, [-83, 27, -79, 28]],
    ["a bbox that extends west", false, FLORIDA, [-89, 27, -82, 28]],
    ["a bbox that extends south", false, FLORIDA, [-83, 23, -82, 28]],
    ["a bbox across the antimeridian", true, FIJI, [179, -18, -179, -16]],
    ["a bbox the long way round", false, FIJI, [-179, -18, 179, -16]],
    ["a band around the globe", false, FIJI, [-180, -18, 180, -16]],
    ["any bbox in the world", true, WORLD, FIJI],
  ])("for %s returns %s", (_name, expected, outer, inner) => {
    expect(containsBbox(outer, inner)).toBe(expected);
  });
});

describe("intersectsBbox", () => {
  it.each([
    ["overlap at a corner", true, FLORIDA, [-81, 30, -70, 40]],
    ["are nested", true, FLORIDA, WORLD],
    ["share only longitudes", false, FLORIDA, [-88, 40, -80, 45]],
    ["share only latitudes", false, FIJI, [0, -20, 10, -15]],
    ["overlap east of the antimeridian", true, FIJI, [-179, -18, -170, -10]],
  ])("for bboxes that %s returns %s", (_name, expected, a, b) => {
    expect(intersectsBbox(a, b)).toBe(expected);
  });
});

describe("expandBbox", () => {
  it("adds the fraction on each side", () => {
    expect(expandBbox([10, 20, 14, 22], 0.25)).toEqual([9, 19.5, 15, 22.5]);
  });

  it("rounds outward to two decimals", () => {
    expect(expandBbox([-82.451, 27.959, -82.449, 27.961], 0)).toEqual([
      -82.46, 27.95, -82.44, 27.97,
    ]);
  });

  it("wraps an edge that passes the antimeridian", () => {
    expect(expandBbox([175, 2, 179, 4], 0.5)).toEqual([173, 1, -179, 5]);
  });

  it("stops at the whole world", () => {
    expect(expandBbox([-100, -80, 100, 80], 0.5)).toEqual(WORLD);
  });
});
