import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMinute } from "date-fns/isSameMinute";

import { formatCount, formatCurrent } from "./formatNumbers";
import { formatClockTime } from "./formatTimes";
import { t } from "./index";

/** "Friday" or "Today" */
export function formatWeekday(time, nowMs) {
  return isSameDay(time, nowMs) ? t("history.today") : format(time, "EEEE");
}

/** "Fri" or "Today" */
export function formatShortWeekday(time, nowMs) {
  return isSameDay(time, nowMs) ? t("history.today") : format(time, "EEE");
}

/** {digits: "4:56", meridiem: "PM"}. A 24-hour clock has no `meridiem`. */
export function splitClockTime(time) {
  const [digits, meridiem] = formatClockTime(time).split(/\s/);
  return { digits, meridiem };
}

/** "1,284 strikes" */
export function formatStrikeCount(count) {
  return t("history.strikes", { count, value: formatCount(count) });
}

/** "508 strikes · peak 214 kA" */
export function formatStormSize({ count, peakKA }) {
  return t("history.storms.size", {
    count,
    strikes: formatStrikeCount(count),
    current: formatCurrent(peakKA),
  });
}

function formatRange(start, end) {
  return t("history.storms.period", { start, end });
}

/** "Fri, 4:10 – 5:52 PM", "Today, 2:44 PM – now" or "Fri, 4:10 PM" */
export function formatStormPeriod({ start, end }, { nowMs, isOngoing }) {
  const formatDayTime = (time, clockTime = formatClockTime(time)) =>
    t("common.dateTime", {
      date: formatShortWeekday(time, nowMs),
      time: clockTime,
    });

  if (isOngoing) {
    return formatRange(formatDayTime(start), t("history.storms.now"));
  }
  if (isSameMinute(start, end)) return formatDayTime(start);
  if (!isSameDay(start, end)) {
    return formatRange(formatDayTime(start), formatDayTime(end));
  }

  const { digits, meridiem } = splitClockTime(start);
  const isSameMeridiem = meridiem === splitClockTime(end).meridiem;
  return formatRange(
    isSameMeridiem ? formatDayTime(start, digits) : formatDayTime(start),
    formatClockTime(end),
  );
}
