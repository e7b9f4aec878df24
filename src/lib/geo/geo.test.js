import getBearingDeg from "./getBearingDeg";
import getCompassPoint from "./getCompassPoint";
import getDestination from "./getDestination";
import getDistanceKm from "./getDistanceKm";
import wrapLongitude from "./wrapLongitude";

it("measures distance on a sphere of radius 6371 km", () => {
  const distanceKm = getDistanceKm({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

  expect(distanceKm).toBeCloseTo(111.1949, 4);
});

it("measures distance across the antimeridian", () => {
  const from = { lat: -16.8, lon: 179.97 };
  const to = { lat: -16.8, lon: -179.96 };

  expect(getDistanceKm(from, to)).toBeCloseTo(7.45, 2);
});

it("returns the initial great-circle bearing", () => {
  const bearingDeg = getBearingDeg({ lat: 60, lon: 0 }, { lat: 60, lon: 20 });

  expect(bearingDeg).toBeCloseTo(81.32, 2);
});

it("returns a destination at the given distance", () => {
  const from = { lat: 27.95, lon: -82.46 };

  expect(getDistanceKm(from, getDestination(from, 50, 45))).toBeCloseTo(50, 4);
});

it.each([
  [0, "N"],
  [11, "N"],
  [12, "NNE"],
  [291, "WNW"],
  [359, "N"],
])("names bearing %d as %s", (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});

it.each([
  [181, -179],
  [-181, 179],
  [-82.46, -82.46],
])("wraps longitude %d to %d", (lon, expected) => {
  expect(wrapLongitude(lon)).toBe(expected);
});
