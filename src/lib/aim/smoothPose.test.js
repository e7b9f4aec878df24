import smoothPose from "./smoothPose";

const POSE = { headingDeg: 100, elevationDeg: 10 };

it("starts at the first measurement", () => {
  expect(smoothPose(null, POSE)).toEqual(POSE);
});

it("moves part of the way to a new measurement", () => {
  expect(smoothPose(POSE, { headingDeg: 110, elevationDeg: 20 })).toEqual({
    headingDeg: 104,
    elevationDeg: 14,
  });
});

it("crosses north by the shorter rotation", () => {
  const pose = smoothPose(
    { ...POSE, headingDeg: 359 },
    { ...POSE, headingDeg: 9 },
  );

  expect(pose.headingDeg).toBe(3);
});

it("ignores a change inside the deadband", () => {
  expect(smoothPose(POSE, { ...POSE, headingDeg: 100.05 })).toEqual(POSE);
});

it("has no pose once the measurement is lost", () => {
  expect(smoothPose(POSE, null)).toBeNull();
});
