import getBboxRegion from "~/lib/viewport/getBboxRegion";
import getRegionAround from "~/lib/viewport/getRegionAround";
import getSpanKm from "~/lib/viewport/getSpanKm";
import getViewportBbox from "~/lib/viewport/getViewportBbox";
import WORLD_REGION from "~/lib/viewport/worldRegion";
import { TAMPA } from "~test/builders";

const closeToBbox = (bbox) => bbox.map((deg) => expect.closeTo(deg, 2));

describe("getRegionAround", () => {
  it("spans twice as many degrees of longitude at 60° north", () => {
    expect(getRegionAround({ lat: 60, lon: 20 }, 111.195)).toEqual({
      lat: 60,
      lon: 20,
      latDelta: expect.closeTo(1),
      lonDelta: expect.closeTo(2),
    });
  });

  it("spans at most 360° at a pole", () => {
    expect(getRegionAround({ lat: 90, lon: 0 }, 50).lonDelta).toBe(360);
  });
});

describe("getSpanKm", () => {
  it.each([
    ["height", { lat: 60, lon: 0, latDelta: 2, lonDelta: 3 }, 222.39],
    ["width", { lat: 60, lon: 0, latDelta: 1, lonDelta: 6 }, 333.58],
    ["side of a square", getRegionAround(TAMPA, 90), 90],
  ])("returns the longer side: the %s", (_name, region, expectedKm) => {
    expect(getSpanKm(region)).toBeCloseTo(expectedKm, 1);
  });
});

describe("getBboxRegion", () => {
  it("normalises a bbox across the antimeridian", () => {
    expect(getBboxRegion([179, 10, -177, 12])).toEqual({
      lat: 11,
      lon: -179,
      latDelta: 2,
      lonDelta: 4,
    });
  });
});

describe("getViewportBbox", () => {
  const REGION = { lat: 0, lon: 10, latDelta: 1, lonDelta: 1 };
  const SQUARE = { width: 400, height: 400 };
  const PORTRAIT = { width: 400, height: 800 };
  const PADDING = { top: 300, bottom: 100 };

  it("includes the padded strips", () => {
    expect(getViewportBbox(REGION, PORTRAIT, PADDING)).toEqual(
      closeToBbox([9.5, -0.75, 10.5, 1.25]),
    );
  });

  it("extends a region to the aspect ratio of the view", () => {
    expect(getViewportBbox(REGION, { width: 800, height: 400 })).toEqual(
      closeToBbox([9, -0.5, 11, 0.5]),
    );
  });

  it("follows the Mercator projection at high latitudes", () => {
    const region = { lat: 60, lon: 0, latDelta: 20, lonDelta: 1 };

    const [, south, , north] = getViewportBbox(region, PORTRAIT, {
      top: 400,
      bottom: 0,
    });

    expect([south, north]).toEqual([
      expect.closeTo(50),
      expect.closeTo(80.2, 1),
    ]);
  });

  it("returns west > east across the antimeridian", () => {
    expect(getViewportBbox({ ...REGION, lon: 179.9 }, SQUARE)).toEqual(
      closeToBbox([179.4, -0.5, -179.6, 0.5]),
    );
  });

  it("returns the full range when the world is in view", () => {
    expect(getViewportBbox(WORLD_REGION, PORTRAIT, PADDING)).toEqual([
      -180, -90, 180, 90,
    ]);
  });

  it("covers the region before the view has a size", () => {
    expect(getViewportBbox(REGION, { width: 0, height: 0 }, PADDING)).toEqual(
      closeToBbox([9.5, -0.5, 10.5, 0.5]),
    );
  });
});
