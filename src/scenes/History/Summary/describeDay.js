import { parseISO } from "date-fns/parseISO";

import { t } from "~/i18n";
import { formatCount } from "~/i18n/formatNumbers";
import {
  formatShortWeekday,
  formatStrikeCount,
  formatWeekday,
} from "~/i18n/formatStorms";

const MIN_ABBREVIATED_COUNT = 10_000;

function formatCompactCount(count) {
  return count < MIN_ABBREVIATED_COUNT
    ? formatCount(count)
    : t("history.chart.thousands", { value: Math.floor(count / 1000) });
}

function getCountKind({ strikeCount, isExact }) {
  if (isExact) return "exact";
  return strikeCount > 0 ? "lowerBound" : "unknown";
}

/** Returns the labels of a chart column. An inexact count reads "96+" or "?". */
export default function describeDay(day, nowMs) {
  const dayStart = parseISO(day.date);
  const countKind = getCountKind(day);

  return {
    countText: t(`history.chart.${countKind}`, {
      value: formatCompactCount(day.strikeCount),
    }),
    weekdayText: formatShortWeekday(dayStart, nowMs),
    spokenText: t(`history.chart.spoken.${countKind}`, {
      weekday: formatWeekday(dayStart, nowMs),
      strikes: formatStrikeCount(day.strikeCount),
    }),
  };
}
