import getCompassPoint from "~/lib/geo/getCompassPoint";
import { convertFromKm } from "~/lib/units/distance";

import { t } from "./index";

const countFormat = new Intl.NumberFormat("en");

/** "1,284" */
export function formatCount(count) {
  return countFormat.format(count);
}

/** "6.8", or "155" from 100 on. */
export function formatDistanceValue(distanceKm, unit) {
  const value = convertFromKm(distanceKm, unit);
  return value < 99.95 ? value.toFixed(1) : formatCount(Math.round(value));
}

/** "6.8 mi" */
export function formatDistance(distanceKm, unit) {
  const value = formatDistanceValue(distanceKm, unit);
  return t(`common.distance.${unit}`, { value });
}

/** "6.8 miles", for screen readers. */
export function formatSpokenDistance(distanceKm, unit) {
  const value = formatDistanceValue(distanceKm, unit);
  return t(`common.spokenDistance.${unit}`, { value });
}

/** "10 mi" */
export function formatRadius({ radiusValue, unit }) {
  return t(`common.distance.${unit}`, { value: radiusValue });
}

/** "NE" */
export function formatDirection(bearingDeg) {
  return t(`common.direction.${getCompassPoint(bearingDeg)}.short`);
}

/** "north-east", for screen readers. */
export function formatSpokenDirection(bearingDeg) {
  return t(`common.direction.${getCompassPoint(bearingDeg)}.spoken`);
}

/** "48°" */
export function formatBearing(bearingDeg) {
  return t("common.degrees", { value: Math.round(bearingDeg) % 360 });
}

/** "162 kA". Rounds down, so the figure agrees with the symbol thresholds. */
export function formatCurrent(currentKA) {
  return t("common.current", { value: Math.floor(currentKA) });
}
