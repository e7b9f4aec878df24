import { useMemo } from "react";
import { View } from "react-native";

import { t } from "~/i18n";
import { formatClockTime } from "~/i18n/formatTimes";
import buildRateHistogram from "~/lib/replay/buildRateHistogram";
import { defineStyles } from "~/theme";

const MAX_BAR_HEIGHT_DP = 40;
const MIN_BAR_HEIGHT_DP = 4;

function describeHistogram(counts, { startMs, endMs, durationMs }) {
  const peakIndex = counts.indexOf(Math.max(...counts));
  const peakMs = startMs + ((peakIndex + 0.5) / counts.length) * durationMs;
  return t("replay.histogram", {
    start: formatClockTime(startMs),
    end: formatClockTime(endMs),
    peak: formatClockTime(peakMs),
  });
}

function getBarHeightDp(count, maxCount) {
  if (count === 0) return 0;
  return Math.max((count / maxCount) * MAX_BAR_HEIGHT_DP, MIN_BAR_HEIGHT_DP);
}

/** The storm's strike rate, coloured up to `progress` (0 to 1). */
export default function RateHistogram({ strikes, timeline, progress }) {
  const styles = useStyles();
  const counts = useMemo(
    () => buildRateHistogram(strikes, timeline),
    [strikes, timeline],
  );
  const maxCount = Math.max(...counts);

  return (
    <View
      accessible
      role="img"
      aria-label={describeHistogram(counts, timeline)}
      style={styles.histogram}
    >
      {counts.map((count, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < progress * counts.length && styles.playedBar,
            { height: getBarHeightDp(count, maxCount) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  histogram: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 2,
    height: MAX_BAR_HEIGHT_DP,
    marginTop: 8,
    // The slider's thumb stops about this far from each edge.
    marginHorizontal: 10,
  },
  bar: {
    flex: 1,
    borderRadius: 2,
    backgroundColor: colors.outline,
    opacity: 0.45,
  },
  playedBar: { backgroundColor: colors.chartBar, opacity: 1 },
}));
