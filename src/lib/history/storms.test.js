import { getIsoTime, NOW_MS } from "~test/builders";

import { isStormOnDate, isStormOngoing, partitionStorms } from "./storms";

it.each([
  [29.9, true],
  [30, false],
])("isStormOngoing %f min after the last strike is %s", (ageMin, expected) => {
  expect(isStormOngoing({ end: getIsoTime(-ageMin) }, NOW_MS)).toBe(expected);
});

it.each([
  ["2027-06-29", false],
  ["2027-06-30", true],
  ["2027-07-01", true],
  ["2027-07-02", false],
])("isStormOnDate %s is %s for a storm across midnight", (date, expected) => {
  const storm = {
    start: "2027-06-30T23:40:00-04:00",
    end: "2027-07-01T01:10:00-04:00",
  };

  expect(isStormOnDate(storm, date)).toBe(expected);
});

it.each([
  [5, 60, "major"],
  [4, 60, "minor"],
  [1, 5, "major"],
])(
  "a storm of %i strikes that ended %i min ago is %s",
  (count, ageMin, groupName) => {
    const storm = { count, end: getIsoTime(-ageMin) };

    expect(partitionStorms([storm], NOW_MS)[groupName]).toEqual([storm]);
  },
);
