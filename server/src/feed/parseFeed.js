import parseJson from "./formats/parseJson.js";
import parseUalf from "./formats/parseUalf.js";
import parseWfs from "./formats/parseWfs.js";

const PARSER_BY_FORMAT = { json: parseJson, ualf: parseUalf, wfs: parseWfs };

/**
 * @typedef {object} ParseResult
 * @property {object[]} strikes
 * @property {number} rejectedCount The number of invalid records skipped.
 * @property {string} [rejectionReason] Why the first of them is invalid.
 * @property {boolean} [isTruncated] Whether the text ends inside a record.
 */

/**
 * Parses a feed response without blocking the event loop. Rejects with a
 * FeedError if `text` as a whole is not a document of that format.
 *
 * @param {"json" | "ualf" | "wfs"} format
 * @param {string} text
 * @returns {Promise<ParseResult>}
 */
export default function parseFeed(format, text) {
  return PARSER_BY_FORMAT[format](text);
}
