import getDistanceKm from "../../geo/getDistanceKm.js";

// One point of score equals a tenfold population.
const EXACT_NAME_SCORE = 2.5;
const LEADING_WORD_SCORE = 1;
const EXACT_ALIAS_PENALTY = 1.25;
const PARTIAL_ALIAS_PENALTY = 2;
/** The aliases of smaller towns are mostly former names, which match only in full. */
const MIN_CITY_POPULATION = 100_000;
const MAX_PROXIMITY_SCORE = 3;
const HALF_PROXIMITY_DISTANCE_KM = 150;
/** Applies to streets, postcodes and localities with no recorded population. */
const MIN_POPULATION = 100;

function isTermMatch(term, token) {
  return (
    term.tokens.includes(token) ||
    (term.prefix !== null && token.startsWith(term.prefix))
  );
}

/**
 * Assigns each term to a token of `searchName` or, after the first term, of
 * `contextTokens`. Returns `{ score, isExact }`, or null when a term fits neither.
 */
function matchName(terms, searchName, contextTokens) {
  const remainingTokens = searchName.split(" ");
  const tokenCount = remainingTokens.length;
  const hasLeadingWord = isTermMatch(terms[0], remainingTokens[0]);
  let exactCount = 0;

  for (const term of terms) {
    const isMatch = (token) => isTermMatch(term, token);
    const tokenIndex = remainingTokens.findIndex(isMatch);
    if (tokenIndex >= 0) {
      const [token] = remainingTokens.splice(tokenIndex, 1);
      if (token === term.token) exactCount += 1;
    } else if (term === terms[0] || !contextTokens.some(isMatch)) {
      return null;
    }
  }

  if (exactCount === tokenCount) {
    return { score: EXACT_NAME_SCORE, isExact: true };
  }
  return { score: hasLeadingWord ? LEADING_WORD_SCORE : 0, isExact: false };
}

function matchAliases(terms, { searchAliases, population }, contextTokens) {
  const isCity = population >= MIN_CITY_POPULATION;
  const [{ word, token }] = terms;
  // Nearly every city has an alias that starts with any given letter.
  if (terms.length === 1 && /^[a-z]$/.test(word)) return [];

  return searchAliases
    .split(",")
    .filter((alias) => alias.startsWith(word) || alias.startsWith(token))
    .map((alias) => matchName(terms, alias, contextTokens))
    .filter((match) => match && (match.isExact || isCity))
    .map(({ score, isExact }) => ({
      score: score - (isExact ? EXACT_ALIAS_PENALTY : PARTIAL_ALIAS_PENALTY),
      isExact: isExact && isCity,
    }));
}

function getProximityScore(feature, position) {
  if (!position) return 0;
  const distanceKm = getDistanceKm(position, feature);
  return MAX_PROXIMITY_SCORE / (1 + distanceKm / HALF_PROXIMITY_DISTANCE_KM);
}

export function compareScores(first, second) {
  return second.score - first.score;
}

function scoreFeature(feature, terms, position) {
  const contextTokens = feature.searchContext.split(" ");
  const [match] = [
    matchName(terms, feature.searchName, contextTokens),
    ...matchAliases(terms, feature, contextTokens),
  ]
    .filter(Boolean)
    .sort(compareScores);
  if (!match) return null;

  const score =
    match.score +
    Math.log10(Math.max(feature.population, MIN_POPULATION)) +
    getProximityScore(feature, position);
  return { ...feature, score, isExact: match.isExact };
}

/**
 * Returns the `features` that match `terms`, best first. Each has a `score`,
 * and `isExact` when the terms spell out its name or a city's alias.
 */
export default function rankFeatures(features, { terms, position }) {
  return features
    .map((feature) => scoreFeature(feature, terms, position))
    .filter(Boolean)
    .sort(compareScores);
}
