import { toDegrees } from "./angles";

function getCrossProduct(a, b) {
  return {
    x: a.y * b.z - a.z * b.y,
    y: a.z * b.x - a.x * b.z,
    z: a.x * b.y - a.y * b.x,
  };
}

const getDotProduct = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z;
const getLength = ({ x, y, z }) => Math.hypot(x, y, z);

/** Returns the elevation of the rear camera: -90 face up, 0 upright. */
export function getCameraElevationDeg({ x, y, z }) {
  return toDegrees(Math.atan2(z, Math.hypot(x, y)));
}

/**
 * Returns the magnetic bearing of `axis`, from -180 to 180. Returns null when
 * the vectors define no north, as with the zeros of an uncalibrated sensor.
 */
export function getMagneticBearingDeg(axis, { gravity, magneticField }) {
  if (!gravity || !magneticField) return null;
  const east = getCrossProduct(gravity, magneticField);
  if (getLength(east) === 0) return null;

  const north = getCrossProduct(east, gravity);
  return toDegrees(
    Math.atan2(
      getDotProduct(axis, east) / getLength(east),
      getDotProduct(axis, north) / getLength(north),
    ),
  );
}
