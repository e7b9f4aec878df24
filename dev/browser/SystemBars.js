import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useServerNow from "~/hooks/useServerNow";
import { is24HourClock } from "~/i18n/formatTimes";
import { defineStyles } from "~/theme";

const STATUS_ICONS = ["signal-cellular-3", "wifi", "battery"];

/** Draws a phone's status bar and home bar in the safe area insets. */
export default function SystemBars() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const nowMs = useServerNow();

  return (
    <View aria-hidden testID="system-bars" style={styles.overlay}>
      <View style={[styles.statusBar, { height: insets.top }]}>
        <Text variant="labelLarge" style={styles.clock}>
          {format(nowMs, is24HourClock() ? "HH:mm" : "h:mm")}
        </Text>
        {STATUS_ICONS.map((name) => (
          <Icon key={name} name={name} size={17} color="onSurface" />
        ))}
      </View>
      <View style={styles.homeBar} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFillObject,
    justifyContent: "space-between",
    pointerEvents: "none",
  },
  statusBar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 30,
  },
  clock: { flex: 1 },
  homeBar: {
    alignSelf: "center",
    width: 134,
    height: 5,
    marginBottom: 8,
    borderRadius: 3,
    backgroundColor: colors.onSurface,
  },
}));
