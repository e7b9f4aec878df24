import { MINUTE_MS } from "~/lib/time/durations";

import { formatRadius } from "./formatNumbers";
import { formatClockTime, formatCountdown } from "./formatTimes";
import { t } from "./index";

const ICONS = {
  quiet: "radar",
  uncovered: "map-marker-question-outline",
  loading: "timer-sand",
  delayed: "clock-alert-outline",
  offline: "cloud-off-outline",
};

function describeProgress({ kind, remainingMs }) {
  if (kind !== "countdown") {
    const detail = t(`common.status.${kind}`);
    return { detail, spokenDetail: detail };
  }
  return {
    detail: t("common.status.countdown", {
      time: formatCountdown(remainingMs),
    }),
    // Whole minutes, so that a screen reader does not repeat it every second.
    spokenDetail: t("common.status.spokenCountdown", {
      count: Math.ceil(remainingMs / MINUTE_MS),
    }),
  };
}

/**
 * Returns the props of a `StatusStrip`, and `spokenText` for screen readers.
 * @param {import("~/lib/status/getLightningStatus").LightningStatus} status
 */
export default function describeLightningStatus(status, place) {
  const radius = formatRadius(place);

  if (status.hasLightning) {
    const message = t("common.status.lightningWithin", { radius });
    const { detail, spokenDetail } = describeProgress(status);
    const spokenText = `${message}. ${spokenDetail}`;
    return {
      tone: "warning",
      icon: "lightning-bolt",
      message,
      detail,
      spokenText,
    };
  }

  const time = status.sinceMs && formatClockTime(status.sinceMs);
  const message = t(`common.status.${status.kind}`, { radius, time });
  return {
    tone: "neutral",
    icon: ICONS[status.kind],
    message,
    spokenText: message,
  };
}
