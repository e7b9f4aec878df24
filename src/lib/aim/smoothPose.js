import { getTurnDeg, normalizeAngleDeg } from "./angles";

export const SAMPLE_INTERVAL_MS = 100;
// At this interval, 90% of a movement shows within half a second.
const SMOOTHING_FACTOR = 0.4;
// Smaller differences are ignored, so that a still phone causes no renders.
const DEADBAND_DEG = 0.1;

function getStepDeg(differenceDeg) {
  return Math.abs(differenceDeg) < DEADBAND_DEG
    ? 0
    : differenceDeg * SMOOTHING_FACTOR;
}

/**
 * One step of a low-pass filter, to be applied every `SAMPLE_INTERVAL_MS`.
 * Either pose may be null.
 */
export default function smoothPose(previousPose, measuredPose) {
  if (!previousPose || !measuredPose) return measuredPose;

  const { headingDeg, elevationDeg } = previousPose;
  const turnDeg = getTurnDeg(headingDeg, measuredPose.headingDeg);
  return {
    ...measuredPose,
    headingDeg: normalizeAngleDeg(headingDeg + getStepDeg(turnDeg)),
    elevationDeg:
      elevationDeg + getStepDeg(measuredPose.elevationDeg - elevationDeg),
  };
}
