import * as Localization from "expo-localization";

import { NOW_MS } from "~test/builders";

import { formatBearing, formatCurrent, formatDistance } from "./formatNumbers";
import { formatAge, formatClockTime, formatCountdown } from "./formatTimes";
import { t } from "./index";

it.each([
  [12.87, "mi", "8.0 mi"],
  [99.96, "km", "100 km"],
  [1100, "km", "1,100 km"],
])("formats %d km in %s as %s", (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});

it.each([
  [-5000, "Just now"],
  [59_999, "59 s ago"],
  [60_000, "1 min ago"],
  [7_200_000, "2 h ago"],
])("formats an age of %d ms as %s", (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

it("rounds a countdown up, so it never ends early", () => {
  expect(formatCountdown(1)).toBe("0:01");
});

it("formats a bearing just below north as 0°", () => {
  expect(formatBearing(359.7)).toBe("0°");
});

it("does not round a current up to a symbol threshold", () => {
  expect(formatCurrent(149.6)).toBe("149 kA");
});

it("follows a 24-hour clock", () => {
  Localization.getCalendars.mockReturnValueOnce([{ uses24hourClock: true }]);

  expect(formatClockTime(NOW_MS)).toBe("15:42");
});

it.each(["<b>Tom & Jo's</b>", "{{time}}", "$t(common.back)", "$& $1"])(
  "keeps the place name %s as typed",
  (name) => {
    expect(t("common.recenter", { name })).toBe(`Center on ${name}`);
  },
);
