import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { formatRadius } from "~/i18n/formatNumbers";
import { formatClockTime } from "~/i18n/formatTimes";
import { MINUTE_MS } from "~/lib/time/durations";

function describePeriod({ sinceMs, untilMs }) {
  const minutes = Math.round((untilMs - sinceMs) / MINUTE_MS);
  const key = minutes === 60 ? "map.card.hourTo" : "map.card.minutesTo";
  return t(key, { minutes, time: formatClockTime(untilMs) });
}

/** What the card says when it knows of no strike within 100 km. */
export default function StatusSummary({ status, place }) {
  // An outage keeps a place active after its strikes have left the last hour.
  const textKey = `map.card.${status.hasLightning ? "afterOutage" : status.kind}`;
  const body = t(`${textKey}.body`, {
    radius: formatRadius(place),
    period: status.kind === "quiet" && describePeriod(status),
  });

  return (
    <View accessible style={styles.summary}>
      <Text variant="headlineSmall">{t(`${textKey}.title`)}</Text>
      <Caption>{body}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: 2 } });
