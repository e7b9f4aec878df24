import { StyleSheet, View } from "react-native";

import Text from "~/components/Text";
import useIsNarrow from "~/components/useIsNarrow";
import { t } from "~/i18n";
import { AGE_BANDS } from "~/lib/symbols/ageBands";
import { useFiltersStore } from "~/stores/filters";

import Pill from "./Pill";

export default function AgeLegend() {
  const windowMin = useFiltersStore((state) => state.windowMin);
  const isNarrow = useIsNarrow();
  const bands = AGE_BANDS.filter((band) => band.toMin <= windowMin);

  return (
    <Pill isLabel accessible aria-label={t("map.legend.spoken", { windowMin })}>
      {!isNarrow && <Text variant="labelSmall">{t("map.legend.now")}</Text>}
      <View style={[styles.scale, { width: isNarrow ? 40 : 60 }]}>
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
