import { MAX_LINE_LENGTH } from "../limits.js";
import parseRecords from "./parseRecords.js";
import parseUalfRecord from "./parseUalfRecord.js";

const NON_BLANK_LINE_PATTERN = /\S[^\r\n]*/g;

function* iterateLines(text) {
  for (const [line] of text.matchAll(NON_BLANK_LINE_PATTERN)) {
    yield line;
  }
}

// UALF has no end marker. The only sign of a cut is an invalid last line that
// has no line terminator.
async function hasPartialLastRecord(text) {
  const tail = text.slice(-MAX_LINE_LENGTH);
  const lastLine = tail.split(/[\r\n]/).at(-1);
  const result = await parseRecords(iterateLines(lastLine), parseUalfRecord);
  return result.rejectedCount > 0;
}

/** Parses a document with one UALF record per line. */
export default async function parseUalf(text) {
  const result = await parseRecords(iterateLines(text), parseUalfRecord);
  return { ...result, isTruncated: await hasPartialLastRecord(text) };
}
