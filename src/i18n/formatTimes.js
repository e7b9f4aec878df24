import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { getCalendars } from "expo-localization";

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "~/lib/time/durations";

import { t } from "./index";

export function is24HourClock() {
  return Boolean(getCalendars()[0].uses24hourClock);
}

/**
 * "3:42 PM", with a no-break space, or "15:42". `time` is an ISO string or Unix
 * milliseconds.
 */
export function formatClockTime(time) {
  return format(time, is24HourClock() ? "HH:mm" : "h:mm\u00a0a");
}

/** "3:41:12 PM" or "15:41:12" */
export function formatClockTimeWithSeconds(time) {
  return format(time, is24HourClock() ? "HH:mm:ss" : "h:mm:ss a");
}

/** "Jul 4" */
export function formatDate(time) {
  return format(time, "MMM d");
}

/** "3:42 PM" today, else "Jul 4, 3:42 PM", so an old time never looks recent. */
export function formatPastTime(time, nowMs) {
  const clockTime = formatClockTime(time);
  return isSameDay(time, nowMs)
    ? clockTime
    : t("common.dateTime", { date: formatDate(time), time: clockTime });
}

/** "48 s ago", "12 min ago" or "3 h ago" */
export function formatAge(ageMs) {
  if (ageMs < SECOND_MS) return t("common.age.now");
  if (ageMs < MINUTE_MS) {
    return t("common.age.seconds", { value: Math.floor(ageMs / SECOND_MS) });
  }
  if (ageMs < 2 * HOUR_MS) {
    return t("common.age.minutes", { value: Math.floor(ageMs / MINUTE_MS) });
  }
  return t("common.age.hours", { value: Math.floor(ageMs / HOUR_MS) });
}

/** "29:12" */
export function formatCountdown(remainingMs) {
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
