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

function getTitle({ start }, nowMs) {
  return isSameDay(start, nowMs)
    ? t("replay.titleToday")
    : t("replay.title", { weekday: formatWeekday(start, nowMs) });
}

export default function Header({ place, storm }) {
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
        <Caption>
          {t("replay.subtitle", {
            name: place.name,
            size: formatStormSize(storm),
          })}
        </Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 4,
    paddingVertical: 7,
  },
  text: { flex: 1 },
});
