import Banner from "~/components/Banner";
import Caption from "~/components/Caption";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import useProximity from "~/hooks/useProximity";
import { t } from "~/i18n";
import { formatDistance, formatDistanceValue } from "~/i18n/formatNumbers";
import { formatClockTime } from "~/i18n/formatTimes";
import getObservedTrend from "~/lib/status/getObservedTrend";

import TrendChart from "./TrendChart";

function describeTrend(trendBuckets, unit) {
  const trend = getObservedTrend(trendBuckets);
  if (!trend) return t("map.trend.tooFew");
  return t("map.trend.sentence", {
    from: formatDistanceValue(trend.fromKm, unit),
    to: formatDistance(trend.toKm, unit),
    minutes: trend.durationMin,
    time: formatClockTime(trend.endMs),
  });
}

function getCaveat(proximity, dataStatus) {
  if (dataStatus !== "live") return t(`common.status.${dataStatus}`);
  if (!proximity) return t("common.status.loading");
  return proximity.isCovered ? null : t("common.status.uncovered");
}

export default function TrendSheet({ place, onClose }) {
  const { proximity, dataStatus } = useProximity(place);
  const caveat = getCaveat(proximity, dataStatus);

  return (
    <Sheet
      title={t("map.trend.title")}
      subtitle={
        <Caption>{t("map.trend.subtitle", { name: place.name })}</Caption>
      }
      onClose={onClose}
    >
      {caveat && <Banner icon="information-outline" message={caveat} />}
      {proximity && (
        <>
          <Text variant="titleSmall">
            {describeTrend(proximity.trendBuckets, place.unit)}
          </Text>
          <TrendChart proximity={proximity} place={place} />
        </>
      )}
      <Caption>{t("map.trend.note")}</Caption>
    </Sheet>
  );
}
