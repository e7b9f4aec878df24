export const toRadians = (angleDeg) => (angleDeg * Math.PI) / 180;
export const toDegrees = (angleRad) => (angleRad * 180) / Math.PI;

/** Returns the equivalent of `angleDeg` from 0 (inclusive) to 360 (exclusive). */
export function normalizeAngleDeg(angleDeg) {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shorter rotation from `fromDeg` to `toDeg`, positive clockwise. */
export function getTurnDeg(fromDeg, toDeg) {
  return normalizeAngleDeg(toDeg - fromDeg + 180) - 180;
}
