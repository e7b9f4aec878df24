import getDistanceKm from "~/lib/geo/getDistanceKm";
import buildStrikeMarkers from "~/lib/markers/buildStrikeMarkers";
import getRegionAround from "~/lib/viewport/getRegionAround";
import getSpanKm from "~/lib/viewport/getSpanKm";
import getViewportBbox from "~/lib/viewport/getViewportBbox";
import { buildStrike, NOW_MS, TAMPA } from "~test/builders";

const PHONE = { width: 390, height: 760 };
const TABLET = { width: 1024, height: 1366 };
const GOLDEN_ANGLE_DEG = 137.508;

/** Returns strikes spread evenly over a disc and over the last hour. */
function buildStorm({ count, radiusKm, origin = TAMPA, ...overrides }) {
  return Array.from({ length: count }, (_, index) =>
    buildStrike({
      id: `storm-${index}`,
      origin,
      distanceKm: radiusKm * Math.sqrt(index / count),
      bearingDeg: (index * GOLDEN_ANGLE_DEG) % 360,
      ageMin: 0.5 + 59 * ((index * Math.SQRT2) % 1),
      ...overrides,
    }),
  );
}

function buildMarkers(
  strikes,
  { center = TAMPA, spanKm = 100, size = PHONE, ...options } = {},
) {
  return buildStrikeMarkers({
    strikes,
    bbox: getViewportBbox(getRegionAround(center, spanKm), size),
    widthDp: size.width,
    style: "normal",
    nowMs: NOW_MS,
    ...options,
  });
}

const getKeys = (markers) => markers.map(({ key }) => key);
const getStrikes = (markers) => markers.map(({ strike }) => strike);
const sumCounts = (markers) =>
  markers.reduce((sum, { count = 1 }) => sum + count, 0);

function getAddedKeys(previousMarkers, markers) {
  const previousKeys = new Set(getKeys(previousMarkers));
  return getKeys(markers).filter((key) => !previousKeys.has(key));
}

const STORM = buildStorm({ count: 5000, radiusKm: 45 });
const EXTREME_STORM = buildStorm({ count: 50_000, radiusKm: 49 });

describe.each([
  ["normal", 400],
  ["dot", 1000],
])("either style: %s", (style, maxMarkerCount) => {
  it("omits a strike outside the view", () => {
    expect(buildMarkers([buildStrike({ distanceKm: 300 })], { style })).toEqual(
      [],
    );
  });

  it.each([PHONE, TABLET])("caps 50,000 strikes at $width dp", (size) => {
    const markers = buildMarkers(EXTREME_STORM, { style, size });

    expect(markers.length).toBeLessThanOrEqual(maxMarkerCount);
  });

  it("keeps an old isolated strike beside 50,000 others", () => {
    const strike = buildStrike({ distanceKm: 80, bearingDeg: 0, ageMin: 59.9 });

    const markers = buildMarkers([...EXTREME_STORM, strike], { style });

    expect(getStrikes(markers)).toContain(strike);
  });

  it("draws a pinned strike singly and on top", () => {
    const strike = buildStrike({ ageMin: 59.9 });

    const markers = buildMarkers([...STORM, strike], {
      style,
      pinnedIds: [strike.id],
    });

    expect(markers.sort((a, b) => b.zIndex - a.zIndex)[0].strike).toBe(strike);
  });

  it("draws a fresh symbol within 32 dp of every fresh strike", () => {
    const freshStrikes = STORM.filter(
      ({ timeMs }) => NOW_MS - timeMs < 300_000,
    );

    const freshMarkers = buildMarkers(STORM, { style }).filter(({ symbol }) =>
      symbol.endsWith("age0"),
    );

    const distancesKm = freshStrikes.map((strike) =>
      Math.min(...freshMarkers.map((marker) => getDistanceKm(strike, marker))),
    );
    expect(Math.max(...distancesKm)).toBeLessThan((32 * 100) / PHONE.width);
  });

  it("draws strikes on both sides of the antimeridian", () => {
    const center = { lat: -17, lon: 180 };
    const strikes = buildStorm({ count: 2000, radiusKm: 30, origin: center });

    const lonSigns = buildMarkers(strikes, { style, center }).map(({ lon }) =>
      Math.sign(lon),
    );

    expect(new Set(lonSigns)).toEqual(new Set([1, -1]));
  });

  it("greys stale markers without changing their keys", () => {
    const expected = buildMarkers(STORM, { style }).map(({ key }) => ({
      key,
      symbol: expect.stringMatching(/-stale$/),
    }));

    expect(buildMarkers(STORM, { style, isStale: true })).toMatchObject(
      expected,
    );
  });

  it("does not depend on the order of the strikes", () => {
    expect(buildMarkers([...STORM].reverse(), { style })).toEqual(
      buildMarkers(STORM, { style }),
    );
  });

  it("adds at most 20 markers for 20 new strikes", () => {
    const newStrikes = buildStorm({ count: 20, radiusKm: 40, ageMin: 0 }).map(
      (strike) => ({ ...strike, id: `new-${strike.id}` }),
    );

    const markers = buildMarkers([...STORM, ...newStrikes], { style });

    expect(
      getAddedKeys(buildMarkers(STORM, { style }), markers).length,
    ).toBeLessThanOrEqual(20);
  });

  it("keeps every key when a pan leaves the storm in view", () => {
    const center = { lat: TAMPA.lat + 0.05, lon: TAMPA.lon + 0.03 };

    expect(getKeys(buildMarkers(STORM, { style, center }))).toEqual(
      getKeys(buildMarkers(STORM, { style })),
    );
  });

  it("lowers an ageing strike under a new key", () => {
    const strikes = [buildStrike({ ageMin: 4 })];
    const [marker] = buildMarkers(strikes, { style });

    const [agedMarker] = buildMarkers(strikes, {
      style,
      nowMs: NOW_MS + 120_000,
    });

    expect(agedMarker.zIndex).toBeLessThan(marker.zIndex);
    expect(agedMarker.key).not.toBe(marker.key);
  });
});

