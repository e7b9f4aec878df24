import { MINUTE_MS } from "~/lib/time/durations";
import { getIsoTime, NOW_MS } from "~test/builders";

import buildRateHistogram from "./buildRateHistogram";
import { countStrikesUntil, getFrameStrikes } from "./frames";
import getTimeline from "./getTimeline";

const STRIKES = [0, 10, 10, 50, 88].map((timeMin) => ({
  timeMs: timeMin * MINUTE_MS,
}));

it.each([
  [100, 100],
  [0, 3],
])(
  "gives a storm of %i min a timeline of %i min up to its end",
  (stormMin, expectedMin) => {
    const storm = { start: getIsoTime(-stormMin), end: getIsoTime() };

    expect(getTimeline(storm)).toEqual({
      startMs: NOW_MS - expectedMin * MINUTE_MS,
      endMs: NOW_MS,
      durationMs: expectedMin * MINUTE_MS,
    });
  },
);

it.each([
  [-1, 0],
  [0, 1],
  [10, 3],
  [88, 5],
])("by minute %i counts %i strikes", (timeMin, expected) => {
  expect(countStrikesUntil(STRIKES, timeMin * MINUTE_MS)).toBe(expected);
});

it("puts the strikes of the last 60 minutes in a frame", () => {
  expect(getFrameStrikes(STRIKES, 60 * MINUTE_MS)).toEqual(STRIKES.slice(1, 4));
});

it("counts every strike in one histogram bucket, the last included", () => {
  const timeline = { startMs: 0, durationMs: 88 * MINUTE_MS };

  const counts = buildRateHistogram(STRIKES, timeline);

  expect([...counts.entries()].filter(([, count]) => count > 0)).toEqual([
    [0, 1],
    [5, 2],
    [25, 1],
    [43, 1],
  ]);
});
