import { StyleSheet, View } from "react-native";

import { t } from "~/i18n";
import { AGE_BANDS } from "~/lib/symbols/ageBands";

import Caption from "./Caption";
import DividedList from "./DividedList";
import SectionLabel from "./SectionLabel";
import Sheet from "./Sheet";
import StrikeSymbol from "./StrikeSymbol";
import Text from "./Text";

const DOT_STYLE_LABELS = {
  "ground-pos-age5": "common.strikeName.ground.pos",
  "ground-neg-age5": "common.strikeName.ground.neg",
  "ground-neg-edge-age5": "common.key.whiteEdge",
  "ground-pos-large-age5": "common.key.largeSign",
  "cloud-pos-age5": "common.strikeName.cloud.pos",
  "cloud-neg-age5": "common.strikeName.cloud.neg",
};
const NORMAL_STYLE_LABELS = {
  "dot-age5": "common.key.anyStrike",
  "dot-plus-age5": "common.strikeName.ground.pos",
  "count-10-age5": "common.key.group",
  "dot-stale": "common.key.stale",
};

function SymbolList({ title, labelKeys }) {
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <DividedList>
        {Object.entries(labelKeys).map(([symbol, labelKey]) => (
          <View key={symbol} style={styles.row}>
            <View style={styles.symbol}>
              <StrikeSymbol
                symbol={symbol}
                scale={symbol.startsWith("count") ? 0.85 : 1.3}
              />
            </View>
            <Text style={styles.fill}>{t(labelKey)}</Text>
          </View>
        ))}
      </DividedList>
    </View>
  );
}

export default function StrikeKeySheet({ onClose }) {
  return (
    <Sheet title={t("common.key.title")} onClose={onClose}>
      <SectionLabel>{t("common.key.ages")}</SectionLabel>
      <View style={styles.bands}>
        {AGE_BANDS.map(({ name, color, fromMin, toMin }) => (
          <View key={name} style={styles.fill}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Caption isCentered>{`${fromMin}–${toMin}`}</Caption>
          </View>
        ))}
      </View>
      <SymbolList
        title={t("common.key.dotStyle")}
        labelKeys={DOT_STYLE_LABELS}
      />
      <SymbolList
        title={t("common.key.normalStyle")}
        labelKeys={NORMAL_STYLE_LABELS}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bands: { flexDirection: "row", gap: 4 },
  swatch: { height: 10, marginBottom: 4, borderRadius: 5 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 40,
    paddingVertical: 2,
  },
  symbol: { width: 44, alignItems: "center" },
});
