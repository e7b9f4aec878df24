import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import StrikeSymbol from "~/components/StrikeSymbol";
import { t } from "~/i18n";
import { formatAngle } from "~/i18n/formatMeasurements";
import {
  formatCurrent,
  formatDirection,
  formatDistance,
  formatSpokenDirection,
  formatSpokenDistance,
} from "~/i18n/formatNumbers";
import { formatAge, formatClockTime } from "~/i18n/formatTimes";
import getStrikeSymbol from "~/lib/symbols/getStrikeSymbol";

export default function CandidateRow({
  candidate: { strike, target },
  unit,
  nowMs,
  isStale,
  onPress,
}) {
  const symbol = getStrikeSymbol(strike, { style: "dot", nowMs, isStale });
  const current = formatCurrent(strike.peakCurrentKA);
  const tilt = formatAngle(target.tiltDeg);

  return (
    <ListRow
      aria-label={t("sprites.row.spoken", {
        current,
        distance: formatSpokenDistance(target.distanceKm, unit),
        direction: formatSpokenDirection(target.bearingDeg),
        time: formatClockTime(strike.timeMs),
        tilt,
      })}
      accessibilityHint={t("sprites.row.hint")}
      leading={
        <View style={styles.symbol}>
          <StrikeSymbol symbol={symbol} scale={1.6} />
        </View>
      }
      title={current}
      description={t("sprites.row.position", {
        distance: formatDistance(target.distanceKm, unit),
        direction: formatDirection(target.bearingDeg),
        age: formatAge(nowMs - strike.timeMs),
      })}
      trailing={
        <View style={styles.trailing}>
          <Caption>{t("sprites.row.tilt", { tilt })}</Caption>
          <Icon name="chevron-right" />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  symbol: { width: 28, alignItems: "center" },
  trailing: { flexDirection: "row", alignItems: "center" },
});
