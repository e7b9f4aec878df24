import { View } from "react-native";

import Caption from "~/components/Caption";
import { t } from "~/i18n";
import { defineStyles } from "~/theme";

import ChartLabel from "./ChartLabel";

const BAR_HEIGHT_DP = 40;

/** An empty bucket that the feed may not have covered is unknown, not zero. */
function isUnknown({ start, strikeCount }, feed) {
  const startMs = Date.parse(start);
  const isCovered =
    startMs >= Date.parse(feed.coveredSince) &&
    startMs < Date.parse(feed.coveredUntil);
  return strikeCount === 0 && !isCovered;
}

function formatBucketCount(count) {
  return count < 1000
    ? count
    : t("map.trend.thousands", { value: Math.floor(count / 1000) });
}

export default function CountBars({ buckets, feed }) {
  const styles = useStyles();
  const maxCount = Math.max(1, ...buckets.map((bucket) => bucket.strikeCount));

  return (
    <>
      <View style={styles.bars}>
        {buckets.map((bucket) => (
          <View key={bucket.start} style={styles.column}>
            <ChartLabel>
              {isUnknown(bucket, feed)
                ? "?"
                : formatBucketCount(bucket.strikeCount)}
            </ChartLabel>
            <View
              style={[
                styles.bar,
                bucket.strikeCount === 0 && styles.emptyBar,
                { height: (bucket.strikeCount / maxCount) * BAR_HEIGHT_DP },
              ]}
            />
          </View>
        ))}
      </View>
      {buckets.some((bucket) => isUnknown(bucket, feed)) && (
        <Caption isCentered>{t("map.trend.unknown")}</Caption>
      )}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bars: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, alignItems: "center" },
  bar: {
    width: "70%",
    minHeight: 3,
    borderRadius: 3,
    backgroundColor: colors.chartBar,
  },
  emptyBar: { backgroundColor: colors.outlineVariant },
}));
