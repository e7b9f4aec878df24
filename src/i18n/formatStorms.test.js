import { getCalendars } from "expo-localization";

import { NOW_MS } from "~test/builders";
import normalizeSpaces from "~test/normalizeSpaces";

import { formatStormPeriod, formatStormSize } from "./formatStorms";

function formatPeriod(start, end, { uses24hourClock, isOngoing } = {}) {
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  const period = formatStormPeriod(
    { start: `2027-${start}:00-04:00`, end: `2027-${end}:30-04:00` },
    { nowMs: NOW_MS, isOngoing },
  );
  return normalizeSpaces(period);
}

it.each([
  ["07-01T16:10", "07-01T17:52", "Thu, 4:10 – 5:52 PM"],
  ["07-01T11:10", "07-01T13:05", "Thu, 11:10 AM – 1:05 PM"],
  ["07-01T16:10", "07-01T16:10", "Thu, 4:10 PM"],
  ["07-01T23:40", "07-02T01:10", "Thu, 11:40 PM – Today, 1:10 AM"],
])("formats %s to %s as %s", (start, end, expected) => {
  expect(formatPeriod(start, end)).toBe(expected);
});

it("follows a 24-hour clock", () => {
  expect(
    formatPeriod("07-01T09:10", "07-01T17:52", { uses24hourClock: true }),
  ).toBe("Thu, 09:10 – 17:52");
});

it("gives an ongoing storm no end time", () => {
  expect(formatPeriod("07-02T14:44", "07-02T15:40", { isOngoing: true })).toBe(
    "Today, 2:44 PM – now",
  );
});

it.each([
  [{ count: 2943, peakKA: 68.7 }, "2,943 strikes · peak 68 kA"],
  [{ count: 1, peakKA: 9 }, "1 strike · 9 kA"],
])("formats %j as %s", (storm, expected) => {
  expect(formatStormSize(storm)).toBe(expected);
});
