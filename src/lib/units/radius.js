import { convertFromKm, convertToKm } from "./distance";

export const RADIUS_RANGES = {
  km: { min: 5, max: 50 },
  mi: { min: 3, max: 30 },
};
export const DEFAULT_RADIUS_VALUES = { km: 16, mi: 10 };

export function getRadiusKm({ radiusValue, unit }) {
  return convertToKm(radiusValue, unit);
}

/** Returns `radius` in `unit`, rounded and then clamped to that unit's range. */
export function convertRadius(radius, unit) {
  const { min, max } = RADIUS_RANGES[unit];
  const roundedValue = Math.round(convertFromKm(getRadiusKm(radius), unit));
  return { radiusValue: Math.min(Math.max(roundedValue, min), max), unit };
}
