import { getTurnDeg, normalizeAngleDeg } from "./angles";

it.each([
  [359, 1, 2],
  [1, 359, -2],
  [10, 200, -170],
  [721, 359, -2],
])("turns from %d° to %d° by %d°", (fromDeg, toDeg, expectedDeg) => {
  expect(getTurnDeg(fromDeg, toDeg)).toBe(expectedDeg);
});

it.each([
  [-4, 356],
  [360, 0],
  [725, 5],
])("normalizes %d° to %d°", (angleDeg, expectedDeg) => {
  expect(normalizeAngleDeg(angleDeg)).toBe(expectedDeg);
});
