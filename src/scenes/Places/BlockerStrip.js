import { StyleSheet, View } from "react-native";

import StatusStrip from "~/components/StatusStrip";
import AlertFixButton from "~/containers/AlertFixButton";
import { t } from "~/i18n";

const SEVERITY_PROPS = {
  off: { tone: "neutral", icon: "bell-off-outline" },
  pending: { tone: "neutral", icon: "timer-sand" },
  fault: { tone: "error", icon: "bell-alert-outline" },
};

export default function BlockerStrip({ place, blocker }) {
  const message = t(`places.blockers.${blocker.reason}`);
  // The row's own switch is the fix for "placeOff".
  const hasButton = blocker.fix && blocker.reason !== "placeOff";

  return (
    <View style={styles.row}>
      <View style={styles.strip}>
        <StatusStrip {...SEVERITY_PROPS[blocker.severity]} message={message} />
      </View>
      {hasButton && (
        <AlertFixButton fix={blocker.fix} place={place} hint={message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  strip: { flex: 1 },
});
