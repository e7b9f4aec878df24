import { useNavigation } from "@react-navigation/native";
import { isSameDay } from "date-fns/isSameDay";
import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import Card from "~/components/Card";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { formatStormSize, formatWeekday } from "~/i18n/formatStorms";
import { getServerNowMs } from "~/stores/clock";

import KeyButton from "./KeyButton";

function getTitle({ start }, nowMs) {
  return isSameDay(start, nowMs)
    ? t("replay.titleToday")
    : t("replay.title", { weekday: formatWeekday(start, nowMs) });
}

export default function Header({ place, storm, onOpenKey }) {
  const navigation = useNavigation();
  return (
    <Card isFloating style={styles.card}>
      <IconButton
        icon="arrow-left"
        label={t("common.back")}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.text}>
        <Text role="heading" variant="titleMedium">
          {getTitle(storm, getServerNowMs())}
        </Text>
        <View accessible style={styles.details}>
          <Caption color="onSurface" numberOfLines={1}>
            {place.name}
          </Caption>
          <Caption>{formatStormSize(storm)}</Caption>
        </View>
      </View>
      <KeyButton onOpen={onOpenKey} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 2,
    paddingVertical: 7,
  },
  text: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
