import Banner from "~/components/Banner";
import useProximity from "~/hooks/useProximity";
import { t } from "~/i18n";
import { formatPastTime } from "~/i18n/formatTimes";
import { HOUR_MS, MINUTE_MS } from "~/lib/time/durations";
import containsPoint from "~/lib/viewport/containsPoint";
import { getServerNowMs, useClockStore } from "~/stores/clock";
import { useDataSourcesStore } from "~/stores/dataSources";
import { restartAllPollers } from "~/stores/polling";
import { useStrikesStore } from "~/stores/strikes";

import usePermissionBanner from "./usePermissionBanner";

const MAX_BANNER_COUNT = 2;
const MAX_CLOCK_ERROR_MS = 2 * MINUTE_MS;
const STALE_ICONS = {
  offline: "cloud-off-outline",
  delayed: "clock-alert-outline",
};

function useStaleDataBanner(place) {
  const strikes = useStrikesStore();
  const { proximity, dataStatus } = useProximity(place);
  const staleSource = [
    strikes,
    { dataStatus, coveredUntil: proximity?.feed.coveredUntil },
  ].find((source) => source.dataStatus in STALE_ICONS);
  if (!staleSource) return null;

  const { dataStatus: cause, coveredUntil } = staleSource;
  const time = coveredUntil && formatPastTime(coveredUntil, getServerNowMs());
  return {
    icon: STALE_ICONS[cause],
    message: t(`map.banners.${cause}.${time ? "updated" : "noData"}`, { time }),
    action: { label: t("common.retry"), onPress: restartAllPollers },
  };
}

function useClockBanner() {
  const offsetMs = useClockStore((state) => state.offsetMs ?? 0);
  const errorMs = Math.abs(offsetMs);
  if (errorMs <= MAX_CLOCK_ERROR_MS) return null;

  const amount =
    errorMs < 2 * HOUR_MS
      ? t("map.minutes", { value: Math.round(errorMs / MINUTE_MS) })
      : t("map.hours", { value: Math.round(errorMs / HOUR_MS) });
  const direction = offsetMs < 0 ? "ahead" : "behind";
  return {
    tone: "error",
    icon: "clock-remove-outline",
    message: t(`map.banners.clock.${direction}`, { amount }),
  };
}

function useViewportBanner(region, isSnapshot) {
  const coverageBbox = useDataSourcesStore((state) => state.feed?.coverageBbox);
  if (isSnapshot) {
    return { icon: "magnify-plus-outline", message: t("map.banners.zoomIn") };
  }
  if (coverageBbox && !containsPoint(coverageBbox, region)) {
    return {
      icon: "map-marker-question-outline",
      message: t("map.banners.uncovered"),
    };
  }
  return null;
}

/** Shows the two most important banners that apply. */
export default function Banners({ place, region, isSnapshot }) {
  const banners = [
    useStaleDataBanner(place),
    useClockBanner(),
    usePermissionBanner(place),
    useViewportBanner(region, isSnapshot),
  ];

  return banners
    .filter(Boolean)
    .slice(0, MAX_BANNER_COUNT)
    .map((banner) => <Banner key={banner.icon} {...banner} />);
}
