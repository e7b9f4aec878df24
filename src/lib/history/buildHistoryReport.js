import { MINUTE_MS } from "~/lib/time/durations";

const MAX_CURRENT_AGE_MS = MINUTE_MS;

/**
 * A count that is not exact is a lower bound: strikes may be missing from it.
 * @typedef {{strikeCount: number, isExact: boolean}} StrikeTotal
 */

/**
 * @typedef {object} HistoryReport
 * @property {StrikeTotal} week
 * @property {(StrikeTotal & {date: string})[]} days Oldest first.
 * @property {object[]} storms Newest first.
 * @property {number} incompleteDayCount The days with a feed outage.
 * @property {boolean} isCovered
 * @property {boolean} isCurrent
 * @property {number} receivedAtMs
 */

/**
 * Returns what the app may say about a `/history` response. That is null for
 * an outdated response without strikes, which could only reassure falsely.
 *
 * @param {object} history The response, plus `receivedAtMs` in server time.
 * @param {{hasRefreshFailed: boolean, nowMs: number}} options
 * @returns {HistoryReport | null}
 */
export default function buildHistoryReport(
  history,
  { hasRefreshFailed, nowMs },
) {
  const { storms, isCovered, receivedAtMs } = history;
  const isCurrent =
    !hasRefreshFailed && nowMs - receivedAtMs < MAX_CURRENT_AGE_MS;
  if (!isCurrent && storms.length === 0) return null;

  const outdatedDate = isCurrent ? null : history.days.at(-1).date;
  const days = history.days.map(({ date, strikeCount, isComplete }) => ({
    date,
    strikeCount,
    isExact: isCovered && isComplete && date !== outdatedDate,
  }));

  return {
    week: {
      strikeCount: days.reduce((total, day) => total + day.strikeCount, 0),
      isExact: days.every((day) => day.isExact),
    },
    days,
    storms,
    incompleteDayCount: history.days.filter((day) => !day.isComplete).length,
    isCovered,
    isCurrent,
    receivedAtMs,
  };
}
