import getDistanceKm from "../../geo/getDistanceKm.js";
import { findNearestLocality } from "../findNearest.js";
import parseCoordinates from "./parseCoordinates.js";
import parseTerms from "./parseTerms.js";
import searchAddresses from "./searchAddresses.js";
import searchEmbeddedLocality from "./searchEmbeddedLocality.js";
import searchFeatures from "./searchFeatures.js";
import searchZipCode from "./searchZipCode.js";

const MAX_RESULT_COUNT = 8;
const MAX_DUPLICATE_DISTANCE_KM = 1;
const COORDINATE_DECIMAL_COUNT = 5;
const POSTCODE = /^\d{4,6}(?:-\d{4})?$/;

function describeCoordinates(repository, { lat, lon }) {
  const locality = findNearestLocality(repository, { lat, lon });
  const name = [lat, lon]
    .map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)))
    .join(", ");
  const region = locality && `${locality.name}, ${locality.region}`;
  return { kind: "coordinates", name, region, lat, lon };
}

/** Streets are not indexed by postcode, which follows a comma or the house number. */
function omitPostcode(terms) {
  const firstNumber = terms.find(({ hasDigit }) => hasDigit);
  const isPostcode = (term) =>
    POSTCODE.test(term.word) && (term.isAfterComma || term !== firstNumber);
  return terms.filter((term, index) => index === 0 || !isPostcode(term));
}

/** A pasted address often starts with the name of the venue. */
function searchAddressesAfterVenue(repository, { terms, position }) {
  const index = terms.findIndex(({ isAfterComma }) => isAfterComma);
  const isVenueFirst =
    index > 0 && !terms.slice(0, index).some(({ hasDigit }) => hasDigit);
  if (!isVenueFirst) return [];
  const criteria = { terms: omitPostcode(terms.slice(index)), position };
  return searchAddresses(repository, criteria).addresses;
}

/** Returns the matches of the whole query, else those of its parts, most precise first. */
function findMatches(repository, { terms, position }) {
  const criteria = { terms: omitPostcode(terms), position };
  const { addresses, streets } = searchAddresses(repository, criteria);
  const matches = [...addresses, ...searchFeatures(repository, criteria)];
  if (matches.length > 0) return matches;

  return [
    ...searchAddressesAfterVenue(repository, { terms, position }),
    ...streets.filter(({ isExact }) => isExact),
    ...searchZipCode(repository, terms),
    ...searchEmbeddedLocality(repository, { terms, position }),
    ...streets.filter(({ isExact }) => !isExact),
  ];
}

/** A long street is stored once for each town along it. */
function isDuplicate(first, second) {
  if (first.kind !== second.kind || first.name !== second.name) return false;
  return (
    (first.kind === "street" && first.region === second.region) ||
    getDistanceKm(first, second) <= MAX_DUPLICATE_DISTANCE_KM
  );
}

function selectResults(matches) {
  const results = [];
  for (const { kind, name, region, lat, lon } of matches) {
    const result = { kind, name, region, lat, lon };
    if (results.some((other) => isDuplicate(other, result))) continue;
    results.push(result);
    if (results.length === MAX_RESULT_COUNT) break;
  }
  return results;
}

/** Returns the results for `query`, best first. The optional `lat` and `lon` bias the ranking. */
export default function searchGazetteer(repository, { query, lat, lon }) {
  const coordinates = parseCoordinates(query);
  if (coordinates) return [describeCoordinates(repository, coordinates)];

  const terms = parseTerms(query);
  const hasPosition = Number.isFinite(lat) && Number.isFinite(lon);
  const position = hasPosition ? { lat, lon } : null;
  return selectResults(findMatches(repository, { terms, position }));
}
