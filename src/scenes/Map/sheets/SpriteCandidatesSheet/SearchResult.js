import Banner from "~/components/Banner";
import EmptyState from "~/components/EmptyState";
import { t } from "~/i18n";
import { formatClockTime } from "~/i18n/formatTimes";
import getSearchPeriod from "~/lib/sprites/getSearchPeriod";

import CandidateList from "./CandidateList";
import LoadingList from "./LoadingList";

const STATUS_ICONS = {
  complete: "weather-night",
  partlyCovered: "map-marker-question-outline",
  uncovered: "map-marker-question-outline",
  delayed: "clock-alert-outline",
  offline: "cloud-off-outline",
};

function describeEmptyResult(status, result) {
  if (status !== "complete") return t(`sprites.${status}.body`);

  const period = getSearchPeriod(result.feed, result.responseTimeMs);
  return t("sprites.complete.body", {
    since: formatClockTime(period.sinceMs),
    until: formatClockTime(period.untilMs),
  });
}

export default function SearchResult({ search, unit, onSelectStrike }) {
  const { status, result, refreshResult } = search;
  if (status === "loading") return <LoadingList />;

  const icon = STATUS_ICONS[status];
  const isStale = status === "offline" || status === "delayed";
  if (!result?.candidates.length) {
    return (
      <EmptyState
        icon={icon}
        title={t(`sprites.${status}.title`)}
        body={describeEmptyResult(status, result)}
        action={isStale && { label: t("common.retry"), onPress: refreshResult }}
      />
    );
  }
  return (
    <>
      {status !== "complete" && (
        <Banner icon={icon} message={t(`sprites.${status}.notice`)} />
      )}
      <CandidateList
        result={result}
        unit={unit}
        isStale={isStale}
        onSelectStrike={onSelectStrike}
      />
    </>
  );
}
