import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { t } from "~/i18n";
import { useTheme } from "~/theme";

import Icon from "./Icon";
import IconButton from "./IconButton";
import Text from "./Text";
import Touchable from "./Touchable";
import useAnnouncement from "./useAnnouncement";

const TONE_COLORS = {
  neutral: {
    container: "surfaceVariant",
    border: "outlineVariant",
    content: "onSurface",
    action: "primary",
  },
  warning: {
    container: "warningContainer",
    content: "warning",
    action: "warning",
  },
  error: {
    container: "errorContainer",
    content: "onErrorContainer",
    action: "onErrorContainer",
  },
};

/** A message that screen readers announce. `action` is {label, onPress}. */
export default function Banner({
  tone = "neutral",
  icon,
  message,
  action,
  onDismiss,
}) {
  const { colors } = useTheme();
  const toneColors = TONE_COLORS[tone];
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeIn}
      style={[
        styles.banner,
        {
          backgroundColor: colors[toneColors.container],
          borderColor: colors[toneColors.border ?? toneColors.container],
        },
      ]}
    >
      <Icon name={icon} size={18} color={toneColors.content} />
      <Text
        role="alert"
        variant="labelMedium"
        color={toneColors.content}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="labelMedium" color={toneColors.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          size={18}
          label={t("common.dismiss")}
          color={toneColors.content}
          onPress={onDismiss}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 48,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: 14,
    borderWidth: 1,
  },
  message: { flex: 1, padding: 8 },
  action: { justifyContent: "center", paddingHorizontal: 8 },
});
