import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Caption from "~/components/Caption";
import Sheet from "~/components/Sheet";
import StrikeSymbol from "~/components/StrikeSymbol";
import useServerNow from "~/hooks/useServerNow";
import { t } from "~/i18n";
import { formatAge, formatClockTimeWithSeconds } from "~/i18n/formatTimes";
import getStrikeSymbol from "~/lib/symbols/getStrikeSymbol";

import Measurements from "./Measurements";
import Properties from "./Properties";

export default function StrikeDetailSheet({ strike, place, onClose }) {
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const symbol = getStrikeSymbol(strike, { style: "dot", nowMs });

  return (
    <Sheet
      title={t(`common.strikeName.${strike.type}.${strike.polarity}`)}
      subtitle={
        <Caption isTabular>
          {formatAge(nowMs - strike.timeMs)} ·{" "}
          {formatClockTimeWithSeconds(strike.timeMs)}
        </Caption>
      }
      leading={
        <View style={styles.symbol}>
          <StrikeSymbol symbol={symbol} scale={1.8} />
        </View>
      }
      onClose={onClose}
    >
      <Measurements strike={strike} place={place} />
      <Properties strike={strike} place={place} />
      <Button
        icon="camera-outline"
        label={t("map.detail.cameraAim")}
        accessibilityHint={t("map.detail.cameraAimHint")}
        onPress={() => navigation.navigate("CameraAim", { strike })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ symbol: { marginRight: 12 } });
