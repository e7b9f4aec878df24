import { StyleSheet, View } from "react-native";

import { useTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

const TONE_COLORS = {
  neutral: { container: "surfaceVariant", content: "onSurfaceVariant" },
  warning: { container: "warningContainer", content: "warning" },
  error: { container: "errorContainer", content: "onErrorContainer" },
};

/** A status line with an optional `detail` and a bar for `progress` (0 to 1). */
export default function StatusStrip({
  tone = "neutral",
  icon,
  message,
  detail,
  progress,
  trailingIcon,
}) {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  const barColor = { backgroundColor: colors[content] };

  return (
    <View style={[styles.strip, { backgroundColor: colors[container] }]}>
      <View style={styles.row}>
        <Icon name={icon} size={16} color={content} />
        <View style={styles.text}>
          <Text variant="labelMedium" color={content} style={styles.message}>
            {message}
          </Text>
          {detail && (
            <Text variant="labelMedium" color={content} isTabular>
              {detail}
            </Text>
          )}
        </View>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={content} />}
      </View>
      {progress !== undefined && (
        <View>
          <View style={[styles.bar, styles.track, barColor]} />
          <View
            style={[styles.bar, barColor, { width: `${progress * 100}%` }]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 10,
    borderRadius: 12,
  },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
  },
  message: { flexShrink: 1 },
  bar: { height: 4, borderRadius: 2 },
  track: { ...StyleSheet.absoluteFillObject, opacity: 0.2 },
});
