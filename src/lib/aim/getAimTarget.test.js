import { buildStrike, TAMPA } from "~test/builders";

import getAimTarget, { getTiltDeg } from "./getAimTarget";

it.each([
  [100, 38.66],
  [250, 17.74],
  [299, 14.98],
  [300, 13.66],
  [500, 6.89],
])("gives a strike at %d km a tilt of %d°", (distanceKm, expectedDeg) => {
  expect(getTiltDeg(distanceKm)).toBeCloseTo(expectedDeg, 2);
});

it("measures the distance, bearing and tilt from the observer", () => {
  const strike = buildStrike({ distanceKm: 250, bearingDeg: 291 });

  expect(getAimTarget(TAMPA, strike)).toEqual({
    distanceKm: expect.closeTo(250),
    bearingDeg: expect.closeTo(291),
    tiltDeg: expect.closeTo(17.74),
    isBelowHorizon: false,
  });
});

it("aims straight up, with no bearing, at a strike at 0 km", () => {
  expect(getAimTarget(TAMPA, TAMPA)).toMatchObject({
    bearingDeg: null,
    tiltDeg: expect.closeTo(90),
  });
});

it("puts a sprite at 1,100 km below the horizon", () => {
  const strike = buildStrike({ distanceKm: 1100 });

  expect(getAimTarget(TAMPA, strike)).toMatchObject({
    tiltDeg: expect.closeTo(-0.78),
    isBelowHorizon: true,
  });
});

it("aims east across the antimeridian", () => {
  const target = getAimTarget({ lat: 0, lon: 179 }, { lat: 0, lon: -179 });

  expect(target.bearingDeg).toBeCloseTo(90);
});
