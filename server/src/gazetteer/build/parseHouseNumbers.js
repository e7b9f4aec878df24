import { splitWords } from "../text/searchText.js";

/** A wider span is a block and lot number, such as "37-82" in Queens. */
const MAX_RANGE_SPAN = 10;
/** Everything from the first comma that is not followed by another house number. */
const REMARK = /,(?!\s*\d+\s?[a-z]?\s*(?:[,;]|$)).*/i;

/** Returns the plain numbers that `words` cover: 13 for "13 A"; 15, 17 and 19 for "15-19". */
function getCoveredNumbers([firstWord]) {
  const [first, last = first] = firstWord.match(/\d+/g).map(Number);
  const span = last - first;
  if (span < 0 || span > MAX_RANGE_SPAN) return [];

  const step = span % 2 === 0 ? 2 : 1;
  return Array.from({ length: span / step + 1 }, (_, index) =>
    String(first + index * step),
  );
}

function getEntries(houseNumber) {
  const words = splitWords(houseNumber);
  const exactNumber = words.join("");
  return [...new Set([exactNumber, ...getCoveredNumbers(words)])].map(
    (searchNumber) => ({
      houseNumber,
      searchNumber,
      isExact: searchNumber === exactNumber,
    }),
  );
}

/**
 * Returns `{ houseNumber, searchNumber, isExact }` for each number that finds
 * an `addr:housenumber` value. The value may be a list ("1;3" or "1, 3") or
 * end in a remark ("8, Floor 6").
 */
export default function parseHouseNumbers(value) {
  return value
    .replace(REMARK, "")
    .split(/[;,]/)
    .map((part) => part.trim())
    .filter((part) => /^\d/.test(part))
    .flatMap(getEntries);
}
