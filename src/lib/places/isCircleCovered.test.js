import isCircleCovered from "./isCircleCovered";

const NORDIC_BBOX = [5, 55, 35, 71];
const PACIFIC_BBOX = [170, -30, -170, 0];
const WORLD_BBOX = [-180, -90, 180, 90];

it.each([
  ["in the middle", 60, 20, NORDIC_BBOX, true],
  ["outside", 48, 2, NORDIC_BBOX, false],
  ["across the south edge", 55.4, 20, NORDIC_BBOX, false],
  ["across the west edge", 60, 5.8, NORDIC_BBOX, false],
  ["just inside the west edge", 60, 6, NORDIC_BBOX, true],
  ["on the antimeridian of a regional bbox", -17, 179.9, PACIFIC_BBOX, true],
  ["on the antimeridian of a global bbox", -17, 179.9, WORLD_BBOX, true],
])("classifies a 50 km circle %s", (_description, lat, lon, bbox, expected) => {
  expect(isCircleCovered({ lat, lon, radiusKm: 50 }, bbox)).toBe(expected);
});
