const KM_PER_UNIT = { km: 1, mi: 1.609344 };
const MILE_REGION_CODES = ["US", "GB", "LR", "MM"];

export function convertToKm(value, unit) {
  return value * KM_PER_UNIT[unit];
}

export function convertFromKm(distanceKm, unit) {
  return distanceKm / KM_PER_UNIT[unit];
}

export function getRegionUnit(regionCode) {
  return MILE_REGION_CODES.includes(regionCode) ? "mi" : "km";
}
