import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const MODE_COLORS = {
  filled: { container: "primary", content: "onPrimary" },
  tonal: { container: "primaryContainer", content: "primary" },
  danger: { container: "errorContainer", content: "onErrorContainer" },
  text: { content: "primary" },
  dangerText: { content: "error" },
};

export default function Button({
  label,
  icon,
  mode = "filled",
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { container, content } = MODE_COLORS[mode];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor: colors[container] }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator size={18} color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
      <Text
        variant="labelLarge"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 26,
  },
  label: { flexShrink: 1 },
});
