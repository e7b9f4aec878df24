import getGuidance from "./getGuidance";

const TARGET = { bearingDeg: 10, tiltDeg: 18, isBelowHorizon: false };

function buildPose(overrides) {
  return { headingDeg: 10, elevationDeg: 18, isRaised: true, ...overrides };
}

it.each([
  [350, { turn: "right", turnDeg: 20, isOnTarget: false }],
  [40, { turn: "left", turnDeg: -30, isOnTarget: false }],
  [12, { turn: "aligned", turnDeg: -2, isOnTarget: true }],
])("guides a heading of %d° with %j", (headingDeg, expected) => {
  expect(getGuidance(TARGET, buildPose({ headingDeg }))).toMatchObject(
    expected,
  );
});

it.each([
  [12, { tilt: "up", isOnTarget: false }],
  [25, { tilt: "down", isOnTarget: false }],
  [16, { tilt: "aligned", isOnTarget: true }],
])("guides an elevation of %d° with %j", (elevationDeg, expected) => {
  expect(getGuidance(TARGET, buildPose({ elevationDeg }))).toMatchObject(
    expected,
  );
});

it("asks to raise a flat phone", () => {
  const pose = buildPose({ elevationDeg: -90, isRaised: false });

  expect(getGuidance(TARGET, pose).tilt).toBe("raise");
});

it.each([
  [5, false, false],
  [5, true, true],
  [7, true, false],
])(
  "with an error of %d° and wasOnTarget %s, has isOnTarget %s",
  (errorDeg, wasOnTarget, expected) => {
    const pose = buildPose({ headingDeg: TARGET.bearingDeg + errorDeg });

    expect(getGuidance(TARGET, pose, { wasOnTarget }).isOnTarget).toBe(
      expected,
    );
  },
);

it("tolerates a larger heading error near the zenith", () => {
  const pose = buildPose({ headingDeg: 30, elevationDeg: 85 });

  expect(getGuidance({ ...TARGET, tiltDeg: 85 }, pose).isOnTarget).toBe(true);
});

it("reaches a target overhead at any heading", () => {
  const target = { ...TARGET, bearingDeg: null, tiltDeg: 90 };
  const pose = buildPose({ headingDeg: 180, elevationDeg: 88 });

  expect(getGuidance(target, pose).isOnTarget).toBe(true);
});

it("never reaches a target below the horizon", () => {
  const target = { ...TARGET, tiltDeg: -1, isBelowHorizon: true };

  expect(getGuidance(target, buildPose({ elevationDeg: -1 })).isOnTarget).toBe(
    false,
  );
});
