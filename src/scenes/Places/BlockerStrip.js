import { StyleSheet, useWindowDimensions, View } from "react-native";

import StatusStrip from "~/components/StatusStrip";
import AlertFixButton from "~/containers/AlertFixButton";
import { t } from "~/i18n";

// With less room than this for the message, the button wraps below it.
const MIN_STRIP_WIDTH_DP = 150;
const SEVERITY_PROPS = {
  off: { tone: "neutral", icon: "bell-off-outline" },
  pending: { tone: "neutral", icon: "timer-sand" },
  fault: { tone: "error", icon: "bell-alert-outline" },
};

export default function BlockerStrip({ place, blocker }) {
  const { fontScale } = useWindowDimensions();
  const message = t(`places.blockers.${blocker.reason}`);
  // The row's own switch is the fix for "placeOff".
  const hasButton = blocker.fix && blocker.reason !== "placeOff";

  return (
    <View style={styles.row}>
      <View
        style={[styles.strip, { flexBasis: MIN_STRIP_WIDTH_DP * fontScale }]}
      >
        <StatusStrip {...SEVERITY_PROPS[blocker.severity]} message={message} />
      </View>
      {hasButton && (
        <AlertFixButton fix={blocker.fix} place={place} hint={message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  strip: { flexGrow: 1, flexShrink: 1 },
});
