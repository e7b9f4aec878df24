import { convertFromKm, convertToKm, getRegionUnit } from "./distance";

it.each([
  ["km", 100],
  ["mi", 160.9344],
])("converts 100 %s to %f km", (unit, expectedKm) => {
  expect(convertToKm(100, unit)).toBeCloseTo(expectedKm, 4);
});

it.each([
  [100, "km"],
  [62.1371, "mi"],
])("converts 100 km to %f %s", (expectedValue, unit) => {
  expect(convertFromKm(100, unit)).toBeCloseTo(expectedValue, 4);
});

it.each([
  ["US", "mi"],
  ["GB", "mi"],
  ["FI", "km"],
  [null, "km"],
])("gives the region %s the unit %s", (regionCode, expectedUnit) => {
  expect(getRegionUnit(regionCode)).toBe(expectedUnit);
});
