import { getCalendars } from "expo-localization";

import { is24HourClock } from "./formatTimes";

/** Returns what the server needs to write times as the phone shows them. */
export default function getRegionalSettings() {
  return {
    timeZone: getCalendars()[0].timeZone ?? "UTC",
    locale: is24HourClock() ? "en-US-u-hc-h23" : "en-US-u-hc-h12",
  };
}
