import createStrike from "../createStrike.js";
import FeedError from "../FeedError.js";
import { MAX_LINE_LENGTH } from "../limits.js";
import classifyStroke from "./classifyStroke.js";

const VERSION_0_LAYOUT = {
  fieldCount: 25,
  yearIndex: 1,
  latIndex: 8,
  lonIndex: 9,
  currentIndex: 10,
  cloudIndex: 21,
};
const VERSION_2_LAYOUT = {
  fieldCount: 30,
  yearIndex: 2,
  latIndex: 9,
  lonIndex: 10,
  currentIndex: 13,
  cloudIndex: 26,
};
const LAYOUT_BY_VERSION = [
  VERSION_0_LAYOUT,
  VERSION_0_LAYOUT,
  VERSION_2_LAYOUT,
];
const NANOSECONDS_PER_MS = 1e6;

function isIntegerUpTo(value, maximum) {
  return Number.isInteger(value) && value >= 0 && value <= maximum;
}

function getTimeMs(timeFields) {
  const [year, month, day, hour, minute, second, nanosecond] = timeFields;
  const minuteStart = new Date(Date.UTC(year, month - 1, day, hour, minute));
  const isValid =
    minuteStart.getUTCFullYear() === year &&
    minuteStart.getUTCMonth() === month - 1 &&
    minuteStart.getUTCDate() === day &&
    isIntegerUpTo(hour, 23) &&
    isIntegerUpTo(minute, 59) &&
    isIntegerUpTo(second, 60) && // 60 is a leap second.
    isIntegerUpTo(nanosecond, 999_999_999);
  if (!isValid) {
    throw new FeedError(`UALF time is invalid: ${timeFields.join(" ")}`);
  }
  const millisecond = Math.floor(nanosecond / NANOSECONDS_PER_MS);
  return minuteStart.getTime() + second * 1000 + millisecond;
}

/**
 * Parses one line of the Universal ASCII Lightning Format, versions 0 to 2.
 *
 * @throws {FeedError} If `line` is not a valid record.
 */
export default function parseUalfRecord(line) {
  if (line.length > MAX_LINE_LENGTH) {
    throw new FeedError(`UALF line exceeds ${MAX_LINE_LENGTH} characters`);
  }
  const fields = line.trim().split(/\s+/);
  const version = Number(fields[0]);
  const layout = LAYOUT_BY_VERSION[version];
  if (!layout) {
    throw new FeedError(`UALF version must be 0, 1 or 2, received ${version}`);
  }
  if (fields.length !== layout.fieldCount) {
    throw new FeedError(
      `UALF version ${version} requires ${layout.fieldCount} fields, received ${fields.length}`,
    );
  }

  const timeFields = fields.slice(layout.yearIndex, layout.latIndex);
  return createStrike({
    timeMs: getTimeMs(timeFields.map(Number)),
    lat: Number(fields[layout.latIndex]),
    lon: Number(fields[layout.lonIndex]),
    ...classifyStroke(
      Number(fields[layout.currentIndex]),
      Number(fields[layout.cloudIndex]),
    ),
  });
}
