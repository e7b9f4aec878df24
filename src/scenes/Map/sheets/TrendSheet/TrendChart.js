import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import { t } from "~/i18n";
import { formatRoundedDistance } from "~/i18n/formatMeasurements";
import { formatCount, formatSpokenDistance } from "~/i18n/formatNumbers";
import { formatClockTime } from "~/i18n/formatTimes";
import { BUCKET_DURATION_MS } from "~/lib/status/getObservedTrend";

import CountBars from "./CountBars";
import DistancePlot from "./DistancePlot";

const SEARCH_RADIUS_KM = 100;

function describeBuckets(buckets, unit) {
  return buckets
    .filter((bucket) => bucket.strikeCount > 0)
    .map((bucket) =>
      t("map.trend.spokenBucket", {
        time: formatClockTime(bucket.start),
        count: bucket.strikeCount,
        strikes: formatCount(bucket.strikeCount),
        distance: formatSpokenDistance(bucket.closestDistanceKm, unit),
      }),
    )
    .join(" ");
}

export default function TrendChart({ proximity, place }) {
  const { trendBuckets: buckets, feed } = proximity;
  const { unit } = place;
  const startMs = Date.parse(buckets[0].start);
  const searchRadius = formatRoundedDistance(SEARCH_RADIUS_KM, unit);

  return (
    <View
      accessible
      role="img"
      aria-label={describeBuckets(buckets, unit)}
      style={styles.chart}
    >
      <Caption>
        {t("map.trend.distance", { unit: t(`common.unit.${unit}`) })}
      </Caption>
      <DistancePlot buckets={buckets} place={place} />
      <Caption>{t("map.trend.counts", { radius: searchRadius })}</Caption>
      <CountBars buckets={buckets} feed={feed} />
      <View style={styles.axis}>
        {[0, buckets.length / 2, buckets.length].map((index) => (
          <Caption key={index}>
            {formatClockTime(startMs + index * BUCKET_DURATION_MS)}
          </Caption>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  axis: { flexDirection: "row", justifyContent: "space-between" },
});