describe("normal style", () => {
  it("draws 9 crowded strikes as dots", () => {
    expect(buildMarkers(buildStorm({ count: 9, radiusKm: 1 }))).toHaveLength(9);
  });

  it("merges 10 crowded strikes in the colour of the newest", () => {
    const oldStrikes = buildStorm({ count: 9, radiusKm: 1, ageMin: 50 });

    const markers = buildMarkers([
      ...oldStrikes,
      buildStrike({ distanceKm: 1, ageMin: 7 }),
    ]);

    expect(markers).toMatchObject([{ count: 10, symbol: "count-10-age5" }]);
  });

  it("counts each strike of a dense storm once", () => {
    expect(sumCounts(buildMarkers(STORM))).toBe(STORM.length);
  });

  it("caps strikes that are too sparse for ordinary count circles", () => {
    const markers = buildMarkers(buildStorm({ count: 600, radiusKm: 49 }));

    expect(markers.length).toBeLessThanOrEqual(400);
    expect(sumCounts(markers)).toBe(600);
  });

  it("zooms a count circle to a third of the view", () => {
    const [marker] = buildMarkers(buildStorm({ count: 30, radiusKm: 1 }));

    expect(getSpanKm(marker.zoomRegion)).toBeCloseTo(100 / 3, 0);
  });

  it("draws strikes at one position singly at street level", () => {
    const strikes = buildStorm({ count: 12, radiusKm: 0 });

    expect(buildMarkers(strikes, { spanKm: 1 })).toHaveLength(12);
  });
});

describe("dot style", () => {
  it("draws each of 1,000 overlapping strikes", () => {
    const strikes = buildStorm({ count: 1000, radiusKm: 2 });

    expect(buildMarkers(strikes, { style: "dot" })).toHaveLength(1000);
  });

  it("keeps the newest and the strong one of over 1,000 at one position", () => {
    const newest = buildStrike({ id: "newest", distanceKm: 0, ageMin: 0 });
    const strong = buildStrike({
      id: "strong",
      distanceKm: 0,
      ageMin: 59.9,
      peakCurrentKA: 150,
    });
    const strikes = [
      ...buildStorm({ count: 999, radiusKm: 0 }),
      newest,
      strong,
    ];

    expect(getStrikes(buildMarkers(strikes, { style: "dot" }))).toEqual([
      newest,
      strong,
    ]);
  });
});
