import { t } from "~/i18n";
import { formatRadius } from "~/i18n/formatNumbers";
import { formatClockTime, formatDate } from "~/i18n/formatTimes";
import getLightningStatus from "~/lib/status/getLightningStatus";

import describeClosestStrike from "./describeClosestStrike";
import getStaleTimeMs from "./getStaleTimeMs";
import { buildMapUrl } from "./mapUrl";

const STATE_ICONS = {
  quiet: { icon: "radar", accentColor: "primary" },
  active: { icon: "bolt", accentColor: "warning" },
  uncovered: { icon: "alert", accentColor: "onSurfaceVariant" },
  stale: { icon: "alert", accentColor: "onSurfaceVariant" },
  noPlace: { icon: "bolt", accentColor: "primary" },
  notPro: { icon: "bolt", accentColor: "primary" },
};

function describeState(state, values) {
  const headline = t(`widgets.states.${state}.headline`);
  const detail = t(`widgets.states.${state}.detail`, values);
  return {
    ...STATE_ICONS[state],
    message: { headline, detail },
    summary: `${headline}, ${detail.replace("\n", " ")}`,
  };
}

function describeStrike(model, isLive) {
  return {
    ...STATE_ICONS[isLive ? "active" : "stale"],
    ...describeClosestStrike(model, isLive),
  };
}

function describeStatus(status, radius, isLive) {
  if (!isLive || status.kind === "delayed") return describeState("stale");
  if (status.hasLightning) return describeState("active", { radius });
  if (status.kind !== "quiet") return describeState(status.kind);
  return describeState("quiet", {
    radius,
    start: formatClockTime(status.sinceMs),
    end: formatClockTime(status.untilMs),
  });
}

function formatFooter(coveredUntil) {
  if (!coveredUntil) return undefined;
  return t("widgets.asOf", {
    date: formatDate(coveredUntil),
    time: formatClockTime(coveredUntil),
  });
}

function describeModel(model, phoneTimeMs) {
  if (model?.hasWidgets === false) return describeState("notPro");
  if (!model?.place) return describeState("noPlace");

  const { place, proximity, clockOffsetMs } = model;
  const isLive = phoneTimeMs < getStaleTimeMs(model);
  const status = getLightningStatus(
    proximity,
    isLive ? "live" : "delayed",
    phoneTimeMs + clockOffsetMs,
  );
  const radius = formatRadius(place);
  const hasBadge = isLive && status.hasLightning;

  return {
    ...(proximity?.closestStrike
      ? describeStrike(model, isLive)
      : describeStatus(status, radius, isLive)),
    // My Location does not follow the user while the app is closed.
    title: place.kind === "myLocation" ? t("widgets.lastLocation") : place.name,
    badge: hasBadge ? t("widgets.within", { radius }) : undefined,
    footer: formatFooter(proximity?.feed.coveredUntil),
  };
}

/**
 * Returns what both platforms' widgets and the preview show at `phoneTimeMs`.
 *
 * @param {import("./types").WidgetModel | null} model
 * @returns {import("./types").WidgetView}
 */
export default function buildWidgetView(model, phoneTimeMs) {
  const {
    title = t("common.appName"),
    summary,
    ...view
  } = describeModel(model, phoneTimeMs);
  const spokenText = [title, summary, view.caveat?.text, view.footer]
    .filter(Boolean)
    .join(". ");
  return { ...view, title, spokenText, url: buildMapUrl(model?.place?.id) };
}
