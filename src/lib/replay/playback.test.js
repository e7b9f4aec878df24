import { createPlayback, reducePlayback } from "./playback";

const DURATION_MS = 600_000;

function applyActions(...actions) {
  return actions.reduce(reducePlayback, createPlayback(DURATION_MS));
}

function buildScrubActions(progress) {
  return [
    { type: "startScrub" },
    { type: "seek", progress },
    { type: "endScrub" },
  ];
}

it("finishes at the end of the timeline", () => {
  expect(applyActions({ type: "advance", elapsedMs: 11_000 })).toMatchObject({
    status: "finished",
    positionMs: DURATION_MS,
  });
});

it.each([
  [1, 180],
  [2, 600],
  [3, 60],
])("after %i speed changes plays at %i×", (changeCount, expected) => {
  const actions = Array(changeCount).fill({ type: "cycleSpeed" });

  expect(applyActions(...actions).speed).toBe(expected);
});

it("resumes from the paused position", () => {
  const playback = applyActions(
    { type: "advance", elapsedMs: 1000 },
    { type: "pause" },
    { type: "play" },
  );

  expect(playback).toMatchObject({ status: "playing", positionMs: 60_000 });
});

it("does not advance while the scrubber is held", () => {
  const playback = applyActions(
    { type: "startScrub" },
    { type: "advance", elapsedMs: 1000 },
  );

  expect(playback.positionMs).toBe(0);
});

it.each([
  ["a scrub while playing", buildScrubActions(0.5), "playing"],
  [
    "a scrub while paused",
    [{ type: "pause" }, ...buildScrubActions(0.5)],
    "paused",
  ],
  ["a scrub to the end", buildScrubActions(1), "finished"],
  [
    "a scrub back from the end",
    [...buildScrubActions(1), ...buildScrubActions(0.5)],
    "paused",
  ],
  [
    "a pause at the end",
    [...buildScrubActions(1), { type: "pause" }],
    "finished",
  ],
  ["a seek by a screen reader", [{ type: "seek", progress: 0.1 }], "paused"],
])("has the expected status after %s", (_, actions, expected) => {
  expect(applyActions(...actions).status).toBe(expected);
});
