import { normalizeAngleDeg } from "./angles";
import { getCameraElevationDeg, getMagneticBearingDeg } from "./vectors";

const TOP_EDGE_AXIS = { x: 0, y: 1, z: 0 };
const REAR_CAMERA_AXIS = { x: 0, y: 0, z: -1 };
const UNKNOWN_TRUE_HEADING = -1;
const MIN_ACCURACY = 2;

// In landscape the two axes are 90° apart, so the switch needs hysteresis.
const RAISED_ENTRY_ELEVATION_DEG = -40;
const RAISED_EXIT_ELEVATION_DEG = -50;

/**
 * @typedef {object} Pose
 * @property {number} headingDeg Of the rear camera when `isRaised`, else of the
 *   top edge.
 * @property {number} elevationDeg Of the rear camera.
 * @property {boolean} isRaised
 * @property {boolean} isTrueNorth False when `headingDeg` is magnetic.
 * @property {boolean} isAccuracyLow
 */

function getMagneticHeadingDeg(readings, isRaised) {
  // The system's heading follows the top edge, however the phone is held.
  if (isRaised) return getMagneticBearingDeg(REAR_CAMERA_AXIS, readings);
  return (
    readings.heading?.magHeading ??
    getMagneticBearingDeg(TOP_EDGE_AXIS, readings)
  );
}

function getDeclinationDeg(heading) {
  if (!heading || heading.trueHeading === UNKNOWN_TRUE_HEADING) return null;
  return heading.trueHeading - heading.magHeading;
}

/**
 * @param {import("~/services/orientation/contract").SensorReadings} readings
 * @returns {Pose | null} Null until the readings determine a heading.
 */
export default function getPose(readings, { wasRaised = false } = {}) {
  const { heading, gravity } = readings;
  if (!gravity) return null;

  const elevationDeg = getCameraElevationDeg(gravity);
  const isRaised =
    elevationDeg >
    (wasRaised ? RAISED_EXIT_ELEVATION_DEG : RAISED_ENTRY_ELEVATION_DEG);
  const magneticHeadingDeg = getMagneticHeadingDeg(readings, isRaised);
  if (magneticHeadingDeg === null) return null;

  const declinationDeg = getDeclinationDeg(heading);
  return {
    headingDeg: normalizeAngleDeg(magneticHeadingDeg + (declinationDeg ?? 0)),
    elevationDeg,
    isRaised,
    isTrueNorth: declinationDeg !== null,
    isAccuracyLow: Boolean(heading) && heading.accuracy < MIN_ACCURACY,
  };
}
