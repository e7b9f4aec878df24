import { normalizeAngleDeg, toRadians } from "~/lib/aim/angles";

import createFakeStore from "./createFakeStore";

// Approximate values for Tampa, in degrees, m/s² and μT.
const DECLINATION_DEG = -6;
const GRAVITY = { north: 0, up: -9.81 };
const MAGNETIC_FIELD = { north: 25, up: -38 };

export const useFakeOrientationStore = createFakeStore("orientation", {
  /** Where the user faces, from true north, with the phone in portrait. */
  headingDeg: 0,
  /** Of the rear camera: -90 is flat and 0 is upright. */
  elevationDeg: 0,
  /** From 0 to 3. */
  accuracy: 3,
  hasTrueNorth: true,
  hasSensor: true,
});

function toPhoneAxes({ north, up }, magneticHeadingDeg, elevationDeg) {
  const headingRad = toRadians(magneticHeadingDeg);
  const elevationRad = toRadians(elevationDeg);
  const forward = north * Math.cos(headingRad);
  return {
    x: -north * Math.sin(headingRad),
    y: up * Math.cos(elevationRad) - forward * Math.sin(elevationRad),
    z: -up * Math.sin(elevationRad) - forward * Math.cos(elevationRad),
  };
}

function computeReadings({ headingDeg, elevationDeg, accuracy, hasTrueNorth }) {
  const magneticHeadingDeg = headingDeg - DECLINATION_DEG;
  // The top edge points backward once the camera is above the horizon.
  const topEdgeDeg = elevationDeg > 0 ? headingDeg + 180 : headingDeg;
  return {
    heading: {
      magHeading: normalizeAngleDeg(topEdgeDeg - DECLINATION_DEG),
      trueHeading: hasTrueNorth ? normalizeAngleDeg(topEdgeDeg) : -1,
      accuracy,
    },
    gravity: toPhoneAxes(GRAVITY, magneticHeadingDeg, elevationDeg),
    magneticField: toPhoneAxes(
      MAGNETIC_FIELD,
      magneticHeadingDeg,
      elevationDeg,
    ),
  };
}

/** @type {import("~/services/orientation/contract").OrientationService} */
export default {
  watchReadings: (handler) =>
    useFakeOrientationStore.subscribe(
      (state) => state,
      (state) => handler(state.hasSensor ? computeReadings(state) : null),
      { fireImmediately: true },
    ),
};
