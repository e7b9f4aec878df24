import { View } from "react-native";

import Caption from "~/components/Caption";
import Text from "~/components/Text";
import useIsNarrow from "~/components/useIsNarrow";
import { t } from "~/i18n";
import {
  formatBearing,
  formatCurrent,
  formatDirection,
  formatDistance,
} from "~/i18n/formatNumbers";
import getBearingDeg from "~/lib/geo/getBearingDeg";
import getDistanceKm from "~/lib/geo/getDistanceKm";
import { defineStyles } from "~/theme";

function measureFromPlace(strike, place) {
  const bearingDeg = getBearingDeg(place, strike);
  return {
    distance: formatDistance(getDistanceKm(place, strike), place.unit),
    bearing: `${formatBearing(bearingDeg)} ${formatDirection(bearingDeg)}`,
  };
}

export default function Measurements({ strike, place }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const measurements = {
    ...(place && measureFromPlace(strike, place)),
    peakCurrent: formatCurrent(strike.peakCurrentKA),
  };

  return (
    <View style={styles.row}>
      {Object.entries(measurements).map(([name, value]) => (
        <View
          key={name}
          accessible
          style={[styles.tile, isNarrow && styles.narrowTile]}
        >
          <Caption>{t(`map.detail.${name}`)}</Caption>
          <Text variant={isNarrow ? "titleMedium" : "headlineSmall"}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 16,
    backgroundColor: colors.surfaceVariant,
  },
  narrowTile: { paddingHorizontal: 8 },
}));
