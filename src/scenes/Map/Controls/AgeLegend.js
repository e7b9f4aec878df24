import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import Text from "~/components/Text";
import { t } from "~/i18n";
import { AGE_BANDS } from "~/lib/symbols/ageBands";
import { useFiltersStore } from "~/stores/filters";

import Pill from "./Pill";

const NARROW_SCREEN_DP = 360;

export default function AgeLegend() {
  const windowMin = useFiltersStore((state) => state.windowMin);
  const scaleWidth = useSafeAreaFrame().width < NARROW_SCREEN_DP ? 30 : 60;
  const bands = AGE_BANDS.filter((band) => band.toMin <= windowMin);

  return (
    <Pill isLabel accessible aria-label={t("map.legend.spoken", { windowMin })}>
      <Text variant="labelSmall">{t("map.legend.now")}</Text>
      <View style={[styles.scale, { width: scaleWidth }]}>
        {bands.map(({ name, color }) => (
          <View key={name} style={[styles.band, { backgroundColor: color }]} />
        ))}
      </View>
      <Text variant="labelSmall">{t("map.minutes", { value: windowMin })}</Text>
    </Pill>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: "row",
    height: 6,
    overflow: "hidden",
    borderRadius: 3,
  },
  band: { flex: 1 },
});
