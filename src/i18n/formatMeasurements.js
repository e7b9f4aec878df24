import {
  MAX_SPRITE_DISTANCE_KM,
  MIN_SPRITE_DISTANCE_KM,
} from "~/lib/sprites/constants";
import { convertFromKm } from "~/lib/units/distance";

import { t } from "./index";

/** "18°" */
export function formatAngle(angleDeg) {
  return t("common.degrees", { value: Math.round(angleDeg) });
}

/** "50 mi" */
export function formatRoundedDistance(distanceKm, unit) {
  const value = Math.round(convertFromKm(distanceKm, unit));
  return t(`common.distance.${unit}`, { value });
}

/** "93 to 311 mi" */
export function formatSpriteRange(unit) {
  return t("sprites.range", {
    min: Math.round(convertFromKm(MIN_SPRITE_DISTANCE_KM, unit)),
    max: formatRoundedDistance(MAX_SPRITE_DISTANCE_KM, unit),
  });
}
