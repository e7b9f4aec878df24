import { getTurnDeg, toRadians } from "./angles";

// The gap between the two keeps a shaking hand from reaching the target twice.
const ENTRY_TOLERANCE_DEG = 3;
const EXIT_TOLERANCE_DEG = 6;

/**
 * @typedef {object} Guidance
 * @property {number} turnDeg Positive to the right.
 * @property {"left" | "right" | "aligned"} turn
 * @property {"raise" | "up" | "down" | "aligned" | "unreachable"} tilt
 * @property {boolean} isOnTarget
 */

function getTurnInstruction(turnDeg, pose, toleranceDeg) {
  // The steeper the camera points, the less a turn moves its picture.
  const scale = pose.isRaised ? Math.cos(toRadians(pose.elevationDeg)) : 1;
  if (Math.abs(turnDeg) * scale <= toleranceDeg) return "aligned";
  return turnDeg > 0 ? "right" : "left";
}

function getTiltInstruction(target, pose, toleranceDeg) {
  if (target.isBelowHorizon) return "unreachable";
  if (!pose.isRaised) return "raise";

  const errorDeg = target.tiltDeg - pose.elevationDeg;
  if (Math.abs(errorDeg) <= toleranceDeg) return "aligned";
  return errorDeg > 0 ? "up" : "down";
}

/**
 * @param {import("./getAimTarget").AimTarget} target
 * @param {import("./getPose").Pose} pose
 * @returns {Guidance}
 */
export default function getGuidance(
  target,
  pose,
  { wasOnTarget = false } = {},
) {
  const toleranceDeg = wasOnTarget ? EXIT_TOLERANCE_DEG : ENTRY_TOLERANCE_DEG;
  const turnDeg =
    target.bearingDeg === null
      ? 0
      : getTurnDeg(pose.headingDeg, target.bearingDeg);
  const turn = getTurnInstruction(turnDeg, pose, toleranceDeg);
  const tilt = getTiltInstruction(target, pose, toleranceDeg);
  const isOnTarget = turn === "aligned" && tilt === "aligned";
  return { turnDeg, turn, tilt, isOnTarget };
}
