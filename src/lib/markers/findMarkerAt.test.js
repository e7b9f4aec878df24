import findMarkerAt from "~/lib/markers/findMarkerAt";

// 100 dp per degree.
const VIEW = { bbox: [-2, -4, 2, 4], widthDp: 400 };
const ORIGIN = { lat: 0, lon: 0 };

const buildMarker = (overrides) => ({ ...ORIGIN, zIndex: 1, ...overrides });
const findAtOrigin = (markers) =>
  findMarkerAt({ ...VIEW, markers, point: ORIGIN });

it("finds a marker 21 dp away", () => {
  const marker = buildMarker({ lat: 0.21 });

  expect(findAtOrigin([marker])).toBe(marker);
});

it("returns null when the nearest marker is 23 dp away", () => {
  expect(findAtOrigin([buildMarker({ lon: 0.23 })])).toBeNull();
});

it("prefers the nearest marker to one on top", () => {
  const nearest = buildMarker({ lon: 0.05 });

  expect(findAtOrigin([buildMarker({ lon: 0.1, zIndex: 2 }), nearest])).toBe(
    nearest,
  );
});

it("prefers the top one of two markers at one position", () => {
  const top = buildMarker({ zIndex: 2 });

  expect(findAtOrigin([buildMarker(), top])).toBe(top);
});

it("measures across the antimeridian", () => {
  const marker = buildMarker({ lon: -179.95 });

  const result = findMarkerAt({
    markers: [marker],
    point: { lat: 0, lon: 179.95 },
    bbox: [178, -4, -178, 4],
    widthDp: 400,
  });

  expect(result).toBe(marker);
});
