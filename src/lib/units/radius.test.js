import { convertRadius, getRadiusKm } from "./radius";

it.each([
  [50, "km", 30, "mi"],
  [30, "mi", 48, "km"],
  [5, "km", 3, "mi"],
  [3, "mi", 5, "km"],
  [16, "km", 10, "mi"],
  [10, "mi", 16, "km"],
  [7, "mi", 7, "mi"],
])("converts %i %s to %i %s", (radiusValue, unit, expectedValue, newUnit) => {
  expect(convertRadius({ radiusValue, unit }, newUnit)).toEqual({
    radiusValue: expectedValue,
    unit: newUnit,
  });
});

it("does not round a radius in miles when it returns kilometers", () => {
  expect(getRadiusKm({ radiusValue: 10, unit: "mi" })).toBeCloseTo(16.09344, 5);
});
