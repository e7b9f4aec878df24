import { ABBREVIATIONS } from "../text/abbreviations.js";
import { getToken, splitWords } from "../text/searchText.js";

const GENERIC_TOKENS = new Set(ABBREVIATIONS.values());
const MAX_TERM_COUNT = 16;
/** Besides the last word, a long word near the start can be a shortened one: "st pete fl". */
const MAX_INNER_PREFIX_INDEX = 2;
const MIN_INNER_PREFIX_LENGTH = 4;
const UNIT_DESIGNATOR =
  /(?<=\S\s+)(?:#|(?:apt|apartment|unit|suite|ste)\b\.?)\s*#?[a-z]?\d+[a-z]?\b/gi;

/**
 * @typedef {object} Term
 * @property {string} word The word as typed, without case or diacritics.
 * @property {string} token The token of the complete word.
 * @property {string | null} prefix Matches every token that starts with it.
 * @property {string[]} tokens The matching tokens that `prefix` does not cover.
 * @property {boolean} isAfterComma
 * @property {boolean} hasDigit
 * @property {boolean} isGeneric True for a word such as "street" or "north".
 */

/** Returns the tokens of the abbreviated words that start with `prefix`: "boul" gives "blvd". */
function getCompletions(prefix) {
  return [...ABBREVIATIONS]
    .filter(([word]) => word.startsWith(prefix))
    .map(([, token]) => token);
}

function createTerm({ word, isAfterComma }, index, words) {
  const token = getToken(word);
  const hasDigit = /\d/.test(word);
  const isGeneric = GENERIC_TOKENS.has(token);
  const term = { word, token, isAfterComma, hasDigit, isGeneric };

  const isLast = index === words.length - 1;
  const isShortenable =
    index <= MAX_INNER_PREFIX_INDEX && word.length >= MIN_INNER_PREFIX_LENGTH;
  const isPrefix = hasDigit ? words.length === 1 : isLast || isShortenable;
  if (!isPrefix) {
    return { ...term, prefix: null, tokens: [token] };
  }

  const tokens = [...new Set([token, ...getCompletions(word)])].filter(
    (candidate) => !candidate.startsWith(word),
  );
  return { ...term, prefix: word, tokens };
}

/** Returns the `searchName` of a feature that `terms` name exactly. */
export function getSearchName(terms) {
  return terms.map(({ token }) => token).join(" ");
}

/** @returns {Term[]} One term for each word of `query`. */
export default function parseTerms(query) {
  return query
    .replace(UNIT_DESIGNATOR, ",")
    .split(",")
    .flatMap((part, partIndex) =>
      splitWords(part).map((word, wordIndex) => ({
        word,
        isAfterComma: partIndex > 0 && wordIndex === 0,
      })),
    )
    .slice(0, MAX_TERM_COUNT)
    .map(createTerm);
}
