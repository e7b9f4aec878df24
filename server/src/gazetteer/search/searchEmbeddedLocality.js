import { getSearchName } from "./parseTerms.js";
import searchFeatures from "./searchFeatures.js";

/** State and country codes are also the names of unrelated towns. */
const REGION_CODE = /^(?:[a-z]{1,2}|usa)$/;
/** Reached by a city of 100,000 anywhere, or by a small town near the user. */
const MIN_UNDELIMITED_SCORE = 7.5;
const MAX_LOCALITY_COUNT = 3;
const LEADING_TERM_COUNTS = [3, 2, 1];

function isDistinctive({ token, isGeneric }) {
  return !isGeneric && !REGION_CODE.test(token);
}

/** Returns true when `terms`, up to the next comma, name a US state. */
function isUsState(repository, terms) {
  const commaIndex = terms.findIndex(
    (term, index) => index > 0 && term.isAfterComma,
  );
  const nameTerms = commaIndex < 0 ? terms : terms.slice(0, commaIndex);
  return repository.isUsStateName(getSearchName(nameTerms));
}

/** Returns the endings of `terms` that may be a town, longest first: "5 Oak St, Tampa, FL". */
function getTrailingSpans(repository, terms) {
  const spans = [];
  for (let index = 1; index < terms.length; index += 1) {
    const { isAfterComma } = terms[index];
    const isAfterStreet =
      terms[index - 1].hasDigit || terms[index - 1].isGeneric;
    const spanTerms = terms.slice(index).filter(({ hasDigit }) => !hasDigit);
    // "5 Oak St, New York" ends in a city; "Unknown Town, New York" ends in a state.
    if (!isAfterStreet && isUsState(repository, spanTerms)) break;

    spans.push({
      terms: spanTerms,
      minScore: isAfterComma || isAfterStreet ? 0 : MIN_UNDELIMITED_SCORE,
    });
  }
  return spans;
}

/** Returns the beginnings of `terms` that may be a town: "Tampa airport", but not "Tampa Street". */
function getLeadingSpans(terms) {
  return LEADING_TERM_COUNTS.filter((count) => count < terms.length)
    .filter((count) => terms.slice(count).every(isVenueTerm))
    .map((count) => ({
      terms: terms.slice(0, count),
      minScore: MIN_UNDELIMITED_SCORE,
    }));
}

/** A comma or a state code after a name qualifies it: "Paris, Alaska" is not Paris, France. */
function isVenueTerm(term) {
  return isDistinctive(term) && !term.isAfterComma;
}

/** Returns the localities named in full within a query whose street or venue is unknown. */
export default function searchEmbeddedLocality(
  repository,
  { terms, position },
) {
  const spans = [
    ...getTrailingSpans(repository, terms),
    ...getLeadingSpans(terms),
  ];
  for (const span of spans) {
    if (!span.terms.some(isDistinctive)) continue;

    const localities = searchFeatures(repository, {
      terms: span.terms.map((term) => ({
        ...term,
        prefix: null,
        tokens: [term.token],
      })),
      position,
      kind: "locality",
    }).filter(({ isExact, score }) => isExact && score >= span.minScore);
    if (localities.length > 0) return localities.slice(0, MAX_LOCALITY_COUNT);
  }
  return [];
}
