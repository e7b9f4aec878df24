import HttpError from "../http/HttpError.js";
import validateTimeZone from "../http/validateTimeZone.js";
import { SAVED_PLACE_LIMITS } from "./placeRules.js";

// The rules that the schemas of openapi.yaml do not express. Each throws a 400.

const RADIUS_RANGES = { km: { min: 5, max: 50 }, mi: { min: 3, max: 30 } };
// A free device keeps the places that it saved before a downgrade.
const MAX_COUNT_BY_KIND = { myLocation: 1, saved: SAVED_PLACE_LIMITS.pro };

function validateRadius({ radiusValue, unit }, index) {
  const { min, max } = RADIUS_RANGES[unit];
  if (radiusValue >= min && radiusValue <= max) return;
  throw new HttpError(
    400,
    `places/${index}/radiusValue must be from ${min} to ${max} ${unit}, received ${radiusValue}`,
  );
}

function validateLocale(locale) {
  try {
    Intl.getCanonicalLocales(locale);
  } catch {
    throw new HttpError(
      400,
      `locale must be a BCP 47 tag, received "${locale}"`,
    );
  }
}

export function validatePlaces(places) {
  places.forEach(validateRadius);
  if (new Set(places.map(({ id }) => id)).size < places.length) {
    throw new HttpError(400, "places must have distinct id values");
  }
  for (const [kind, maxCount] of Object.entries(MAX_COUNT_BY_KIND)) {
    const count = places.filter((place) => place.kind === kind).length;
    if (count > maxCount) {
      throw new HttpError(
        400,
        `places must have at most ${maxCount} of kind ${kind}, received ${count}`,
      );
    }
  }
}

export function validateRegistration({ timeZone, locale, places }) {
  validateTimeZone(timeZone);
  validateLocale(locale);
  validatePlaces(places);
}
