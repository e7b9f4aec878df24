import { NOW_MS } from "~test/builders";

import buildHistoryReport from "./buildHistoryReport";

const YESTERDAY = { date: "2027-07-01", strikeCount: 30, isComplete: true };
const TODAY = { date: "2027-07-02", strikeCount: 2, isComplete: true };

function buildReport({ hasRefreshFailed = false, ageMs = 0, ...overrides }) {
  const history = {
    days: [YESTERDAY, TODAY],
    storms: [{ id: "storm-1" }],
    isCovered: true,
    receivedAtMs: NOW_MS - ageMs,
    ...overrides,
  };
  return buildHistoryReport(history, { hasRefreshFailed, nowMs: NOW_MS });
}

it("sums a current, covered and complete week as exact", () => {
  expect(buildReport({ ageMs: 59_999 }).week).toEqual({
    strikeCount: 32,
    isExact: true,
  });
});

it.each([
  [
    "a feed outage",
    { days: [{ ...YESTERDAY, isComplete: false }, TODAY] },
    [false, true],
  ],
  ["partial coverage", { isCovered: false }, [false, false]],
  ["an age of one minute", { ageMs: 60_000 }, [true, false]],
  ["a failed refresh", { hasRefreshFailed: true }, [true, false]],
])("marks the counts that %s affects as inexact", (_, options, expected) => {
  const { days, week } = buildReport(options);

  expect(days.map((day) => day.isExact)).toEqual(expected);
  expect(week.isExact).toBe(false);
});

it("discards an outdated response without strikes", () => {
  expect(buildReport({ storms: [], ageMs: 60_000 })).toBeNull();
});
