import getPose from "./getPose";

function buildHeading(magHeading, overrides) {
  return { magHeading, trueHeading: magHeading, accuracy: 3, ...overrides };
}

// In each of these the user faces magnetic east, in a field of 25 μT north and
// 38 μT down. `heading` is what Android reports: the direction of the top edge.
const FLAT = {
  heading: buildHeading(90),
  gravity: { x: 0, y: 0, z: -9.81 },
  magneticField: { x: -25, y: 0, z: -38 },
};
const PORTRAIT = {
  heading: buildHeading(270),
  gravity: { x: 0, y: -9.661, z: 1.7035 },
  magneticField: { x: -25, y: -37.4227, z: 6.5986 },
};
const LANDSCAPE_LEFT = {
  heading: buildHeading(0),
  gravity: { x: -9.661, y: 0, z: 1.7035 },
  magneticField: { x: -37.4227, y: 25, z: 6.5986 },
};
const LANDSCAPE_RIGHT = {
  heading: buildHeading(180),
  gravity: { x: 9.661, y: 0, z: 1.7035 },
  magneticField: { x: 37.4227, y: -25, z: 6.5986 },
};

it.each([
  ["portrait", PORTRAIT],
  ["left landscape", LANDSCAPE_LEFT],
  ["right landscape", LANDSCAPE_RIGHT],
])("reads 90° facing 90° and pitched 10° up in %s", (_, readings) => {
  expect(getPose(readings)).toMatchObject({
    headingDeg: expect.closeTo(90),
    elevationDeg: expect.closeTo(10),
    isRaised: true,
  });
});

it("follows the system's heading while the phone is flat", () => {
  expect(getPose({ ...FLAT, heading: buildHeading(92) })).toMatchObject({
    headingDeg: 92,
    elevationDeg: -90,
    isRaised: false,
  });
});

it("adds the declination to the camera's heading", () => {
  const heading = buildHeading(270, { trueHeading: 264 });

  expect(getPose({ ...PORTRAIT, heading }).headingDeg).toBeCloseTo(84);
});

it("falls back to the magnetic heading when trueHeading is -1", () => {
  const heading = buildHeading(90, { trueHeading: -1 });

  expect(getPose({ ...FLAT, heading })).toMatchObject({
    headingDeg: 90,
    isTrueNorth: false,
  });
});

it("accepts a negative trueHeading other than -1", () => {
  const heading = buildHeading(2, { trueHeading: -4 });

  expect(getPose({ ...FLAT, heading })).toMatchObject({
    headingDeg: 356,
    isTrueNorth: true,
  });
});

it("computes a magnetic heading from the vectors when the system has none", () => {
  expect(getPose({ ...FLAT, heading: undefined })).toMatchObject({
    headingDeg: expect.closeTo(90),
    isTrueNorth: false,
  });
});

it.each([true, false])(
  "keeps isRaised %s at an elevation of -45°",
  (wasRaised) => {
    const readings = { ...FLAT, gravity: { x: 0, y: -6.94, z: -6.94 } };

    expect(getPose(readings, { wasRaised }).isRaised).toBe(wasRaised);
  },
);

it.each([
  [0, true],
  [1, true],
  [2, false],
  [3, false],
])("maps accuracy %d to isAccuracyLow %s", (accuracy, expected) => {
  const heading = buildHeading(90, { accuracy });

  expect(getPose({ ...FLAT, heading }).isAccuracyLow).toBe(expected);
});

it.each([
  ["no gravity", { gravity: undefined }],
  ["no magnetic field", { magneticField: undefined }],
  ["a magnetic field of zero", { magneticField: { x: 0, y: 0, z: 0 } }],
])("has no pose for a raised phone with %s", (_, overrides) => {
  expect(getPose({ ...PORTRAIT, ...overrides })).toBeNull();
});
