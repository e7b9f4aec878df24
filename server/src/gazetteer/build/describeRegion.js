import { getSearchText } from "../text/searchText.js";

const COUNTRY_ALIASES = { AE: "UAE", GB: "UK", US: "USA of America" };

/** Postal abbreviations, for countries whose GeoNames state codes are numeric. */
const STATE_ABBREVIATIONS = {
  AU: {
    "Australian Capital Territory": "ACT",
    "New South Wales": "NSW",
    "Northern Territory": "NT",
    Queensland: "QLD",
    "South Australia": "SA",
    Tasmania: "TAS",
    Victoria: "VIC",
    "Western Australia": "WA",
  },
  CA: {
    Alberta: "AB",
    "British Columbia": "BC",
    Manitoba: "MB",
    "New Brunswick": "NB",
    "Newfoundland and Labrador": "NL",
    "Northwest Territories": "NT",
    "Nova Scotia": "NS",
    Nunavut: "NU",
    Ontario: "ON",
    "Prince Edward Island": "PE",
    Quebec: "QC",
    Saskatchewan: "SK",
    Yukon: "YT",
  },
};

function getCountryName(countryCode, language) {
  return new Intl.DisplayNames([language, "en"], { type: "region" }).of(
    countryCode,
  );
}

function createDescription({ countryCode, stateCode, stateName }) {
  const countryName = getCountryName(countryCode, "en");
  const { language } = new Intl.Locale(`und-${countryCode}`).maximize();
  const contextNames = [
    stateName,
    countryCode === "US"
      ? stateCode
      : STATE_ABBREVIATIONS[countryCode]?.[stateName],
    countryName,
    getCountryName(countryCode, language),
    countryCode,
    COUNTRY_ALIASES[countryCode],
  ];
  return {
    region: stateName ? `${stateName}, ${countryName}` : countryName,
    searchContext: getSearchText([...new Set(contextNames)].join(" ")),
  };
}

const descriptionCache = new Map();

/** Returns a state's display label, `region`, and the tokens that name it, `searchContext`. */
export default function describeRegion(state) {
  const key = `${state.countryCode}.${state.stateCode}.${state.stateName}`;
  if (!descriptionCache.has(key)) {
    descriptionCache.set(key, createDescription(state));
  }
  return descriptionCache.get(key);
}
