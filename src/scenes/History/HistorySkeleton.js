import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Section from "~/components/Section";
import Skeleton from "~/components/Skeleton";
import { t } from "~/i18n";

const BAR_HEIGHTS_DP = [56, 96, 72, 128, 88, 112, 64];
const ROW_WIDTHS_DP = [168, 144, 156];

export default function HistorySkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("history.loading")}
      style={styles.container}
    >
      <Card style={styles.summary}>
        <Skeleton width={160} height={38} />
        <Skeleton width={150} height={14} />
        <View style={styles.chart}>
          {BAR_HEIGHTS_DP.map((height) => (
            <Skeleton key={height} width="12%" height={height} />
          ))}
        </View>
        <Skeleton width="100%" height={16} />
      </Card>
      <Section title={t("history.storms.major")}>
        {ROW_WIDTHS_DP.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={width} height={18} />
            <Skeleton width={128} height={14} />
          </View>
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 16 },
  summary: { gap: 8 },
  chart: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    height: 144,
  },
  row: { gap: 8, paddingVertical: 16 },
});
