import { t } from "~/i18n";
import {
  formatDirection,
  formatDistance,
  formatRadius,
} from "~/i18n/formatNumbers";
import { formatClockTime } from "~/i18n/formatTimes";

/** @param {import("~/network/schema").components["schemas"]["AlertEvent"]} event */
export default function describeAlertEvent(event) {
  const name = event.placeName;
  const radius = formatRadius(event);
  const time = formatClockTime(event.sentAt);

  if (event.kind === "allClear") {
    return {
      time,
      title: t("alertLog.allClear.title", { name }),
      description: t("alertLog.allClear.description", { radius }),
    };
  }

  return {
    time,
    title: t("alertLog.strike.title", {
      name,
      distance: formatDistance(event.nearestKm, event.unit),
      direction: formatDirection(event.bearingDeg),
    }),
    description: t("alertLog.strike.description", {
      radius,
      time: formatClockTime(event.strikeAt),
    }),
  };
}
