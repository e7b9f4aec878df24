import { t } from "~/i18n";
import {
  formatDirection,
  formatDistanceValue,
  formatSpokenDirection,
  formatSpokenDistance,
} from "~/i18n/formatNumbers";
import { formatClockTime } from "~/i18n/formatTimes";
import { MINUTE_MS } from "~/lib/time/durations";

const MIN_NEWER_STRIKE_GAP_MS = 5 * MINUTE_MS;

function getLatestTimeMs({ lastStrikeAt, recentClosestStrike }) {
  return Math.max(
    lastStrikeAt ? Date.parse(lastStrikeAt) : 0,
    recentClosestStrike?.timeMs ?? 0,
  );
}

function getCaveat(proximity, isLive) {
  if (!isLive) return { text: t("widgets.outdated"), color: "error" };

  // An old closest strike alone would suggest that the storm has ended.
  const latestTimeMs = getLatestTimeMs(proximity);
  if (
    latestTimeMs - proximity.closestStrike.timeMs >=
    MIN_NEWER_STRIKE_GAP_MS
  ) {
    const time = formatClockTime(latestTimeMs);
    return { text: t("widgets.newerStrike", { time }), color: "warning" };
  }

  if (proximity.isCovered) return undefined;
  return { text: t("common.status.partlyCovered"), color: "error" };
}

/** Returns the `strike` and `caveat` of a WidgetView, and a spoken `summary`. */
export default function describeClosestStrike(model, isLive) {
  const { place, proximity, clockOffsetMs } = model;
  const { distanceKm, bearingDeg, timeMs } = proximity.closestStrike;
  const unit = t(`common.unit.${place.unit}`);
  const direction = formatDirection(bearingDeg);
  const time = formatClockTime(timeMs);

  return {
    strike: {
      distance: formatDistanceValue(distanceKm, place.unit),
      color: isLive ? "onSurface" : "onSurfaceVariant",
      small: { suffix: unit, detail: `${direction} · ${time}` },
      medium: {
        suffix: `${unit} ${direction}`,
        detail: t("widgets.strikeTime", { time }),
      },
      bearingDeg,
      phoneTimeMs: isLive ? timeMs - clockOffsetMs : undefined,
    },
    caveat: getCaveat(proximity, isLive),
    summary: t("widgets.spokenStrike", {
      distance: formatSpokenDistance(distanceKm, place.unit),
      direction: formatSpokenDirection(bearingDeg),
      time,
    }),
  };
}
