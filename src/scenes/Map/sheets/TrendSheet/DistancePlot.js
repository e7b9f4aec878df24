import { View } from "react-native";

import Caption from "~/components/Caption";
import { t } from "~/i18n";
import { formatRadius } from "~/i18n/formatNumbers";
import { convertFromKm } from "~/lib/units/distance";
import { getRadiusKm } from "~/lib/units/radius";
import { defineStyles } from "~/theme";

import ChartLabel from "./ChartLabel";

const PLOT_HEIGHT_DP = 84;
const DOT_SIZE_DP = 10;

/** One dot per bucket, lower when closer, over a band for the alert radius. */
export default function DistancePlot({ buckets, place }) {
  const styles = useStyles();
  const radiusKm = getRadiusKm(place);
  const maxKm = Math.max(
    radiusKm,
    ...buckets.map((bucket) => bucket.closestDistanceKm ?? 0),
  );
  const getHeightDp = (distanceKm) => (distanceKm / maxKm) * PLOT_HEIGHT_DP;

  return (
    <>
      <View style={styles.plot}>
        <View
          style={[
            styles.radiusFill,
            styles.band,
            { height: getHeightDp(radiusKm) },
          ]}
        />
        {buckets.map(({ start, closestDistanceKm: distanceKm }) => (
          <View key={start} style={styles.column}>
            {distanceKm !== null && (
              <>
                <ChartLabel color="onSurface">
                  {Math.round(convertFromKm(distanceKm, place.unit))}
                </ChartLabel>
                <View
                  style={[
                    styles.dot,
                    { marginBottom: getHeightDp(distanceKm) - DOT_SIZE_DP / 2 },
                  ]}
                />
              </>
            )}
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        <View style={[styles.radiusFill, styles.swatch]} />
        <Caption>
          {t("map.reference.radius", { radius: formatRadius(place) })}
        </Caption>
      </View>
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  plot: { flexDirection: "row", height: PLOT_HEIGHT_DP + 22 },
  radiusFill: {
    borderTopWidth: 1,
    borderTopColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  band: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
  },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  dot: {
    width: DOT_SIZE_DP,
    height: DOT_SIZE_DP,
    borderRadius: DOT_SIZE_DP / 2,
    backgroundColor: colors.warning,
  },
  legend: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-end",
    gap: 6,
  },
  swatch: { width: 16, height: 10 },
}));
