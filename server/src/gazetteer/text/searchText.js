import { ABBREVIATIONS } from "./abbreviations.js";

// The index stores the output of these functions: a change here requires a new SCHEMA_VERSION.

/** Characters that Unicode decomposition leaves unchanged. */
const REPLACEMENTS = {
  "&": " and ",
  æ: "ae",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
};
const REPLACED_CHARACTER = new RegExp(
  `[${Object.keys(REPLACEMENTS).join("")}]`,
  "g",
);
const MARK_OR_APOSTROPHE = /[\p{M}'`‘’ʻʼ]/gu;
const PERIOD_BETWEEN_INITIALS = /(?<=\b[a-z])\.(?=[a-z]\b)/g;
const GERMAN_STREET_SUFFIX = /\Bstr(asse)?\b/g;
const ORDINAL_SUFFIX = /(?<=^\d+)(st|nd|rd|th)$/;
/** "15-17" and "33602-1234" are one word; any other punctuation separates words. */
const WORD = /\d+-\d+|[\p{L}\p{N}]+/gu;

/** Returns the words of `text` in lower case, without diacritics or punctuation. */
export function splitWords(text) {
  const foldedText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(MARK_OR_APOSTROPHE, "")
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character])
    .replace(PERIOD_BETWEEN_INITIALS, "")
    .replace(GERMAN_STREET_SUFFIX, " strasse");
  return foldedText.match(WORD) ?? [];
}

/** Returns the token that all spellings of `word` share: "saint" gives "st", "4th" gives "4". */
export function getToken(word) {
  return ABBREVIATIONS.get(word) ?? word.replace(ORDINAL_SUFFIX, "");
}

/** Returns the tokens of `text`, separated by spaces. */
export function getSearchText(text) {
  return splitWords(text).map(getToken).join(" ");
}
